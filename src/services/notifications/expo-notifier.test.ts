import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { CUE_IDS } from '@/lib/ambience/catalog';

import { createExpoNotifier } from './expo-notifier';
import { getCueFileName } from './notification-channels';
import createAppConfig from '../../../app.config';

jest.mock('expo-notifications', () => ({
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = 1_000_000;
const FUTURE_DATE = new Date(1_060_000);
const reminderMessage = { title: 'Reminder', body: 'Study', route: '/' };
const timerMessage = { title: 'Done', body: '25 minutes', route: '/focus', cueId: 'soft_bell' };

function getScheduledRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function getForegroundBehavior() {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  return handler.handleNotification({ request: getScheduledRequest() });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
});

test('makes no native call on creation', () => {
  createExpoNotifier();

  expect(Object.values(Notifications).flatMap((member) => member.mock?.calls ?? [])).toEqual([]);
});

test.each([
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'iOS before the prompt',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'Android before the prompt',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['a final denial', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [
    'disabled notifications on Android',
    { status: 'denied', granted: true, canAskAgain: true },
    'denied',
  ],
])('maps the permission response of %s', async (_, response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createExpoNotifier().permissionStatus()).toBe(expectedStatus);
});

test('returns the answer to the permission prompt', async () => {
  expect(await createExpoNotifier().requestPermission()).toBe('granted');
});

test('schedules a daily trigger at the local hour and minute', async () => {
  await createExpoNotifier().scheduleDaily('08:05', reminderMessage);

  expect(getScheduledRequest()).toEqual({
    content: { title: 'Reminder', body: 'Study', sound: true, data: { route: '/' } },
    trigger: { type: 'daily', channelId: 'daily_reminder', hour: 8, minute: 5 },
  });
});

test('repeats each body of a list weekly on its own weekday', async () => {
  const body = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

  await createExpoNotifier().scheduleDaily('08:05', { ...reminderMessage, body });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(7);
  expect(getScheduledRequest()).toMatchObject({
    content: { body: 'Sat' },
    trigger: { type: 'weekly', weekday: 7, hour: 8, minute: 5 },
  });
});

test('schedules a timer notification with its cue', async () => {
  await createExpoNotifier().scheduleAt(FUTURE_DATE, timerMessage);

  expect(getScheduledRequest()).toEqual({
    content: {
      title: 'Done',
      body: '25 minutes',
      sound: 'soft_bell.wav',
      interruptionLevel: 'timeSensitive',
      data: { route: '/focus', isTimer: true },
    },
    trigger: { type: 'date', channelId: 'alarm_soft_bell', date: 1_060_000 },
  });
});

test('schedules a timer notification without a cue silently', async () => {
  await createExpoNotifier().scheduleAt(FUTURE_DATE, { ...timerMessage, cueId: undefined });

  expect(getScheduledRequest()).toMatchObject({
    content: { sound: false },
    trigger: { channelId: 'alarm_silent' },
  });
});

test('postpones a date that is less than 2 seconds ahead', async () => {
  await createExpoNotifier().scheduleAt(new Date(NOW + 300), timerMessage);

  expect(getScheduledRequest().trigger.date).toBe(1_002_000);
});

test('skips a past date', async () => {
  await createExpoNotifier().scheduleAt(new Date(NOW - 1), timerMessage);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each(['soft_bell', undefined])(
  'suppresses a timer notification with the cue %s in the foreground',
  async (cueId) => {
    await createExpoNotifier().scheduleAt(FUTURE_DATE, { ...timerMessage, cueId });

    expect(await getForegroundBehavior()).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
    });
  },
);

test('presents the daily reminder in the foreground', async () => {
  await createExpoNotifier().scheduleDaily('08:05', reminderMessage);

  expect(await getForegroundBehavior()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('cancels every scheduled notification', async () => {
  await createExpoNotifier().cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test.each(CUE_IDS)('bundles the notification sound of %s', (cueId) => {
  const { plugins } = createAppConfig({ projectRoot: process.cwd() });
  const [, { sounds }] = plugins.find(([pluginName]) => pluginName === 'expo-notifications');

  expect(sounds).toContain(`./assets/sounds/cues/${getCueFileName(cueId)}`);
});

if (Platform.OS === 'android') {
  test('creates a named channel with the sound of the cue', async () => {
    await createExpoNotifier().scheduleAt(FUTURE_DATE, timerMessage);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('alarm_soft_bell', {
      name: 'Timer alerts: Soft bell',
      importance: 6,
      sound: 'soft_bell.wav',
      audioAttributes: { usage: 4, contentType: 4 },
      enableVibrate: true,
    });
  });

  test('deletes the channel that version 1.0 created for the cue', async () => {
    await createExpoNotifier().scheduleAt(FUTURE_DATE, timerMessage);

    expect(Notifications.deleteNotificationChannelAsync).toHaveBeenCalledWith('timer_soft_bell');
  });

  test('creates a channel without sound for a timer without a cue', async () => {
    await createExpoNotifier().scheduleAt(FUTURE_DATE, { ...timerMessage, cueId: undefined });

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'alarm_silent',
      expect.objectContaining({ name: 'Timer alerts: No sound', sound: null }),
    );
  });

  test('creates the reminder channel for the permission prompt', async () => {
    await createExpoNotifier().requestPermission();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('daily_reminder', {
      name: 'Daily reminder',
      importance: 5,
    });
  });
} else {
  test('creates no channel', async () => {
    await createExpoNotifier().scheduleAt(FUTURE_DATE, timerMessage);

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
}
