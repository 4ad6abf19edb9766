import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { planTriggers, type Trigger } from '../../domain/reminders/planTriggers';
import { splitTimeOfDay, toLocalInstant, type TimeOfDay } from '../../domain/reminders/timeOfDay';
import type { NotificationPermission, Notifier } from '../notifier';

const CHANNEL_ID = 'prayer-reminders';

/** A system identifier is the group id, a slash, and the weekday or date of the trigger. */
function toIdentifier(groupId: string, trigger: Trigger): string {
  return `${groupId}/${trigger.type === 'weekly' ? trigger.weekday : trigger.date}`;
}

function toGroupId(identifier: string): string {
  return identifier.replace(/\/.*/, '');
}

function toTriggerInput(trigger: Trigger, time: TimeOfDay): SchedulableNotificationTriggerInput {
  if (trigger.type === 'dated') {
    return { type: SchedulableTriggerInputTypes.DATE, date: toLocalInstant(time, trigger.date), channelId: CHANNEL_ID };
  }
  // expo-notifications numbers Sunday as 1.
  const weekday = trigger.weekday + 1;
  return { type: SchedulableTriggerInputTypes.WEEKLY, weekday, ...splitTimeOfDay(time), channelId: CHANNEL_ID };
}

async function listIdentifiers(): Promise<string[]> {
  return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
}

async function cancelGroup(groupId: string, retainedIdentifiers: string[] = []): Promise<void> {
  for (const identifier of await listIdentifiers()) {
    if (toGroupId(identifier) === groupId && !retainedIdentifiers.includes(identifier)) {
      await cancelScheduledNotificationAsync(identifier);
    }
  }
}

/** Creates or renames the channel. Android keeps the importance that the user has chosen for it. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH, showBadge: false });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return (await getNotificationChannelAsync(CHANNEL_ID))?.importance === AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  // On Android 13, `granted` can stay true while the app's notifications are disabled. `status` covers that case.
  const { status } = await getPermissionsAsync();
  return (await isChannelBlocked()) ? 'denied' : status;
}

/** The default handler of expo-notifications also shows a reminder while the app is in the foreground. */
export const deviceNotifier: Notifier = {
  getPermission,

  async requestPermission(channelName) {
    // Android 13 may withhold the prompt until the app has a channel.
    await saveChannel(channelName);
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return getPermission();
  },

  openSettings: () => Linking.openSettings(),

  hasExactAlarmPermission: async () => (await getExactAlarmPermissionsAsync()).granted,

  async requestExactAlarmPermission() {
    await requestExactAlarmPermissionsAsync();
  },

  async schedule(prayer, time, { title, body, channelName, ...planOptions }) {
    const requests = planTriggers(time, planOptions).map((trigger) => ({
      identifier: toIdentifier(prayer, trigger),
      content: { title, body, sound: true },
      trigger: toTriggerInput(trigger, time),
    }));
    const plannedIdentifiers = requests.map(({ identifier }) => identifier);
    await saveChannel(channelName);
    // A request replaces the pending one with its identifier, so an interruption never leaves the group empty.
    // Repeating it also restores the alarms that Android drops on a force stop or keeps in a previous time zone.
    await cancelGroup(prayer, plannedIdentifiers);
    for (const request of requests) await scheduleNotificationAsync(request);
    return prayer;
  },

  cancel: (id) => cancelGroup(id),

  listPendingIds: async () => [...new Set((await listIdentifiers()).map(toGroupId))],
};
