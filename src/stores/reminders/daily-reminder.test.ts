import roastMessages from '@/content/roast-messages.json';
import { writeSettings } from '@/db/settings/settings';

import { flushPromises, startTestRuntime } from '../../../test/support/test-runtime';

function startWithPermission(settings) {
  return startTestRuntime({ settings, configure: ({ notifier }) => (notifier.status = 'granted') });
}

test('schedules no reminder by default', async () => {
  const { services } = await startWithPermission({});

  expect(services.notifier.scheduled).toEqual([]);
});

test('schedules a plain reminder that opens Home at launch', async () => {
  const { services } = await startWithPermission({ reminderTime: '19:30' });

  expect(services.notifier.scheduled).toEqual([
    {
      time: '19:30',
      message: {
        title: 'Time for Nuthatch',
        body: 'A few minutes today keeps it all fresh.',
        route: '/',
      },
    },
  ]);
});

test('requests no permission at launch', async () => {
  const { services } = await startTestRuntime({ settings: { reminderTime: '19:30' } });

  expect(services.notifier.promptCount).toBe(0);
});

test('uses a roast message once roast mode is on', async () => {
  const { services, settingsStore } = await startWithPermission({ reminderTime: '19:30' });

  settingsStore.getState().updateSettings({ roastMode: true });
  await flushPromises();

  expect(roastMessages).toEqual(
    expect.arrayContaining(services.notifier.scheduled[0].message.body),
  );
});

test('gives each weekday its own roast message', async () => {
  const { services } = await startWithPermission({ reminderTime: '19:30', roastMode: true });

  expect(new Set(services.notifier.scheduled[0].message.body).size).toBe(7);
});

test('picks another roast message on each return to the app', async () => {
  const { services } = await startWithPermission({ reminderTime: '19:30', roastMode: true });
  const previousBody = services.notifier.scheduled[0].message.body;

  services.device.setForeground(false);
  services.device.setForeground(true);
  await flushPromises();

  expect(services.notifier.scheduled[0].message.body).not.toEqual(previousBody);
});

test('cancels the reminder when it is turned off', async () => {
  const { services, settingsStore } = await startWithPermission({ reminderTime: '19:30' });

  settingsStore.getState().updateSettings({ reminderTime: null });
  await flushPromises();

  expect(services.notifier.scheduled).toEqual([]);
});

test('reschedules when a restore reloads another reminder time', async () => {
  const { services, commit, settingsStore } = await startWithPermission({ reminderTime: '19:30' });

  commit((transaction) => writeSettings(transaction, { reminderTime: '07:00' }));
  settingsStore.getState().reloadSettings();
  await flushPromises();

  expect(services.notifier.scheduled).toMatchObject([{ time: '07:00' }]);
});

test('does not reschedule for an unrelated setting', async () => {
  const { services, settingsStore } = await startWithPermission({ reminderTime: '19:30' });
  const cancelAll = jest.spyOn(services.notifier, 'cancelAll');

  settingsStore.getState().updateSettings({ themeId: 'coast' });
  await flushPromises();

  expect(cancelAll).not.toHaveBeenCalled();
});

test('keeps the reminder when a focus timer is cancelled', async () => {
  const { services, focusStore } = await startWithPermission({ reminderTime: '19:30' });
  focusStore.getState().startFocus(25);
  await flushPromises();
  expect(services.notifier.scheduled).toHaveLength(2);

  focusStore.getState().endFocus();
  await flushPromises();

  expect(services.notifier.scheduled).toMatchObject([{ time: '19:30' }]);
});
