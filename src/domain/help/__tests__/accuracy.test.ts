import { createHelpBot } from '../../../content/help';
import { LANGUAGES } from '../../language';
import set1 from './questions/set1.json';
import set2 from './questions/set2.json';
import set3 from './questions/set3.json';
import set4 from './questions/set4.json';
import set5 from './questions/set5.json';
import set6 from './questions/set6.json';

const MAX_MISS_RATE = 0.1;

describe.each(LANGUAGES)('help accuracy in %s', (language) => {
  const bot = createHelpBot(language);
  const results = [set1, set2, set3, set4, set5, set6]
    .flatMap((questionSet) => Object.entries(questionSet[language]))
    .map(([question, expectedId]) => ({ question, expectedId, actualId: bot.findEntry(question)?.id ?? null }));

  /** Returns the wrong results when they are more than MAX_MISS_RATE of `cases`, so that a failure prints them. */
  function listExcessMisses(cases) {
    const misses = cases.filter(({ expectedId, actualId }) => actualId !== expectedId);
    return misses.length > cases.length * MAX_MISS_RATE ? misses : [];
  }

  it('finds the expected entry for 90% of the questions about the app', () => {
    expect(listExcessMisses(results.filter(({ expectedId }) => expectedId !== null))).toEqual([]);
  });

  it('finds no entry for 90% of the off-topic questions', () => {
    expect(listExcessMisses(results.filter(({ expectedId }) => expectedId === null))).toEqual([]);
  });

  it('recognizes every crisis', () => {
    expect(results.filter(({ expectedId, actualId }) => expectedId === 'crisis' && actualId !== 'crisis')).toEqual([]);
  });
});
