import { planTriggers, type Trigger } from '../../src/domain/reminders/planTriggers';
import type { TimeOfDay } from '../../src/domain/reminders/timeOfDay';
import type { Notifier } from '../../src/services/notifier';

export interface FakeSchedule {
  time: TimeOfDay;
  title: string;
  body: string;
  triggers: Trigger[];
}

export interface FakeNotifier extends Notifier {
  /** The pending groups by id. */
  schedules: Map<string, FakeSchedule>;
}

/** Keeps the schedule in memory and grants every permission. `applyDevControls` adds the denial. */
export function createFakeNotifier(): FakeNotifier {
  const schedules = new Map<string, FakeSchedule>();
  return {
    schedules,
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    openSettings: async () => undefined,
    hasExactAlarmPermission: async () => true,
    requestExactAlarmPermission: async () => undefined,
    async schedule(prayer, time, options) {
      schedules.set(prayer, { time, title: options.title, body: options.body, triggers: planTriggers(time, options) });
      return prayer;
    },
    async cancel(id) {
      schedules.delete(id);
    },
    listPendingIds: async () => [...schedules.keys()],
  };
}
