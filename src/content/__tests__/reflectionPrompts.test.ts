import { listDates } from '../../domain/calendar/dates';
import { LANGUAGES } from '../../domain/language';
import { getReflectionPrompt } from '../reflectionPrompts';

describe('getReflectionPrompt', () => {
  it.each(LANGUAGES)('repeats no prompt within 30 days in %s', (language) => {
    const prompts = listDates('2027-01-01', '2027-01-30').map((date) => getReflectionPrompt(date, language));

    expect(new Set(prompts.filter(Boolean)).size).toBe(30);
  });
});
