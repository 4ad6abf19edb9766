import { createEmptyJournal } from '../../../../test/journalBuilders';
import { RuleError } from '../../journal/RuleError';
import { listReminders, updateReminder } from '../reminderSettings';

describe('listReminders', () => {
  it('supplies defaults for the prayers that the table omits', () => {
    const reminderSettings = [{ prayer: 'maariv', enabled: true, time: '21:00', notificationId: null }];

    const reminders = listReminders({ ...createEmptyJournal(), reminderSettings });

    expect(reminders.map(({ time }) => time)).toEqual(['07:00', '13:30', '21:00']);
  });
});

describe('updateReminder', () => {
  it.each(['24:00', '7:00', '07:60', ''])('rejects the time %j', (time) => {
    expect(() => updateReminder(createEmptyJournal(), 'mincha', { time })).toThrow(RuleError);
  });
});
