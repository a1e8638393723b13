import { countAllCards } from '@/db/cards/cards';
import { moveFolderToTrash } from '@/db/trash/move-to-trash';
import { restoreFromTrash } from '@/db/trash/restore-from-trash';
import { listTrashEntries } from '@/db/trash/trash-entries';
import { DAY_MS } from '@/lib/time/units';

import { commitInBatches } from './commit-in-batches';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { addCards, startWithFiveCards } from '../../../test/support/backup-runtime';
import { dumpTables } from '../../../test/support/backup-support';
import { flushPromises, restartRuntime } from '../../../test/support/test-runtime';

let runtime;

beforeEach(async () => {
  runtime = await startWithFiveCards({ isPro: true });
});

function deleteFolder() {
  commitInBatches(runtime, {
    jobTitle: 'Deleting',
    writeBatch: (transaction, maxCardCount) =>
      moveFolderToTrash(transaction, 'folder-1', { entryId: 'entry-1', maxCardCount }),
  });
  return flushPromises();
}

function restoreFolder() {
  commitInBatches(runtime, {
    jobTitle: 'Restoring',
    writeBatch: (transaction, maxCardCount) =>
      restoreFromTrash(transaction, 'entry-1', maxCardCount),
  });
  return flushPromises();
}

async function killAfterFirstBatch(action) {
  runtime.services.scheduler.yieldToInterface.mockReturnValueOnce(new Promise(() => {}));
  await action();
  runtime = await restartRuntime(runtime);
}

async function listShownPercentages(action) {
  const percentages = [];
  runtime.jobStore.subscribe(({ job }) => job && percentages.push(job.percent));
  await action();
  return percentages;
}

test('shows no progress for a small folder', async () => {
  expect(await listShownPercentages(deleteFolder)).toEqual([]);
});

describe('a folder of 4,010 cards', () => {
  beforeEach(() => {
    addCards(runtime, 4000);
    runtime.commit((transaction) =>
      seedSet(transaction, { id: 'set-2', cards: buildCards(5, { srs: {} }) }),
    );
  });

  test('shows progress while it is deleted', async () => {
    expect(await listShownPercentages(deleteFolder)).toEqual([0, 6, 26, 46, 66, 86]);
  });

  test('becomes one entry', async () => {
    await deleteFolder();

    expect(listTrashEntries(runtime.database)).toMatchObject([{ cardCount: 4010 }]);
  });

  test('is the same after it is restored', async () => {
    const originalTables = dumpTables(runtime.database);
    await deleteFolder();

    await restoreFolder();

    expect(dumpTables(runtime.database)).toEqual(originalTables);
  });

  test('loses no card when its deletion is killed', async () => {
    await killAfterFirstBatch(deleteFolder);

    await restoreFolder();

    expect(countAllCards(runtime.database)).toBe(4010);
  });

  test('is restored whole at the next start when its restore is killed', async () => {
    await deleteFolder();

    await killAfterFirstBatch(restoreFolder);

    expect(countAllCards(runtime.database)).toBe(4010);
  });

  test('is purged whole once it has expired', async () => {
    await deleteFolder();
    runtime = await restartRuntime(runtime, 31 * DAY_MS);

    runtime = await restartRuntime(runtime, DAY_MS);

    expect(listTrashEntries(runtime.database)).toEqual([]);
  });
});
