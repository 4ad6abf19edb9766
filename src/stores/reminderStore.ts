import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_PENDING_NOTIFICATION_COUNT } from '../domain/reminders/planTriggers';
import { listReminders, updateReminder, type ReminderChanges } from '../domain/reminders/reminderSettings';
import type { TimeOfDay } from '../domain/reminders/timeOfDay';
import type { Prayer, ReminderSetting } from '../domain/journal/schema';
import { getI18n } from '../locales/i18n';
import type { ScheduleOptions } from '../services/notifier';
import { combineSubscriptions, type Unsubscribe } from '../services/subscriptions';
import { createTaskQueue } from '../storage/taskQueue';
import type { JournalState } from './journalStore';
import type { StoreDependencies } from './storeDependencies';

export type ReminderProblem = 'permissionDenied' | 'schedulingFailed' | 'inexactAlarms';

export interface ReminderState {
  problem: ReminderProblem | null;
}

export interface ReminderStore extends StoreApi<ReminderState> {
  start(): Unsubscribe;
  setEnabled(prayer: Prayer, enabled: boolean): void;
  setTime(prayer: Prayer, time: TimeOfDay): void;
  /** Clears `problem` and makes the pending notifications match the journal. Rejects when the system refuses. */
  reconcile(): Promise<void>;
}

function selectScheduleInputs({ status, journal: { reminderSettings, settings } }: JournalState): unknown[] {
  return [status, reminderSettings, settings.language, settings.region, settings.silenceRestDays];
}

function haveScheduleInputsChanged(state: JournalState, previousState: JournalState): boolean {
  const previousInputs = selectScheduleInputs(previousState);
  return selectScheduleInputs(state).some((input, index) => input !== previousInputs[index]);
}

export function createReminderStore({ services, journal }: StoreDependencies): ReminderStore {
  const { notifier, clock, appState } = services;
  const store = createStore<ReminderState>(() => ({ problem: null }));
  const enqueue = createTaskQueue();
  /** The reconcile that has not begun. It reads the journal when it begins, so later requests share it. */
  let queuedReconcile: Promise<void> | null = null;
  let isPromptRequested = false;

  function changeReminder(prayer: Prayer, changes: ReminderChanges): void {
    journal.update((current) => updateReminder(current, prayer, changes));
  }

  function saveNotificationId(reminder: ReminderSetting, notificationId: string | null): void {
    if (reminder.notificationId !== notificationId) changeReminder(reminder.prayer, { notificationId });
  }

  function createScheduleOptions(prayer: Prayer, enabledCount: number): ScheduleOptions {
    const { language, region, silenceRestDays } = journal.getState().journal.settings;
    const { t } = getI18n(language);
    return {
      title: t(`reminders.prayers.${prayer}`),
      body: t(`reminders.notifications.${prayer}`),
      channelName: t('reminders.title'),
      now: clock.now(),
      region,
      silenceRestDays,
      maxTriggerCount: Math.floor(MAX_PENDING_NOTIFICATION_COUNT / enabledCount),
    };
  }

  /** Prompts when the user has just enabled a reminder, or has imported one on a phone that was never asked. */
  async function obtainPermission(shouldPrompt: boolean): Promise<boolean> {
    const permission = await notifier.getPermission();
    if (permission === 'granted') return true;
    if (permission === 'denied' && !shouldPrompt) return false;
    const { t } = getI18n(journal.getState().journal.settings.language);
    return (await notifier.requestPermission(t('reminders.title'))) === 'granted';
  }

  /** Cancels every group that no enabled reminder refers to, then schedules the enabled reminders. */
  async function applySchedules(reminders: ReminderSetting[]): Promise<void> {
    const enabledReminders = reminders.filter(({ enabled }) => enabled);
    const retainedReminders: ReminderSetting[] = [];
    for (const id of await notifier.listPendingIds()) {
      const owner = enabledReminders.find(({ notificationId }) => notificationId === id);
      if (owner) retainedReminders.push(owner);
      else await notifier.cancel(id);
    }
    reminders.filter(({ enabled }) => !enabled).forEach((reminder) => saveNotificationId(reminder, null));
    // Pending groups shrink to their new share before a group is added, so the total never exceeds the limit.
    for (const reminder of new Set([...retainedReminders, ...enabledReminders])) {
      const options = createScheduleOptions(reminder.prayer, enabledReminders.length);
      saveNotificationId(reminder, await notifier.schedule(reminder.prayer, reminder.time, options));
    }
  }

  async function reconcileSchedules(): Promise<ReminderProblem | null> {
    const shouldPrompt = isPromptRequested;
    isPromptRequested = false;
    const reminders = listReminders(journal.getState().journal);
    const enabledReminders = reminders.filter(({ enabled }) => enabled);

    if (enabledReminders.length === 0) {
      await applySchedules(reminders);
      const wasDenied = store.getState().problem === 'permissionDenied';
      return wasDenied && (await notifier.getPermission()) !== 'granted' ? 'permissionDenied' : null;
    }
    if (!(await obtainPermission(shouldPrompt))) {
      enabledReminders.forEach(({ prayer }) => changeReminder(prayer, { enabled: false }));
      await applySchedules(reminders.map((reminder) => ({ ...reminder, enabled: false })));
      return 'permissionDenied';
    }
    await applySchedules(reminders);
    return (await notifier.hasExactAlarmPermission()) ? null : 'inexactAlarms';
  }

  function queueReconcile(): Promise<void> {
    queuedReconcile ??= enqueue(async () => {
      queuedReconcile = null;
      if (journal.getState().status !== 'ready') return;
      try {
        store.setState({ problem: await reconcileSchedules() });
      } catch (error) {
        store.setState({ problem: 'schedulingFailed' });
        throw error;
      }
    });
    return queuedReconcile;
  }

  /** A failure reaches the user through `problem`. */
  function reconcileInBackground(): void {
    queueReconcile().catch(() => undefined);
  }

  function start(): Unsubscribe {
    return combineSubscriptions(
      journal.subscribe((state, previous) => haveScheduleInputsChanged(state, previous) && reconcileInBackground()),
      appState.subscribe((status) => status === 'active' && reconcileInBackground()),
    );
  }

  return {
    ...store,
    start,
    setEnabled(prayer, enabled) {
      isPromptRequested ||= enabled;
      changeReminder(prayer, { enabled });
    },
    setTime: (prayer, time) => changeReminder(prayer, { time }),
    reconcile() {
      store.setState({ problem: null });
      return queueReconcile();
    },
  };
}
