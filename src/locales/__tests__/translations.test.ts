import { LANGUAGES } from '../../domain/language';
import { TRANSLATIONS } from '../i18n';

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** A singular or dual form can spell its number out, so `count` is required only of the other forms. */
function listVariables(text, key) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
  return [...new Set(names)].filter((name) => name !== 'count' || !/_(one|two)$/.test(key)).sort();
}

const englishTexts = Object.fromEntries(flattenTexts(TRANSLATIONS.en));

describe.each(LANGUAGES)('the %s translation', (language) => {
  const texts = flattenTexts(TRANSLATIONS[language]);

  it('has the English keys, with every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)) : key,
    );

    expect(texts.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the interpolation variables of the English text', () => {
    const mismatches = texts.filter(([key, text]) => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
      return listVariables(text, key).join() !== listVariables(englishText, key).join();
    });

    expect(mismatches).toEqual([]);
  });

  it('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
