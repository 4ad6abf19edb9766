import type { ViewCapture } from '../../src/services/viewCapture';

/** The pixel density of a typical phone. */
const CAPTURE_SCALE = 3;
const CSS_URL_PATTERN = /url\("(.+?)"\)/;

async function fetchDataUrl(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** An SVG image loads no external resource, so the file of a font is embedded in its rule. */
async function serializeRule(rule: CSSRule): Promise<string> {
  const fontUrl = rule instanceof CSSFontFaceRule ? CSS_URL_PATTERN.exec(rule.cssText)?.[1] : undefined;
  return fontUrl ? rule.cssText.replace(fontUrl, await fetchDataUrl(fontUrl)) : rule.cssText;
}

async function renderToSvgImage(element: HTMLElement): Promise<HTMLImageElement> {
  const { offsetWidth: width, offsetHeight: height } = element;
  const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
  const style = document.createElement('style');
  style.textContent = (await Promise.all(rules.map(serializeRule))).join('\n');
  const container = document.createElement('div');
  container.dir = getComputedStyle(element).direction;
  container.append(style, element.cloneNode(true));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(container)}</foreignObject>
  </svg>`;
  const image = new Image(width, height);
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

/** Has the browser itself paint the view, through an SVG image, so that the PNG matches the preview. */
export const browserViewCapture: ViewCapture = {
  async capturePng({ current: element }) {
    if (!(element instanceof HTMLElement)) throw new Error('viewRef must refer to a mounted view');
    const image = await renderToSvgImage(element);
    const canvas = document.createElement('canvas');
    canvas.width = image.width * CAPTURE_SCALE;
    canvas.height = image.height * CAPTURE_SCALE;
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/png');
  },
};
