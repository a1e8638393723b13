import { countAllCards, listCards } from '@/db/cards/cards';
import { buildCardRows } from '@/db/cards/insert-cards';
import { createFolder, listFolders } from '@/db/library/folders';
import { createSet } from '@/db/library/sets';
import { stagedCards } from '@/db/schema/staging';
import { countRows } from '@/db/sql/count-rows';

import { runImportJob } from './import-job';
import { runNotesImportJob } from './import-job-notes';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import {
  flushPromises,
  restartRuntime,
  startTestRuntime,
} from '../../../test/support/test-runtime';

function createNewSet(transaction) {
  return createSet(transaction, createFolder(transaction, 'My notes'), 'Cells');
}

/** Imports one file and `batchCount` batches of 100 cards into a new set. */
function importBatches(runtime, batchCount) {
  const context = { now: 0, generateId: runtime.services.generateId };
  return runImportJob(runtime, 'Saving', async (writer, reportProgress) => {
    const frontMedia = [await writer.writeMedia('../media/image1.PNG', Uint8Array.of(1))];
    const appendCards = writer.openSet(createNewSet);
    for (let index = 0; index < batchCount; index++) {
      await reportProgress(index / batchCount);
      appendCards(
        buildCards(100, { frontMedia }).flatMap((note) => buildCardRows(context, note, false)),
      );
    }
  });
}

function importNotes(runtime, overrides) {
  return runNotesImportJob(runtime, {
    title: 'Saving',
    notes: buildCards(2),
    hasReverse: false,
    resolveSetId: createNewSet,
    ...overrides,
  });
}

/** Runs `interrupt` at each yield that follows a staged batch. */
function interruptStaging({ services, database }, interrupt) {
  services.scheduler.yieldToInterface.mockImplementation(async () => {
    if (countRows(database, stagedCards) > 0) await interrupt();
  });
}

function countStoredItems({ database, services }) {
  return {
    folders: listFolders(database).length,
    cards: countAllCards(database),
    stagedCards: countRows(database, stagedCards),
    files: services.mediaStorage.storedFiles.size,
  };
}

test('creates no set for an import without cards', async () => {
  const runtime = await startTestRuntime();

  const result = await importNotes(runtime, { notes: [] });

  expect(result).toMatchObject({ status: 'saved', setIds: [] });
});

test('appends cards in order across batches', async () => {
  const runtime = await startTestRuntime({
    seed: (transaction) => seedSet(transaction, { cards: [{ front: 'Old', back: '' }] }),
  });

  await importNotes(runtime, { resolveSetId: () => 'set-1', notes: buildCards(201) });

  expect(listCards(runtime.database, 'set-1', 5, 200)).toMatchObject([
    { front: 'Question 200', position: 200 },
    { front: 'Question 201', position: 201 },
  ]);
});

test('adds reverse cards on request', async () => {
  const runtime = await startTestRuntime();

  const result = await importNotes(runtime, { hasReverse: true });

  expect(result).toMatchObject({ status: 'saved', cardCount: 4 });
});

test('moves every staged card into the library', async () => {
  const runtime = await startTestRuntime();

  await importBatches(runtime, 5);

  expect(countStoredItems(runtime)).toEqual({ folders: 1, cards: 500, stagedCards: 0, files: 1 });
});

test('stores a file under a generated name', async () => {
  const runtime = await startTestRuntime();

  const { setIds } = await importBatches(runtime, 5);

  const [card] = listCards(runtime.database, setIds[0], 1);
  expect(card.frontMedia).toEqual([expect.stringMatching(/^id-\d+\.png$/)]);
});

test.each([
  [2000, 'saved'],
  [2001, 'cardLimit'],
])('ends a free import of %i cards as "%s"', async (cardCount, expectedStatus) => {
  const runtime = await startTestRuntime();

  const result = await importNotes(runtime, { notes: buildCards(cardCount) });

  expect(result.status).toBe(expectedStatus);
});

test('leaves nothing over the free limit', async () => {
  const runtime = await startTestRuntime();

  await importBatches(runtime, 21);

  expect(countStoredItems(runtime)).toEqual({ folders: 0, cards: 0, stagedCards: 0, files: 0 });
});

