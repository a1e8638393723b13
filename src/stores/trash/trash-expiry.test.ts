import { countSets } from '@/db/library/sets';
import { trashEntries } from '@/db/schema/trash';
import { countTrashEntries } from '@/db/trash/trash-entries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';

import { seedSet } from '../../../test/builders/library-builders';
import { moveSetToTrash } from '../../../test/support/stepped-writes';
import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';

let runtime;

beforeEach(async () => {
  runtime = await startTestRuntime({
    seed(transaction) {
      seedSet(transaction);
      moveSetToTrash(transaction, 'set-1');
    },
  });
});

function advanceClock(durationMs) {
  runtime.services.clock.advance(durationMs);
  runtime.lifecycle.emitTimeChange();
}

test('keeps an entry until 30 days have passed', () => {
  advanceClock(29 * DAY_MS);
  advanceClock(DAY_MS - 1);

  expect(countTrashEntries(runtime.database)).toBe(1);
});

test('keeps an entry throughout the first day on which it is found expired', async () => {
  advanceClock(31 * DAY_MS);

  const { database } = await restartRuntime(runtime, 10 * HOUR_MS);

  expect(countTrashEntries(database)).toBe(1);
});

test('deletes an entry on the second day on which it is found expired', () => {
  advanceClock(30 * DAY_MS);

  advanceClock(DAY_MS);

  expect(countTrashEntries(runtime.database)).toBe(0);
});

test('remembers the first day across a restart', async () => {
  advanceClock(30 * DAY_MS);

  const { database } = await restartRuntime(runtime, DAY_MS);

  expect(countTrashEntries(database)).toBe(0);
});

test('discounts a day on which the date was wrongly set ahead', () => {
  advanceClock(31 * DAY_MS);
  advanceClock(-31 * DAY_MS);

  advanceClock(40 * DAY_MS);

  expect(countTrashEntries(runtime.database)).toBe(1);
});

test('keeps an entry when the clock is set backwards', () => {
  advanceClock(-60 * DAY_MS);

  expect(countTrashEntries(runtime.database)).toBe(1);
});

test('postpones the deletion while a job runs', () => {
  advanceClock(30 * DAY_MS);
  void runtime.jobStore.getState().runJob({ title: 'Exporting' }, () => new Promise(() => {}));

  advanceClock(DAY_MS);

  expect(countTrashEntries(runtime.database)).toBe(1);
});

test('finishes a partial restore of an earlier release at start-up', async () => {
  runtime.database.update(trashEntries).set({ isRestoring: true }).run();

  const { database } = await restartRuntime(runtime);

  expect(countSets(database)).toBe(1);
});

test('commits nothing while no entry has expired', () => {
  const { revision } = runtime.revisionStore.getState();

  advanceClock(MINUTE_MS);

  expect(runtime.revisionStore.getState().revision).toBe(revision);
});

test('does not repeat a failed deletion each minute', () => {
  runtime.services.databaseFile.failWrites(/^delete from "trash_entries"/);

  advanceClock(30 * DAY_MS);
  advanceClock(DAY_MS);
  advanceClock(MINUTE_MS);

  expect(runtime.services.logError).toHaveBeenCalledTimes(1);
});
