import { createHelpBot, getAnswerText, HELP_CONTENTS } from '..';
import { parseKeyword } from '../../../domain/help/helpContent';
import { splitPhrases, splitWords } from '../../../domain/help/stemming';
import { LANGUAGES } from '../../../domain/language';
import { getI18n, TRANSLATIONS } from '../../../locales/i18n';
import { HELP_ENTRIES } from '../entries';

const ENTRY_IDS = HELP_ENTRIES.map(({ id }) => id);

function listLocaleKeys(answer) {
  return [...answer.matchAll(/\$t\((.*?)\)/g)].map(([, key]) => key);
}

it('has at least 45 help entries', () => {
  expect(new Set(ENTRY_IDS).size).toBeGreaterThanOrEqual(45);
});

it('has the specified English fallback', () => {
  expect(TRANSLATIONS.en.help.fallback).toBe("I didn't find that — try: backup, lock, points…");
});

describe.each(LANGUAGES)('help content in %s', (language) => {
  const { stopWords, terms, answers } = HELP_CONTENTS[language];
  const { fallback, topics, examples } = TRANSLATIONS[language].help;
  const bot = createHelpBot(language);

  it('has one answer for each entry', () => {
    expect(Object.keys(answers)).toEqual(ENTRY_IDS);
  });

  it('defines exactly the terms that the keywords use', () => {
    const usedTerms = HELP_ENTRIES.flatMap(({ keywords }) => keywords.map(parseKeyword).flat(2));
    expect(new Set(Object.keys(terms))).toEqual(new Set(usedTerms));
  });

  it('lists only words that a question can contain', () => {
    const words = [stopWords, ...Object.values(terms)].flatMap((list) => splitPhrases(list, language).flat());
    expect(words.filter((word) => splitWords(word, language)[0] !== word)).toEqual([]);
  });

  it('refers only to locale keys that exist', () => {
    const keys = Object.values(answers).flatMap(listLocaleKeys);
    expect(keys.filter((key) => !getI18n(language).exists(key))).toEqual([]);
  });

  it('names the same controls as the English answers', () => {
    const listDistinctKeys = (texts) => ENTRY_IDS.map((id) => [id, new Set(listLocaleKeys(texts[id]))]);
    expect(listDistinctKeys(answers)).toEqual(listDistinctKeys(HELP_CONTENTS.en.answers));
  });

  it('leaves no placeholder in an answer', () => {
    const texts = ENTRY_IDS.map((id) => getAnswerText(id, language));
    expect(texts.filter((text) => /\$t|\{\{|returned an object/.test(text))).toEqual([]);
  });

  it('answers the words that the fallback suggests', () => {
    const suggestions = fallback.split(':')[1].split(',');
    expect(suggestions.map((suggestion) => bot.findEntry(suggestion)?.id)).toEqual(['backup', 'lock', 'points']);
  });

  it.each(Object.entries({ ...topics, ...examples }))('answers the suggested question for %s', (entryId, question) => {
    expect(bot.findEntry(question)?.id).toBe(entryId);
  });

  it('answers each crisis phrase as a crisis', () => {
    expect(terms.crisis.split(', ').filter((phrase) => bot.findEntry(phrase)?.id !== 'crisis')).toEqual([]);
  });
});
