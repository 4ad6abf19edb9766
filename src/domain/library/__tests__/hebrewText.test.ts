import { applyHebrewOptions } from '../hebrewText';

const VERSE = 'הָאָ֖רֶץ ׀ עַל־כֵּֽן׃';

describe('applyHebrewOptions', () => {
  it.each([
    ['cantillation', VERSE],
    ['vowels', 'הָאָרֶץ עַל־כֵּן׃'],
    ['none', 'הארץ על־כן׃'],
  ])('keeps the marks of the option %s, and the punctuation', (hebrewMarks, expectedText) => {
    expect(applyHebrewOptions(VERSE, { hebrewMarks, abbreviatesDivineName: false })).toBe(expectedText);
  });

  it.each([
    ['יְהֹוָ֣ה אֶחָד', 'ה׳ אֶחָד'],
    ['לַיהוָה׃', 'לַה׳׃'],
    ['יְהוּדָה', 'יְהוּדָה'],
  ])('abbreviates only the Divine Name in %s', (text, expectedText) => {
    expect(applyHebrewOptions(text, { hebrewMarks: 'cantillation', abbreviatesDivineName: true })).toBe(expectedText);
  });

  it('leaves the Divine Name when the option is off', () => {
    expect(applyHebrewOptions('יְהוָה', { hebrewMarks: 'vowels', abbreviatesDivineName: false })).toBe('יְהוָה');
  });
});
