import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import quotes from '../../src/content/quotes.json';
import sosQuotes from '../../src/content/sosQuotes.json';
import { REFERENCE_DIRECTORY } from './referenceDirectory';

const SOURCES_DIRECTORY = path.join(REFERENCE_DIRECTORY, 'sources');
const DIVINE_NAME = /י\p{M}*ה\p{M}*ו\p{M}*ה\p{M}*(?!\p{L})/gu;
/** Letters with their points, and the geresh of ה׳. Punctuation and the maqaf separate words. */
const WORD = /[\p{L}\p{M}׳]+/gu;
const VOWEL = /[\u05b0-\u05bb]/;
const [PATAH, QAMATS] = ['\u05b7', '\u05b8'];

const segments = Object.assign(
  {},
  ...readdirSync(SOURCES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => JSON.parse(readFileSync(path.join(SOURCES_DIRECTORY, fileName), 'utf8')).segments),
);

/** The surrounding spaces make a substring match only on word boundaries. */
function joinWords(text: string) {
  return ` ${(text.match(WORD) ?? []).join(' ')} `;
}

function isPassageOf(ref: string, passage: string) {
  return joinWords(segments[ref].he.replace(DIVINE_NAME, 'ה׳')).includes(joinWords(passage));
}

function changeFirstVowel(text: string) {
  return text.replace(VOWEL, (vowel) => (vowel === PATAH ? QAMATS : PATAH));
}

describe.each([
  ['quotes.json', quotes],
  ['sosQuotes.json', sosQuotes],
])('%s', (_fileName, fileQuotes) => {
  it.each(fileQuotes)('quotes a contiguous passage of $ref (index $#)', ({ ref, original }) => {
    expect(isPassageOf(ref, original)).toBe(true);
  });

  it('has no original that still matches after a vowel is changed', () => {
    expect(fileQuotes.filter(({ ref, original }) => isPassageOf(ref, changeFirstVowel(original)))).toEqual([]);
  });
});

describe('isPassageOf', () => {
  const { ref, original } = quotes.find((quote) => quote.ref === 'Psalms 90:12');
  const words = original.split(' ');

  it.each([
    ['has a changed letter', original.replace('מ', 'נ')],
    ['has no vowels', original.replace(/\p{M}/gu, '')],
    ['omits a word', [words[0], ...words.slice(2)].join(' ')],
    ['swaps two words', [words[1], words[0], ...words.slice(2)].join(' ')],
    ['starts inside a word', original.replace(/^\p{L}\p{M}*/u, '')],
    ['ends inside a word', original.slice(0, -1)],
    ['is empty', ''],
  ])('rejects a passage that %s', (_description, passage) => {
    expect(isPassageOf(ref, passage)).toBe(false);
  });

  it('rejects a passage of another ref', () => {
    expect(isPassageOf('Psalms 90:13', original)).toBe(false);
  });
});
