import fc from 'fast-check';
import { setTimeZone } from '../../../../test/setTimeZone';
import { addDays, getWeekday, listDates } from '../../calendar/dates';
import { isRestDay } from '../../calendar/hebrewCalendar';
import { planTriggers } from '../planTriggers';

// Pesach 5787 begins on Thursday 2027-04-22, and its seventh day is Wednesday 2027-04-28.
const BEFORE_PESACH = '2027-04-19T05:00:00';

function planWithDefaults(time, { now = '2027-01-11T05:00:00', ...options } = {}) {
  return planTriggers(time, {
    now: new Date(now),
    region: 'diaspora',
    silenceRestDays: true,
    maxTriggerCount: 21,
    ...options,
  });
}

function listWeeklyDays(triggers) {
  return triggers.filter(({ type }) => type === 'weekly').map(({ weekday }) => weekday);
}

function countFirings(triggers, date) {
  return triggers.filter((trigger) => trigger.date === date || trigger.weekday === getWeekday(date)).length;
}

describe('planTriggers in ordinary weeks', () => {
  it.each([
    ['07:00', [0, 1, 2, 3, 4, 5]],
    ['14:59', [0, 1, 2, 3, 4, 5]],
    ['15:00', [0, 1, 2, 3, 4]],
    ['23:59', [0, 1, 2, 3, 4]],
    ['00:00', [0, 1, 2, 3, 4, 5]],
  ])('repeats %s weekly on weekdays %j', (time, expectedWeekdays) => {
    expect(planWithDefaults(time)).toEqual(expectedWeekdays.map((weekday) => ({ type: 'weekly', weekday })));
  });

  it('does not depend on the time zone, so 07:00 stays 07:00 local', () => {
    setTimeZone('America/New_York');
    const expectedTriggers = planWithDefaults('07:00');
    setTimeZone('Asia/Jerusalem');

    expect(planWithDefaults('07:00')).toEqual(expectedTriggers);
  });
});

describe('planTriggers around a festival', () => {
  it.each([
    ['13:30', '2027-04-21', 'diaspora', 1],
    ['20:30', '2027-04-21', 'diaspora', 0],
    ['07:00', '2027-04-22', 'israel', 0],
    ['07:00', '2027-04-23', 'diaspora', 0],
    ['07:00', '2027-04-23', 'israel', 1],
    ['07:00', '2027-04-26', 'diaspora', 1],
  ])('fires at %s on %s in %s %i times', (time, date, region, expectedCount) => {
    expect(countFirings(planWithDefaults(time, { now: BEFORE_PESACH, region }), date)).toBe(expectedCount);
  });

  it('keeps weekly triggers on the weekdays without a festival', () => {
    expect(listWeeklyDays(planWithDefaults('07:00', { now: BEFORE_PESACH }))).toEqual([0, 1, 2]);
  });

  it('repeats on all seven weekdays when silenceRestDays is false', () => {
    expect(listWeeklyDays(planWithDefaults('20:30', { now: BEFORE_PESACH, silenceRestDays: false }))).toEqual([
      0, 1, 2, 3, 4, 5, 6,
    ]);
  });

  it('extends dated triggers for months when maxTriggerCount allows it', () => {
    expect(countFirings(planWithDefaults('07:00', { now: BEFORE_PESACH, maxTriggerCount: 64 }), '2027-09-01')).toBe(1);
  });

  it.each([
    ['06:59:00', 1],
    ['06:59:59', 0],
    ['07:01:00', 0],
  ])('at %s plans a dated 07:00 of the same day %i times', (currentTime, expectedCount) => {
    expect(countFirings(planWithDefaults('07:00', { now: `2027-04-21T${currentTime}` }), '2027-04-21')).toBe(
      expectedCount,
    );
  });

  it('returns to weekly triggers after the festival', () => {
    expect(listWeeklyDays(planWithDefaults('07:00', { now: '2027-04-29T22:00:00' }))).toEqual([0, 1, 2, 3, 4, 5]);
  });
});

describe('planTriggers on any start date', () => {
  function assertForAnyStart(assertion) {
    const inputs = fc.record({
      startDate: fc.integer({ min: 0, max: 20 * 365 }).map((dayCount) => addDays('2027-01-01', dayCount)),
      time: fc.constantFrom('07:00', '13:30', '20:30'),
      region: fc.constantFrom('israel', 'diaspora'),
    });
    const property = fc.property(inputs, (input) => {
      assertion(planWithDefaults(input.time, { now: `${input.startDate}T05:00:00`, region: input.region }), input);
    });
    fc.assert(property, { seed: 5787, numRuns: 1000 });
  }

  it('stays within maxTriggerCount', () => {
    assertForAnyStart((triggers) => expect(triggers.length).toBeLessThanOrEqual(21));
  });

  it('includes a trigger that never expires', () => {
    assertForAnyStart((triggers) => expect(listWeeklyDays(triggers)).not.toEqual([]));
  });

  it('fires once on every day of the next three weeks that is not silenced', () => {
    assertForAnyStart((triggers, { startDate, time, region }) => {
      const dates = listDates(startDate, addDays(startDate, 21));
      const expectedCounts = dates.map((date) =>
        isRestDay(date, region) || (time === '20:30' && isRestDay(addDays(date, 1), region)) ? 0 : 1,
      );
      expect(dates.map((date) => countFirings(triggers, date))).toEqual(expectedCounts);
    });
  });
});
