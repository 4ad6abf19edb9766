import { Parser } from 'htmlparser2';

export interface TextRun {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isUnderlined?: boolean;
  size?: 'small' | 'big';
  isFootnoteMarker?: boolean;
}

export interface Footnote {
  marker: string;
  runs: TextRun[];
}

export interface RichText {
  runs: TextRun[];
  footnotes: Footnote[];
}

/** The style inside an element, and the runs that receive its text. */
interface Scope {
  style: Omit<TextRun, 'text'>;
  runs: TextRun[];
}

const DEFAULT_MARKER = '*';
const PARAGRAPH_CLASSES = ['mam-spi-pe', 'mam-spi-samekh'];
const TAG_STYLES: Record<string, Scope['style']> = {
  b: { isBold: true },
  strong: { isBold: true },
  i: { isItalic: true },
  em: { isItalic: true },
  u: { isUnderlined: true },
  big: { size: 'big' },
  small: { size: 'small' },
  sub: { size: 'small' },
  sup: { size: 'small' },
};

function appendText({ style, runs }: Scope, rawText: string): void {
  const text = rawText.replace(/[ \t\r\n\u00A0]+/g, ' ');
  const isAfterSpace = /[ \n]$/.test(runs.at(-1)?.text ?? ' ');
  const visibleText = isAfterSpace ? text.trimStart() : text;
  if (visibleText !== '') runs.push({ ...style, text: visibleText });
}

function trimTrailingSpace(runs: TextRun[]): void {
  while (runs.at(-1)?.text.trim() === '') runs.pop();
  const lastRun = runs.at(-1);
  if (lastRun) lastRun.text = lastRun.text.trimEnd();
}

function appendLineBreak(runs: TextRun[]): void {
  trimTrailingSpace(runs);
  if (runs.length > 0) runs.push({ text: '\n' });
}

export function getPlainText(runs: readonly TextRun[]): string {
  return runs.map((run) => run.text).join('');
}

/** Converts the HTML of one segment to styled runs, with its footnotes apart from the text. */
export function parseMarkup(html: string): RichText {
  const root: Scope = { style: {}, runs: [] };
  const scopes = [root];
  const footnotes: Footnote[] = [];
  let markerRuns: TextRun[] = [];

  function openFootnote(parent: Scope): Scope {
    const footnote: Footnote = { marker: getPlainText(markerRuns).trim() || DEFAULT_MARKER, runs: [] };
    markerRuns = [];
    footnotes.push(footnote);
    parent.runs.push({ text: footnote.marker, isFootnoteMarker: true });
    return { style: {}, runs: footnote.runs };
  }

  function openScope(parent: Scope, tagName: string, attributes: Record<string, string>): Scope {
    const classNames = attributes.class?.split(' ') ?? [];
    if (classNames.includes('footnote')) return openFootnote(parent);
    if (classNames.includes('footnote-marker')) {
      markerRuns = [];
      return { style: {}, runs: markerRuns };
    }
    if (tagName === 'br' || classNames.some((name) => PARAGRAPH_CLASSES.includes(name))) {
      appendLineBreak(parent.runs);
      // The line break stands for the sign {פ} or {ס}, whose text is discarded.
      return { style: {}, runs: [] };
    }
    if (tagName === 'img') appendText(parent, attributes.alt ?? '');
    return { style: { ...parent.style, ...TAG_STYLES[tagName] }, runs: parent.runs };
  }

  new Parser({
    onopentag: (tagName, attributes) => scopes.push(openScope(scopes.at(-1) ?? root, tagName, attributes)),
    ontext: (text) => appendText(scopes.at(-1) ?? root, text),
    onclosetag: () => scopes.pop(),
  }).end(html);
  [root, ...footnotes].forEach(({ runs }) => trimTrailingSpace(runs));
  return { runs: root.runs, footnotes };
}
