import fc from 'fast-check';
import { launchStores, saveGoal } from '../../../test/createTestDevice';
import { setTimeZone } from '../../../test/setTimeZone';
import { listVisibleGoals } from '../../domain/goals/goalVisibility';
import { getDayPoints, getTotalPoints } from '../../domain/progress/points';
import { getStreaks } from '../../domain/progress/streaks';
import { NaiveJournal, toDate } from './NaiveJournal';

const ACTION_WEIGHTS = { add: 2, edit: 2, delete: 1, tick: 12, backdate: 1, advanceDay: 8, restart: 1, restDays: 1 };

const actionArbitrary = fc.record({
  type: fc.oneof(...Object.entries(ACTION_WEIGHTS).map(([type, weight]) => ({ arbitrary: fc.constant(type), weight }))),
  goalSelector: fc.nat(20),
  daysAgo: fc.constantFrom(0, 0, 0, 1, 1, 2, 3, 4, -1),
  time: fc.constantFrom('00:00:30', '12:00:00', '23:50:00'),
  fields: fc.record({
    points: fc.integer({ min: 1, max: 100 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    active: fc.constantFrom(true, true, false),
  }),
});

/** Applies one action to both the stores and the model. */
async function applyAction(app, model, { type, goalSelector, daysAgo, time, fields }) {
  const { goals, settings, journal } = app.stores;
  const liveIndexes = model.listLiveGoalIndexes();
  const goalIndex = liveIndexes[goalSelector % liveIndexes.length];
  const goal = journal.getState().journal.goals[goalIndex];
  const day = model.today - daysAgo;

  function changeDay(changeStores, changeModel) {
    if (daysAgo < 0 || daysAgo > 3) return expect(changeStores).toThrow('Only the last 3 days can be corrected');
    changeStores();
    changeModel();
  }

  if (type === 'advanceDay') {
    model.today += 1;
    app.device.setTime(`${toDate(model.today)}T${time}`);
  } else if (type === 'restart') {
    await journal.save();
    app.stores = await app.device.launch();
  } else if (type === 'restDays') {
    model.skipsRestDays = !model.skipsRestDays;
    settings.updateSettings({ skipRestDaysInStreak: model.skipsRestDays });
  } else if (type === 'add' || !goal) {
    saveGoal(app.stores, fields);
    model.addGoal(fields);
  } else if (type === 'edit') {
    goals.saveGoal({ title: goal.title, category: { id: goal.categoryId }, ...fields }, goal.id);
    model.editGoal(goalIndex, fields);
  } else if (type === 'delete') {
    goals.deleteGoal(goal.id);
    model.deleteGoal(goalIndex);
  } else if (type === 'backdate') {
    changeDay(
      () => goals.backdateGoals(toDate(day)),
      () => model.backdateGoals(day),
    );
  } else {
    changeDay(
      () => goals.toggleGoal(toDate(day), goal.id),
      () => model.toggleGoal(day, goalIndex),
    );
  }
}

function summarizeStores(stores, dates) {
  const { journal } = stores.journal.getState();
  return {
    totalPoints: getTotalPoints(journal),
    streaks: getStreaks(journal, stores.time.getState().today),
    dayPoints: dates.map((date) => getDayPoints(journal, date)),
    visibleGoalIndexes: dates.map((date) => listVisibleGoals(journal, date).map((goal) => journal.goals.indexOf(goal))),
  };
}

describe('a random sequence of actions', () => {
  it.each(['Asia/Jerusalem', 'America/Los_Angeles'])('matches a naive recomputation in %s', async (timeZone) => {
    setTimeZone(timeZone);
    const property = fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 160, size: 'max' }), async (actions) => {
      const model = new NaiveJournal();
      const app = await launchStores({ now: `${toDate(model.today)}T12:00:00` });
      for (const action of actions) {
        await applyAction(app, model, action);
        expect(summarizeStores(app.stores, model.listDays().map(toDate))).toEqual(model.summarize());
      }
      app.device.stop();
    });

    await fc.assert(property, { seed: 5787, numRuns: 40 });
  });
});
