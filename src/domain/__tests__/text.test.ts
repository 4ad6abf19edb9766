import { chooseTextScript, normalizeForSearch } from '../text';

describe('chooseTextScript', () => {
  it.each([
    ['לימוד משנה', 'latin', 'hebrew'],
    ['Learn one mishnah', 'hebrew', 'latin'],
    ['Ёлка', 'latin', 'cyrillic'],
    ['Étude', 'cyrillic', 'latin'],
    ['10 «דקות»', 'latin', 'hebrew'],
  ])('follows the first letter of %j in a %s interface', (text, interfaceScript, expectedScript) => {
    expect(chooseTextScript(text, interfaceScript)).toBe(expectedScript);
  });

  it.each([
    ['PIN שגוי', 'hebrew'],
    ['PIN-код', 'cyrillic'],
    ['3/7', 'hebrew'],
  ])('keeps the interface script for %j', (text, interfaceScript) => {
    expect(chooseTextScript(text, interfaceScript)).toBe(interfaceScript);
  });
});

describe('normalizeForSearch', () => {
  it.each([
    ['Étude', 'etude'],
    ['בְּרֵאשִׁ֖ית', 'בראשית'],
    ['רמב״ם', 'רמבם'],
    ['כָּל־יוֹם', 'כל יום'],
  ])('reduces %j to %j', (text, expectedText) => {
    expect(normalizeForSearch(text)).toBe(expectedText);
  });
});
