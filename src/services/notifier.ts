import type { PlanOptions } from '../domain/reminders/planTriggers';
import type { TimeOfDay } from '../domain/reminders/timeOfDay';
import type { Prayer } from '../domain/journal/schema';

/** `undetermined` means that the system has never asked the user. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduleOptions extends PlanOptions {
  title: string;
  body: string;
  /** The name under which Android lists reminders in the system settings. */
  channelName: string;
}

/** Local notifications. One id stands for the whole group of system notifications of one prayer. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** False when Android may deliver a reminder late, because the user has not allowed exact alarms. */
  hasExactAlarmPermission(): Promise<boolean>;
  requestExactAlarmPermission(): Promise<void>;
  /** Replaces the group of `prayer` with the triggers that `planTriggers` returns, and resolves to its id. */
  schedule(prayer: Prayer, time: TimeOfDay, options: ScheduleOptions): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Resolves to the id of every group that has a pending notification. */
  listPendingIds(): Promise<string[]>;
}
