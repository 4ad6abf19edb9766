import fc from 'fast-check';
import { createTestDevice } from '../../../test/createTestDevice';
import { updateReminder } from '../../domain/reminders/reminderSettings';
import { PRAYERS } from '../../domain/journal/schema';
import { createStores } from '../createStores';

const BEFORE_PESACH = '2027-04-19T05:00:00';

/** The fakes use no timers, so every queued reconcile has finished by the next macrotask. */
function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function launchWithReminders(prayers = [], deviceOptions = {}) {
  const device = createTestDevice(deviceOptions);
  await device.seed('no-goals');
  const stores = await device.launch();
  prayers.forEach((prayer) => stores.reminders.setEnabled(prayer, true));
  await flushPromises();
  const getJournal = () => stores.journal.getState().journal;
  return {
    device,
    stores,
    getJournal,
    notifier: device.services.notifier,
    schedules: device.fakes.notifier.schedules,
    getProblem: () => stores.reminders.getState().problem,
    listEnabledPrayers: () =>
      getJournal()
        .reminderSettings.filter(({ enabled }) => enabled)
        .map(({ prayer }) => prayer),
    async resume() {
      device.simulateBackground(1000);
      await flushPromises();
    },
    async importShacharit(notificationId = null) {
      await stores.journal.replace(updateReminder(getJournal(), 'shacharit', { enabled: true, notificationId }));
      await flushPromises();
    },
  };
}

function countTriggers(schedules) {
  return [...schedules.values()].flatMap(({ triggers }) => triggers).length;
}

describe('scheduling', () => {
  it('stores the id of an enabled reminder', async () => {
    const { getJournal, schedules } = await launchWithReminders(['shacharit']);

    expect([...schedules.keys()]).toEqual([getJournal().reminderSettings[0].notificationId]);
  });

  it('keeps one schedule after two time changes', async () => {
    const { stores, schedules } = await launchWithReminders(['shacharit']);

    stores.reminders.setTime('shacharit', '06:30');
    await flushPromises();
    stores.reminders.setTime('shacharit', '06:45');
    await flushPromises();

    expect([...schedules.values()]).toMatchObject([{ time: '06:45' }]);
  });

  it('cancels a disabled reminder and clears its id', async () => {
    const { stores, schedules, getJournal } = await launchWithReminders(['shacharit']);

    stores.reminders.setEnabled('shacharit', false);
    await flushPromises();

    expect(schedules.size).toBe(0);
    expect(getJournal().reminderSettings[0].notificationId).toBeNull();
  });

  it('cancels every reminder when all data is erased', async () => {
    const { stores, schedules } = await launchWithReminders(PRAYERS);

    await stores.eraseAllData();

    expect(schedules.size).toBe(0);
  });

  it('cancels every reminder when stores that were never started erase all data', async () => {
    const { device, schedules } = await launchWithReminders(PRAYERS);
    device.stop();

    await createStores(device.services).eraseAllData();

    expect(schedules.size).toBe(0);
  });

  it('never has more than 64 pending notifications while reminders are added', async () => {
    const { device, stores, notifier, schedules } = await launchWithReminders(['maariv'], { now: BEFORE_PESACH });
    const pendingCounts = [];
    jest.spyOn(notifier, 'schedule').mockImplementation(async (...parameters) => {
      const id = await device.fakes.notifier.schedule(...parameters);
      pendingCounts.push(countTriggers(schedules));
      return id;
    });

    PRAYERS.forEach((prayer) => stores.reminders.setEnabled(prayer, true));
    await flushPromises();

    expect(Math.max(...pendingCounts)).toBe(63);
  });

  it('replaces a foreign notificationId on import', async () => {
    const { importShacharit, getJournal, schedules } = await launchWithReminders();

    await importShacharit('foreign-id');

    expect(schedules.has(getJournal().reminderSettings[0].notificationId)).toBe(true);
  });

  it('follows the language', async () => {
    const { stores, schedules } = await launchWithReminders(['shacharit']);

    stores.settings.setLanguage('he');
    await flushPromises();

    expect(schedules.get('shacharit').title).toBe('שחרית');
  });

  it.each([
    [{ silenceRestDays: false }, 6],
    [{ region: 'israel' }, 5],
  ])('after %j repeats on weekday %i', async (changes, weekday) => {
    const { stores, schedules } = await launchWithReminders(['shacharit'], { now: BEFORE_PESACH });

    stores.settings.updateSettings(changes);
    await flushPromises();

    expect(schedules.get('shacharit').triggers).toContainEqual({ type: 'weekly', weekday });
  });

  it('plans around a festival that has come into range on resume', async () => {
    const { device, resume, schedules } = await launchWithReminders(['shacharit']);
    device.setTime(BEFORE_PESACH);

    await resume();

    expect(schedules.get('shacharit').triggers).not.toContainEqual({ type: 'weekly', weekday: 4 });
  });

  it('restores a lost schedule at launch', async () => {
    const { device, schedules } = await launchWithReminders(['mincha']);
    schedules.clear();

    await device.launch();
    await flushPromises();

    expect([...schedules.keys()]).toEqual(['mincha']);
  });

  it('does not change the journal on a resume', async () => {
    const { resume, getJournal } = await launchWithReminders(['mincha']);
    const expectedJournal = getJournal();

    await resume();

    expect(getJournal()).toBe(expectedJournal);
  });

  it('keeps the schedules while the journal is unreadable', async () => {
    const { device, resume, schedules } = await launchWithReminders(['mincha']);
    device.controls.setState({ failsStorageReads: true });

    await device.launch();
    await resume();

    expect([...schedules.keys()]).toEqual(['mincha']);
  });
});

