import fc from 'fast-check';
import { parseSearchTerms } from '../noteSearch';
import { createSnippet } from '../snippet';

function formatSnippet(text, query) {
  return createSnippet(text, parseSearchTerms(query))
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');
}

describe('createSnippet', () => {
  it('marks a match in its original spelling', () => {
    expect(formatSnippet('La Prière était sereine', 'priere')).toBe('La [Prière] était sereine');
  });

  it('keeps niqqud with the matched letters', () => {
    expect(formatSnippet('שַׁבָּת שָׁלוֹם לכולם', 'שלום')).toBe('שַׁבָּת [שָׁלוֹם] לכולם');
  });

  it('marks every term', () => {
    expect(formatSnippet('A long\ncall', 'call long')).toBe('A [long] [call]');
  });

  it('starts at a word shortly before a distant match', () => {
    expect(formatSnippet(`${'earlier '.repeat(50)}Grandma`, 'grandma')).toBe('…earlier earlier earlier [Grandma]');
  });

  it('ends a long note with an ellipsis', () => {
    expect(formatSnippet('word '.repeat(400), '')).toMatch(/^.{220}…$/);
  });

  it('returns a short note whole', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 12 }), (text) => {
        expect(formatSnippet(text, '')).toBe(text.replace(/\s+/g, ' '));
      }),
    );
  });
});
