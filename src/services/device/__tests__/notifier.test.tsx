import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { deviceNotifier } from '../notifier';

// jest-expo has no mock of the Android channel module, so the real package cannot be imported.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const OPTIONS = {
  title: 'Shacharit',
  body: 'A new day.',
  channelName: 'Prayer reminders',
  now: new Date('2027-01-11T05:00:00'),
  region: 'diaspora',
  silenceRestDays: true,
  maxTriggerCount: 21,
};
const PESACH_OPTIONS = { ...OPTIONS, now: new Date('2027-04-19T05:00:00') };
const pendingRequests = new Map();

function listTriggers() {
  return [...pendingRequests.values()].map(({ trigger }) => trigger);
}

beforeEach(() => {
  jest.resetAllMocks();
  pendingRequests.clear();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    pendingRequests.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    pendingRequests.delete(identifier),
  );
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [...pendingRequests.values()]);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
});

describe('deviceNotifier.schedule', () => {
  it('numbers Sunday to Friday as 1 to 6', async () => {
    await deviceNotifier.schedule('shacharit', '07:05', OPTIONS);

    expect(listTriggers()).toEqual(
      [1, 2, 3, 4, 5, 6].map((weekday) => ({
        type: 'weekly',
        weekday,
        hour: 7,
        minute: 5,
        channelId: 'prayer-reminders',
      })),
    );
  });

  it('schedules a dated trigger at the local time', async () => {
    await deviceNotifier.schedule('shacharit', '07:05', PESACH_OPTIONS);

    expect(listTriggers()).toContainEqual({
      type: 'date',
      date: new Date(2027, 3, 21, 7, 5),
      channelId: 'prayer-reminders',
    });
  });

  it('puts only the title and the body in a notification', async () => {
    await deviceNotifier.schedule('shacharit', '07:00', OPTIONS);

    expect([...pendingRequests.values()][0].content).toEqual({ title: 'Shacharit', body: 'A new day.', sound: true });
  });

  it('replaces the previous group of the prayer', async () => {
    await deviceNotifier.schedule('shacharit', '07:00', PESACH_OPTIONS);
    await deviceNotifier.schedule('shacharit', '06:00', OPTIONS);

    expect(listTriggers().map(({ hour }) => hour)).toEqual([6, 6, 6, 6, 6, 6]);
  });

  it('keeps the pending group when rescheduling it fails', async () => {
    await deviceNotifier.schedule('shacharit', '07:00', OPTIONS);
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('schedule failed'));

    await expect(deviceNotifier.schedule('shacharit', '07:00', OPTIONS)).rejects.toThrow('schedule failed');
    expect(pendingRequests.size).toBe(6);
  });
});

describe('deviceNotifier.cancel', () => {
  it('cancels the whole group and no other', async () => {
    const shacharitId = await deviceNotifier.schedule('shacharit', '07:00', PESACH_OPTIONS);
    const minchaId = await deviceNotifier.schedule('mincha', '13:30', PESACH_OPTIONS);

    await deviceNotifier.cancel(shacharitId);

    expect(await deviceNotifier.listPendingIds()).toEqual([minchaId]);
  });
});

describe('deviceNotifier permissions', () => {
  it('reads status, not granted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

    expect(await deviceNotifier.getPermission()).toBe('denied');
  });

  it('treats a blocked Android channel as a denial', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: Notifications.AndroidImportance.NONE });

    expect(await deviceNotifier.getPermission()).toBe(isAndroid ? 'denied' : 'granted');
  });

  it('creates the Android channel before the prompt', async () => {
    const calls = [];
    Notifications.setNotificationChannelAsync.mockImplementation(async (_id, { name }) => calls.push(name));
    Notifications.requestPermissionsAsync.mockImplementation(async () => calls.push('prompt'));

    await deviceNotifier.requestPermission('Prayer reminders');

    expect(calls).toEqual(isAndroid ? ['Prayer reminders', 'prompt'] : ['prompt']);
  });

  it('reports a missing exact alarm permission', async () => {
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await deviceNotifier.hasExactAlarmPermission()).toBe(false);
  });

  it('requests the exact alarm permission', async () => {
    await deviceNotifier.requestExactAlarmPermission();

    expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalled();
  });

  it('opens the system settings of the app', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await deviceNotifier.openSettings();

    expect(openSettings).toHaveBeenCalled();
  });
});