test('leaves nothing after Cancel', async () => {
  const runtime = await startTestRuntime();
  interruptStaging(runtime, runtime.jobStore.getState().cancelJob);

  await importBatches(runtime, 5);

  expect(countStoredItems(runtime)).toEqual({ folders: 0, cards: 0, stagedCards: 0, files: 0 });
});

test('leaves nothing when a batch fails to be written', async () => {
  const runtime = await startTestRuntime();
  runtime.database.run(`create trigger full_disk before insert on staged_cards
    when new.position = 300 begin select raise(abort, 'database or disk is full'); end`);

  await importBatches(runtime, 5);

  expect(countStoredItems(runtime)).toEqual({ folders: 0, cards: 0, stagedCards: 0, files: 0 });
});

test('reports a file that fails to be written as a write failure', async () => {
  const runtime = await startTestRuntime();
  runtime.services.mediaStorage.writeFile.mockRejectedValue(new Error('ENOSPC'));

  const result = await importBatches(runtime, 5);

  expect(result).toEqual({ status: 'writeFailed' });
});

test('returns the error of a source that fails to be read', async () => {
  const runtime = await startTestRuntime();
  const error = new Error('EIO');

  const result = await runImportJob(runtime, 'Saving', () => Promise.reject(error));

  expect(result).toEqual({ status: 'readFailed', error });
});

test('leaves nothing after a kill and the next start', async () => {
  const killedRuntime = await startTestRuntime({ seed: seedSet });
  interruptStaging(killedRuntime, () => new Promise(() => {}));
  void importBatches(killedRuntime, 5);
  await flushPromises();
  interruptStaging(killedRuntime, () => {});

  const runtime = await restartRuntime(killedRuntime);

  expect(countStoredItems(runtime)).toEqual({ folders: 1, cards: 0, stagedCards: 0, files: 0 });
});

describe('between two batches of publishing', () => {
  const NOTHING_IMPORTED = { folders: 1, cards: 0, stagedCards: 0, files: 0 };
  let runtime;

  beforeEach(async () => {
    runtime = await startTestRuntime({ seed: seedSet });
  });

  function interruptPublishing(interrupt) {
    runtime.services.scheduler.yieldToInterface.mockImplementation(async () => {
      if (countAllCards(runtime.database) === 250) await interrupt();
    });
  }

  test('Cancel leaves nothing', async () => {
    interruptPublishing(runtime.jobStore.getState().cancelJob);

    await importBatches(runtime, 5);

    expect(countStoredItems(runtime)).toEqual(NOTHING_IMPORTED);
  });

  test('a failure leaves nothing', async () => {
    interruptPublishing(() => runtime.services.databaseFile.failWrites(/^insert into "cards"/));

    await importBatches(runtime, 5);

    expect(countStoredItems(runtime)).toEqual(NOTHING_IMPORTED);
  });

  test('a kill leaves nothing', async () => {
    interruptPublishing(() => new Promise(() => {}));
    void importBatches(runtime, 5);
    await flushPromises();

    expect(countStoredItems(await restartRuntime(runtime))).toEqual(NOTHING_IMPORTED);
  });

  test('Cancel keeps an import that another commit has finished', async () => {
    interruptPublishing(() => {
      runtime.commit(() => {});
      runtime.jobStore.getState().cancelJob();
    });

    await importBatches(runtime, 5);

    expect(countStoredItems(runtime)).toEqual({ folders: 2, cards: 500, stagedCards: 0, files: 1 });
  });
});

test('publishes no card of an import that was killed', async () => {
  const killedRuntime = await startTestRuntime();
  interruptStaging(killedRuntime, () => new Promise(() => {}));
  void importNotes(killedRuntime, { notes: buildCards(500) });
  await flushPromises();
  interruptStaging(killedRuntime, () => {});
  const runtime = await restartRuntime(killedRuntime);

  await importNotes(runtime, { notes: buildCards(2) });

  expect(countStoredItems(runtime)).toEqual({ folders: 1, cards: 2, stagedCards: 0, files: 0 });
});
