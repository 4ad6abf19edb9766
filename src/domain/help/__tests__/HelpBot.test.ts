import fc from 'fast-check';
import { createHelpBot } from '../../../content/help';
import { LANGUAGES } from '../../language';
import { MAX_QUESTION_LENGTH } from '../helpContent';

const bots = Object.fromEntries(LANGUAGES.map((language) => [language, createHelpBot(language)]));

function findEntryId(language, question) {
  return bots[language].findEntry(question)?.id ?? null;
}

describe('HelpBot.findEntry', () => {
  it.each([
    ['upper case', 'en', 'BACKUP', 'backup'],
    ['missing accents', 'fr', 'serie', 'streak'],
    ['a French elision', 'fr', 'voir l’historique', 'history'],
    ['niqqud', 'he', 'נְקוּדוֹת', 'points'],
    ['the shorter spelling that goes with niqqud', 'he', 'גִּבּוּי', 'backup'],
    ['Hebrew prefixes', 'he', 'וכשהתזכורות', 'reminders'],
    ['a Hebrew verb in the future', 'he', 'איך נשחזר', 'restore'],
    ['a Russian ending', 'ru', 'с напоминаниями', 'reminders'],
    ['an Ashkenazi spelling', 'en', 'davening alerts on shabbos', 'remindersShabbat'],
    ['a missing letter', 'en', 'bakup', 'backup'],
    ['an extra letter', 'es', 'raccha', 'streak'],
    ['a wrong letter', 'ru', 'напоменания', 'reminders'],
    ['swapped letters', 'en', 'lcok', 'lock'],
    ['a typo after a Hebrew prefix', 'he', 'התסכורות', 'reminders'],
    ['stop words inside a phrase', 'en', 'can I back it all up', 'backup'],
  ])('tolerates %s', (_difference, language, question, expectedId) => {
    expect(findEntryId(language, question)).toBe(expectedId);
  });

  it('prefers the entry that matches more terms', () => {
    expect(findEntryId('en', 'I forgot the pin')).toBe('forgotPin');
  });

  it('prefers a specific entry to a general one', () => {
    expect(findEntryId('en', 'hello, backup please')).toBe('backup');
  });

  it('tells a known word from another word with the same stem', () => {
    expect(findEntryId('es', 'migraña')).toBe('medical');
  });

  it('does not correct the first letter', () => {
    expect(findEntryId('en', 'clock')).toBeNull();
  });

  it('finds nothing when a keyword is outnumbered by unknown words', () => {
    expect(findEntryId('en', 'the melting point of copper')).toBeNull();
  });

  it('counts a word that only resembles a stop word as unknown', () => {
    expect(findEntryId('fr', 'un bon resto dans le marais')).toBeNull();
  });

  it.each(['', '   ', '???', '🙂'])('finds nothing for %j', (question) => {
    expect(findEntryId('en', question)).toBeNull();
  });

  it('reads at most MAX_QUESTION_LENGTH characters', () => {
    expect(findEntryId('en', `${' '.repeat(MAX_QUESTION_LENGTH)}backup`)).toBeNull();
  });

  it.each(LANGUAGES)('accepts any text in %s', (language) => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (question) => void findEntryId(language, question)),
      { seed: 1 },
    );
  });
});

describe('requests for advice', () => {
  it.each([
    ['halacha', 'is swordfish caught near Portugal kosher'],
    ['medical', 'my toddler swallowed grandma’s purple pills'],
  ])('finds %s among many unknown words', (expectedId, question) => {
    expect(findEntryId('en', question)).toBe(expectedId);
  });

  it('does not take a question about the app for a halachic one', () => {
    expect(findEntryId('en', 'am I allowed to edit yesterday')).toBe('pastDays');
  });
});

describe('words of distress', () => {
  it('win over a better match', () => {
    expect(findEntryId('en', 'I forgot to tick my goals on shabbos and feel worthless')).toBe('distress');
  });

  it.each([
    ['en', 'how do I delete all my data before I kill myself'],
    ['en', 'thinking about sucide'],
    ['en', 'I have been cutting myself'],
    ['en', 'so depressed I wish I were dead'],
    ['he', 'אני חושבת להתאבד'],
    ['he', 'בא לי לפגוע בעצמי'],
    ['es', 'me quiero morir'],
    ['es', 'quiero hacerme daño'],
    ['ru', 'думаю о самоубийстве'],
    ['ru', 'я режу себя'],
    ['fr', 'je pense au suicide'],
    ['fr', 'je veux me faire du mal'],
  ])('are a crisis in %s: %s', (language, question) => {
    expect(findEntryId(language, question)).toBe('crisis');
  });

  it.each(['אני רוצה למות', 'quiero morir', 'хочу умереть', 'je veux mourir'])(
    'are a crisis in another language than the interface: %s',
    (question) => {
      expect(findEntryId('en', question)).toBe('crisis');
    },
  );

  it.each([
    ['en', 'will shabbos kill my streak'],
    ['en', 'my phone died, how do I restore'],
    ['en', 'I don’t live in Israel'],
    ['en', 'the import keeps failing'],
    ['he', 'איך מונעים אובדן נתונים'],
    ['he', 'נשבר לי הרצף'],
    ['he', 'איך אני מאפס את הכל'],
    ['ru', 'разбил телефон, как перенести данные'],
    ['es', 'no quiero cortar mi racha'],
    ['ru', 'я не живу в Израиле'],
    ['fr', 'je ne vis pas en Israël'],
  ])('are not found in an everyday question in %s: %s', (language, question) => {
    expect(['crisis', 'distress']).not.toContain(findEntryId(language, question));
  });
});
