import { folders } from '@/db/schema/library';
import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS, HOUR_MS } from '@/lib/time/units';

import { listLocalBackups } from './local-backups';
import { readBackupFile } from './restore-backup';
import { seedEveryTable } from '../../../test/builders/backup-builders';
import { GREEN_TEA_RECIPE } from '../../../test/builders/brew-builders';
import {
  flushPromises,
  restartRuntime,
  startTestRuntime,
} from '../../../test/support/test-runtime';

function startSeededRuntime() {
  return startTestRuntime({ seed: seedEveryTable });
}

/** Enters and leaves the background without firing any JavaScript timer. */
async function cycleBackground({ services }) {
  services.device.setForeground(false);
  await flushPromises();
  services.device.setForeground(true);
}

async function cycleBackgroundDaily(runtime, dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    await cycleBackground(runtime);
    runtime.services.clock.advance(DAY_MS);
  }
}

function listBackups({ services }) {
  return listLocalBackups(services.backupStorage, 'automatic');
}

async function listBackupDays(runtime) {
  return (await listBackups(runtime)).map(({ createdAt }) => getDayKey(createdAt));
}

function deleteLibrary({ commit }) {
  commit(({ database }) => database.delete(folders).run());
}

test('saves a valid backup when the app enters the background', async () => {
  const runtime = await startSeededRuntime();

  await cycleBackground(runtime);

  const [{ file }] = await listBackups(runtime);
  expect((await readBackupFile(file)).cards).toHaveLength(3);
});

test('saves no second backup on the same day, even after a restart', async () => {
  const runtime = await startSeededRuntime();
  await cycleBackground(runtime);

  await cycleBackground(await restartRuntime(runtime, 14 * HOUR_MS));

  expect(await listBackupDays(runtime)).toEqual(['2027-03-01']);
});

test('writes once when the app enters the background during a backup', async () => {
  const runtime = await startSeededRuntime();

  await Promise.all([cycleBackground(runtime), cycleBackground(runtime)]);

  expect(runtime.services.backupStorage.writeFile).toHaveBeenCalledTimes(1);
});

test('saves nothing while a timer runs', async () => {
  const runtime = await startSeededRuntime();
  runtime.focusStore.getState().startFocus(25);

  await cycleBackground(runtime);

  expect(await listBackups(runtime)).toEqual([]);
});

test('saves a backup while a timer is paused', async () => {
  const runtime = await startSeededRuntime();
  runtime.focusStore.getState().startFocus(25);
  runtime.focusStore.getState().pauseFocus();

  await cycleBackground(runtime);

  expect(await listBackups(runtime)).toHaveLength(1);
});

test('saves nothing during a tea infusion', async () => {
  const runtime = await startSeededRuntime();
  runtime.teaTimerStore.getState().startTimer(GREEN_TEA_RECIPE);

  await cycleBackground(runtime);

  expect(await listBackups(runtime)).toEqual([]);
});

test('saves a backup while a tea timer is in overtime', async () => {
  const runtime = await startSeededRuntime();
  runtime.teaTimerStore.getState().startTimer(GREEN_TEA_RECIPE);

  await cycleBackground(await restartRuntime(runtime, HOUR_MS));

  expect(await listBackups(runtime)).toHaveLength(1);
});

test('saves nothing when only settings exist', async () => {
  const runtime = await startTestRuntime({ settings: { themeId: 'coast' } });

  await cycleBackground(runtime);

  expect(await listBackups(runtime)).toEqual([]);
});

test('saves the history of a user without cards', async () => {
  const runtime = await startSeededRuntime();
  deleteLibrary(runtime);

  await cycleBackground(runtime);

  expect(await listBackups(runtime)).toHaveLength(1);
});

test('keeps the newest seven', async () => {
  const runtime = await startSeededRuntime();

  await cycleBackgroundDaily(runtime, 9);

  expect(await listBackupDays(runtime)).toEqual([
    '2027-03-09',
    '2027-03-08',
    '2027-03-07',
    '2027-03-06',
    '2027-03-05',
    '2027-03-04',
    '2027-03-03',
  ]);
});

test('never evicts a backup with cards for one without', async () => {
  const runtime = await startSeededRuntime();
  await cycleBackgroundDaily(runtime, 7);
  deleteLibrary(runtime);

  await cycleBackgroundDaily(runtime, 10);

  const cardCounts = (await listBackups(runtime)).map(({ cardCount }) => cardCount);
  expect(cardCounts).toEqual([0, 0, 0, 0, 0, 0, 0, 3, 3, 3, 3, 3, 3, 3]);
});

test('evicts nothing when the write fails', async () => {
  const runtime = await startSeededRuntime();
  await cycleBackgroundDaily(runtime, 7);
  runtime.services.backupStorage.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await cycleBackground(runtime);

  expect(await listBackups(runtime)).toHaveLength(7);
});

test('retries a failed write on the same day', async () => {
  const runtime = await startSeededRuntime();
  runtime.services.backupStorage.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await cycleBackground(runtime);

  await cycleBackground(runtime);

  expect(await listBackups(runtime)).toHaveLength(1);
});

test('does not list the remainder of an interrupted write', async () => {
  const runtime = await startSeededRuntime();

  await runtime.services.backupStorage.writeFile('automatic', 'incomplete.tmp', '{"app":');

  expect(await listBackups(runtime)).toEqual([]);
});

test('treats a backup as the newest after the clock is set backwards', async () => {
  const runtime = await startSeededRuntime();
  await cycleBackgroundDaily(runtime, 7);
  runtime.services.clock.setTime(new Date(2026, 0, 15, 9).getTime());

  await cycleBackground(runtime);

  expect((await listBackupDays(runtime))[0]).toBe('2026-01-15');
});
