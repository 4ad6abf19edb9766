import { launchStores, saveGoal } from '../../../test/createTestDevice';
import { setTimeZone } from '../../../test/setTimeZone';
import { listDayValues } from '../../domain/journal/dayTable';
import { listEditableDates } from '../../domain/days/editWindow';
import { listVisibleGoals } from '../../domain/goals/goalVisibility';
import { getDayPoints, getTotalPoints } from '../../domain/progress/points';
import { getStreaks } from '../../domain/progress/streaks';

async function launchWithGoal(now) {
  const { device, stores, getJournal } = await launchStores({ now });
  const goal = saveGoal(stores);
  const getToday = () => stores.time.getState().today;
  return {
    device,
    stores,
    getJournal,
    getToday,
    tickGoal: (date = getToday()) => stores.goals.toggleGoal(date, goal.id),
    listEntryDates: () => listDayValues(getJournal().dayEntries).map(([date]) => date),
  };
}

describe('midnight', () => {
  async function launchBeforeMidnight() {
    const app = await launchWithGoal('2027-01-11T23:59:00');
    app.device.setTime('2027-01-12T00:01:00');
    return app;
  }

  it('keys a later tick with the new date', async () => {
    const { tickGoal, listEntryDates } = await launchBeforeMidnight();

    tickGoal();

    expect(listEntryDates()).toEqual(['2027-01-12']);
  });

  it.each(['2027-01-08', '2027-01-13'])('rejects a later write to %s', async (date) => {
    const { tickGoal, listEntryDates } = await launchBeforeMidnight();

    expect(() => tickGoal(date)).toThrow('Only the last 3 days can be corrected');
    expect(listEntryDates()).toEqual([]);
  });

  it('is noticed on resume when no timer ran', async () => {
    const { device, getToday } = await launchWithGoal('2027-01-11T23:59:00');
    device.controls.setState({ appStatus: 'background' });
    device.fakes.clock.now = () => new Date(Date.now() + 120_000);

    device.controls.setState({ appStatus: 'active' });

    expect(getToday()).toBe('2027-01-12');
  });
});

describe('time zones', () => {
  it('lists four consecutive days after the 23-hour day in Jerusalem', async () => {
    setTimeZone('Asia/Jerusalem');

    const { getToday } = await launchWithGoal('2027-03-27T00:30:00+03:00');

    expect(listEditableDates(getToday())).toEqual(['2027-03-24', '2027-03-25', '2027-03-26', '2027-03-27']);
  });

  it('counts a streak across the 25-hour day in Jerusalem', async () => {
    setTimeZone('Asia/Jerusalem');
    const { device, tickGoal, getJournal, getToday } = await launchWithGoal('2027-10-29T08:00:00');

    for (const date of ['2027-10-29', '2027-10-30', '2027-10-31']) {
      device.setTime(`${date}T23:30:00`);
      tickGoal();
    }

    expect(getStreaks(getJournal(), getToday()).current).toBe(3);
  });

  it('keys an evening tick in New York with the local date', async () => {
    setTimeZone('America/New_York');
    const { tickGoal, listEntryDates } = await launchWithGoal('2027-01-11T21:30:00-05:00');

    tickGoal();

    expect(listEntryDates()).toEqual(['2027-01-11']);
  });

  it('shows a goal that was created in the evening in New York on that day', async () => {
    setTimeZone('America/New_York');

    const { getJournal } = await launchWithGoal('2027-01-11T21:30:00-05:00');

    expect(listVisibleGoals(getJournal(), '2027-01-11')).toHaveLength(1);
  });

  it('keeps an entry and its points after travel to the previous date', async () => {
    setTimeZone('Asia/Jerusalem');
    const { device, stores, tickGoal } = await launchWithGoal('2027-01-12T01:00:00+02:00');
    tickGoal();
    await stores.journal.save();

    setTimeZone('America/New_York');
    const { journal: journalStore, time } = await device.launch();

    const { journal } = journalStore.getState();
    expect(time.getState().today).toBe('2027-01-11');
    expect([getDayPoints(journal, '2027-01-12'), getTotalPoints(journal)]).toEqual([10, 10]);
  });
});
