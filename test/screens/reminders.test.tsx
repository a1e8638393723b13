import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  doublePressControl,
  enterText,
  pressControl,
  runAndSettle,
  selectPickerOption,
  suspendApp,
} from '../actions/user-actions';
import { renderApp, renderOnDevice } from '../support/render-app';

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

  test('keeps its time while it is off across a restart', async () => {
    const { services, lifecycle } = await renderSettings({ reminderTime: '06:15' });
    await pressControl('Daily reminder', 'switch');
    screen.unmount();
    lifecycle.dispose();
    await renderOnDevice(services, '/settings');

    await pressControl('Daily reminder', 'switch');

    expect(screen.getByText('6:15 AM')).toBeOnTheScreen();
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

  test('shows a failed save above its open sheet', async () => {
    const { services } = await renderSettings({ reminderTime: '19:30' });
    await pressControl(/^Remind me at/);
    services.databaseFile.failWrites();

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
  });
});

test('shows roast mode as off while the reminder is off', async () => {
  await renderSettings({ roastMode: true });

  expect(screen.getByRole('switch', { name: 'Roast mode' })).not.toBeChecked();
});

test('previews another roast message on a tap', async () => {
  await renderSettings({ roastMode: true, reminderTime: '19:30' });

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

  test('closes an open sheet', async () => {
    const { services } = await renderSettings({ reminderTime: '19:30' });
    await pressControl(/^Remind me at/);

    await runAndSettle(() => services.notificationTaps.emitTap('/about'));

    expect(screen.queryByText('Save', { includeHiddenElements: true })).toBeNull();
  });

  describe('over a dialog', () => {
    async function tapOverDialog() {
      const { services } = await renderApp({ path: '/library' });
      await pressControl('Add to library');
      await pressControl('New folder');
      await enterText('Folder name', 'Biology');
      await runAndSettle(() => services.notificationTaps.emitTap('/about'));
    }

    test('hides the dialog', async () => {
      await tapOverDialog();

      expect(screen.queryByDisplayValue('Biology')).toBeNull();
    });

    test('keeps the typed text for the return', async () => {
      await tapOverDialog();

      await pressControl('Back');

      expect(screen.getByDisplayValue('Biology')).toBeOnTheScreen();
    });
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
