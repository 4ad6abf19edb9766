import { BRAND_GRADIENT, darkTheme, lightTheme, NIGHT_SKY, nightTheme, ON_BRAND_COLOR } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES = ['background', 'card', 'cardMuted'];
const CONTAINERS = ['accentContainer', 'successContainer', 'pointsContainer', 'errorContainer'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: [...SURFACES, ...CONTAINERS],
  textSecondary: [...SURFACES, ...CONTAINERS],
  accent: [...SURFACES, ...CONTAINERS],
  success: [...SURFACES, 'successContainer'],
  pointsText: [...SURFACES, 'pointsContainer'],
  streak: SURFACES,
  error: [...SURFACES, 'errorContainer'],
  onAccent: ['accent', 'success', 'error'],
};

function parseColor(color) {
  if (color.startsWith('rgba')) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
}

function blendColors(topColor, bottomColor) {
  const [red, green, blue, alpha] = parseColor(topColor);
  const bottom = parseColor(bottomColor);
  return `rgba(${[red, green, blue].map((value, index) => value * alpha + bottom[index] * (1 - alpha))},1)`;
}

function calculateLuminance(color) {
  const [red, green, blue] = parseColor(color)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(foregrounds, backgrounds, minContrast = MIN_TEXT_CONTRAST) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter(([foreground, background]) => calculateContrast(foreground, background) < minContrast);
}

describe('calculateContrast', () => {
  it('matches the WCAG figure for the lightest gray that passes on white', () => {
    expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
  });
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
  ['night', nightTheme],
])('the %s theme', (_name, { colors, categoryColors, screenGlow, sky, goldenLight }) => {
  const getColors = (names) => names.map((name) => colors[name]);
  const textColors = getColors(['textPrimary', 'textSecondary', 'accent', 'error']);

  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))('gives %s text AA contrast', (name, backgroundNames) => {
    expect(listLowContrastPairs([colors[name]], getColors(backgroundNames))).toEqual([]);
  });

  it('gives text AA contrast on the screen glow', () => {
    expect(listLowContrastPairs(textColors, [blendColors(screenGlow[0], colors.background)])).toEqual([]);
  });

  it('gives text AA contrast on every sky of the day summary', () => {
    const skies = Object.values(sky).flatMap(([top, bottom]) => [top, bottom, blendColors(goldenLight[1], bottom)]);

    expect(listLowContrastPairs(textColors, skies)).toEqual([]);
  });

  it('gives outlines and category colors the contrast of a graphic', () => {
    const graphicColors = [colors.outline, ...Object.values(categoryColors)];

    expect(listLowContrastPairs(graphicColors, getColors(SURFACES), MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });
});

describe('the fixed gradients', () => {
  it('give text AA contrast on the night sky', () => {
    const { textPrimary, textSecondary, error } = nightTheme.colors;

    expect(listLowContrastPairs([textPrimary, textSecondary, error], NIGHT_SKY)).toEqual([]);
  });

  it('give text AA contrast on the brand gradient', () => {
    expect(listLowContrastPairs([ON_BRAND_COLOR], BRAND_GRADIENT)).toEqual([]);
  });
});