describe('permission', () => {
  it('turns the reminder off when the user denies it', async () => {
    const { device, stores, listEnabledPrayers, getProblem } = await launchWithReminders();
    device.controls.setState({ isNotificationPermissionDenied: true });

    stores.reminders.setEnabled('shacharit', true);
    await flushPromises();

    expect(listEnabledPrayers()).toEqual([]);
    expect(getProblem()).toBe('permissionDenied');
  });

  it('prompts again when the user enables a reminder after a denial', async () => {
    const { stores, notifier } = await launchWithReminders();
    jest.spyOn(notifier, 'getPermission').mockResolvedValueOnce('denied');
    const requestPermission = jest.spyOn(notifier, 'requestPermission');

    stores.reminders.setEnabled('shacharit', true);
    await flushPromises();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('turns reminders off without a prompt when the permission was revoked', async () => {
    const { device, notifier, resume, listEnabledPrayers, schedules } = await launchWithReminders(PRAYERS);
    const requestPermission = jest.spyOn(notifier, 'requestPermission');
    device.controls.setState({ isNotificationPermissionDenied: true });

    await resume();

    expect(listEnabledPrayers()).toEqual([]);
    expect(schedules.size).toBe(0);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('clears the problem when the user returns with the permission granted', async () => {
    const { device, resume, getProblem } = await launchWithReminders(['mincha']);
    device.controls.setState({ isNotificationPermissionDenied: true });
    await resume();
    device.controls.setState({ isNotificationPermissionDenied: false });

    await resume();

    expect(getProblem()).toBeNull();
  });

  it('does not prompt while no reminder is enabled', async () => {
    const { notifier, resume } = await launchWithReminders();
    jest.spyOn(notifier, 'getPermission').mockResolvedValue('undetermined');
    const requestPermission = jest.spyOn(notifier, 'requestPermission');

    await resume();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', ['shacharit']],
    ['denied', []],
  ])('prompts for an imported reminder, and when %s enables %j', async (permission, expectedPrayers) => {
    const { notifier, importShacharit, listEnabledPrayers } = await launchWithReminders();
    jest.spyOn(notifier, 'getPermission').mockResolvedValue('undetermined');
    jest.spyOn(notifier, 'requestPermission').mockResolvedValue(permission);

    await importShacharit();

    expect(listEnabledPrayers()).toEqual(expectedPrayers);
  });
});

describe('failures', () => {
  it('rejects eraseAllData when a reminder cannot be cancelled', async () => {
    const { stores, notifier } = await launchWithReminders(['mincha']);
    jest.spyOn(notifier, 'cancel').mockRejectedValue(new Error('cancel failed'));

    await expect(stores.eraseAllData()).rejects.toThrow('cancel failed');
  });

  it('matches the journal after any order of toggles and failures', async () => {
    const stepArbitrary = fc.record({
      prayer: fc.constantFrom(...PRAYERS),
      enabled: fc.boolean(),
      failingMethod: fc.constantFrom(null, null, 'schedule', 'cancel', 'listPendingIds'),
      microtaskCount: fc.nat(20),
    });
    const property = fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      const { device, stores, notifier, resume, schedules, listEnabledPrayers } = await launchWithReminders();
      for (const { prayer, enabled, failingMethod, microtaskCount } of steps) {
        if (failingMethod) notifier[failingMethod] = () => Promise.reject(new Error(`${failingMethod} failed`));
        stores.reminders.setEnabled(prayer, enabled);
        for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
        if (failingMethod) notifier[failingMethod] = device.fakes.notifier[failingMethod];
      }
      await flushPromises();
      if (stores.reminders.getState().problem) await resume();

      expect(new Set(schedules.keys())).toEqual(new Set(listEnabledPrayers()));
    });

    await fc.assert(property, { seed: 5787, numRuns: 200 });
  });
});
