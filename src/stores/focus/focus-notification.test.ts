import { MINUTE_MS } from '@/lib/time/units';

import { flushPromises } from '../../../test/support/test-runtime';
import {
  buildTimerSettings,
  revokePro,
  startFocusRuntime,
} from '../../../test/support/timer-runtime';

test('schedules the chosen cue for the end time', async () => {
  const { services } = await startFocusRuntime({
    settings: buildTimerSettings({ cueId: 'wood_block' }),
  });

  expect(services.notifier.scheduled).toMatchObject([
    { date: new Date(2027, 2, 1, 9, 25), message: { route: '/focus', cueId: 'wood_block' } },
  ]);
});

test.each(['pauseFocus', 'endFocus'])('%s removes the notification', async (actionName) => {
  const { focusStore, services } = await startFocusRuntime();

  focusStore.getState()[actionName]();
  await flushPromises();

  expect(services.notifier.scheduled).toEqual([]);
});

test('schedules the notification again on resume', async () => {
  const { focusStore, services } = await startFocusRuntime();
  focusStore.getState().pauseFocus();
  services.clock.advance(10 * MINUTE_MS);

  focusStore.getState().resumeFocus();
  await flushPromises();

  expect(services.notifier.scheduled).toMatchObject([{ date: new Date(2027, 2, 1, 9, 35) }]);
});

test('moves the notification when the session is extended', async () => {
  const { focusStore, services } = await startFocusRuntime();

  focusStore.getState().extendFocus();
  await flushPromises();

  expect(services.notifier.scheduled).toMatchObject([{ date: new Date(2027, 2, 1, 9, 30) }]);
});

test('follows a cue chosen during the session', async () => {
  const { services, settingsStore } = await startFocusRuntime();

  settingsStore.getState().updateSettings(buildTimerSettings({ cueId: 'soft_bell' }));
  await flushPromises();

  expect(services.notifier.scheduled).toMatchObject([{ message: { cueId: 'soft_bell' } }]);
});

test('falls back to a free cue when Pro lapses', async () => {
  const runtime = await startFocusRuntime({
    isPro: true,
    settings: buildTimerSettings({ cueId: 'singing_bowl' }),
  });

  revokePro(runtime);
  await flushPromises();

  expect(runtime.services.notifier.scheduled).toMatchObject([{ message: { cueId: 'soft_bell' } }]);
});

test('keeps the notification when the session ends while locked', async () => {
  const { services } = await startFocusRuntime({
    settings: buildTimerSettings({ ambienceId: 'rain' }),
  });
  services.device.setForeground(false);
  services.audio.advancePlayback(25 * MINUTE_MS - 1000);
  await flushPromises();

  services.audio.advancePlayback(1000);
  await flushPromises();

  expect(services.notifier.scheduled).toMatchObject([{ date: new Date(2027, 2, 1, 9, 25) }]);
});

test('keeps the daily reminder when the session is cancelled', async () => {
  const { focusStore, services } = await startFocusRuntime({ settings: { reminderTime: '19:00' } });

  focusStore.getState().endFocus();
  await flushPromises();

  expect(services.notifier.scheduled).toMatchObject([{ time: '19:00' }]);
});
