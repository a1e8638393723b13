import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  doublePressControl,
  pressControl,
  runAndSettle,
  selectPickerOption,
  suspendApp,
} from '../actions/user-actions';
import { renderApp } from '../support/render-app';

function renderSettings({ status = 'granted', is24HourClock = false, ...settings } = {}) {
  return renderApp({
    path: '/settings',
    settings,
    configure({ notifier, device }) {
      notifier.status = status;
      device.locale.is24HourClock = is24HourClock;
    },
  });
}

describe('the daily reminder', () => {
  test('is scheduled after the permission prompt', async () => {
    const { services } = await renderSettings({ status: 'undetermined' });

    await pressControl('Daily reminder', 'switch');

    expect(services.notifier).toMatchObject({ promptCount: 1, scheduled: [{ time: '19:30' }] });
  });

  test('keeps its time when turned off and on again', async () => {
    await renderSettings({ reminderTime: '06:15' });

    await pressControl('Daily reminder', 'switch');
    await pressControl('Daily reminder', 'switch');

    expect(screen.getByText('6:15 AM')).toBeOnTheScreen();
  });

  test.each([
    ['12', 'AM', '00:05'],
    ['12', 'PM', '12:05'],
    ['9', 'PM', '21:05'],
  ])('moves to %s:05 %s on a 12-hour clock', async (hour, period, expectedTime) => {
    const { services } = await renderSettings({ reminderTime: '19:30' });

    await pressControl('Remind me at, 7:30 PM');
    await selectPickerOption('Hour', hour);
    await selectPickerOption('Minute', '05');
    await selectPickerOption('AM or PM', period);
    await pressControl('Save');

    expect(services.notifier.scheduled).toMatchObject([{ time: expectedTime }]);
  });

  test('moves to 23:30 on a 24-hour clock', async () => {
    await renderSettings({ reminderTime: '19:30', is24HourClock: true });

    await pressControl('Remind me at, 19:30');
    await selectPickerOption('Hour', '23');
    await pressControl('Save');

    expect(screen.getByText('23:30')).toBeOnTheScreen();
  });

  test('is written once on a double tap of Save', async () => {
    const { revisionStore } = await renderSettings({ reminderTime: '19:30' });
    await pressControl(/^Remind me at/);
    const previousRevision = revisionStore.getState().revision;

    await doublePressControl('Save');

    expect(revisionStore.getState().revision - previousRevision).toBe(1);
  });

  test('keeps the chosen time in the picker on a full disk', async () => {
    const { services } = await renderSettings({ reminderTime: '19:30' });
    await pressControl(/^Remind me at/);
    await selectPickerOption('Minute', '45');
    services.databaseFile.failWrites();
    await pressControl('Save');

    services.databaseFile.allowWrites();
    await pressControl('Save');

    expect(screen.getByText('7:45 PM')).toBeOnTheScreen();
  });
});

test('previews another roast message on a tap', async () => {
  await renderSettings({ roastMode: true });

  await pressControl(/support group/);

  expect(screen.getByText(/^A nuthatch remembers/)).toBeOnTheScreen();
});

describe('the notification permission', () => {
  test('leads to the system settings when denied', async () => {
    const { services } = await renderSettings({ status: 'denied' });

    await pressControl('Open system settings');

    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('is refreshed on return to the app', async () => {
    const { services } = await renderSettings({ status: 'denied' });

    services.notifier.status = 'granted';
    await suspendApp(services, 1000);

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  test('can be granted for a restored reminder', async () => {
    const { services } = await renderSettings({ status: 'undetermined', reminderTime: '07:00' });

    await pressControl('Allow notifications');

    expect(services.notifier.scheduled).toMatchObject([{ time: '07:00' }]);
  });
});

describe('a notification tap', () => {
  test('opens its route', async () => {
    const { services } = await renderApp();

    await runAndSettle(() => services.notificationTaps.emitTap('/focus'));

    expect(screen).toHavePathname('/focus');
  });

  test('opens its route when it launches the app', async () => {
    await renderApp({
      configure({ notificationTaps }) {
        jest.spyOn(notificationTaps, 'subscribe').mockImplementationOnce((listener) => {
          listener('/focus');
          return () => {};
        });
      },
    });

    expect(screen).toHavePathname('/focus');
  });

  test('opens no second copy of the current screen', async () => {
    const { services } = await renderApp();
    await runAndSettle(() => router.navigate('/focus'));

    await runAndSettle(() => services.notificationTaps.emitTap('/focus'));
    await pressControl('Back');

    expect(screen).toHavePathname('/');
  });

  test('switches from another tab to Home', async () => {
    const { services } = await renderSettings();

    await runAndSettle(() => services.notificationTaps.emitTap('/'));

    expect(screen).toHavePathname('/');
  });

  test('returns to the existing Home from a pushed screen', async () => {
    const { services } = await renderSettings();
    await pressControl('About');

    await runAndSettle(() => services.notificationTaps.emitTap('/'));

    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  });
});
