import { countAllCards } from '@/db/cards/cards';
import { readDraft } from '@/db/import/draft-entries';
import { createFolder, listFolders } from '@/db/library/folders';
import { moveFolderToTrashInSteps } from '@/db/trash/move-to-trash';
import { purgeTrashEntriesInSteps } from '@/db/trash/purge-trash';
import { restoreFromTrashInSteps } from '@/db/trash/restore-from-trash';
import { listTrashEntries } from '@/db/trash/trash-entries';

import { commitInSteps } from './commit-in-steps';
import { buildCards, KNOWN_CARD, seedSet } from '../../test/builders/library-builders';
import { cycleBackground } from '../../test/support/backup-runtime';
import { dumpTables } from '../../test/support/backup-support';
import { flushPromises, restartRuntime, startTestRuntime } from '../../test/support/test-runtime';

/** Up to this fraction, a write only prepares its batches. */
const FIRST_BATCH_START = 0.05;

let runtime;

beforeEach(async () => {
  const cards = buildCards(1000, { ...KNOWN_CARD, srs: {} });
  runtime = await startTestRuntime({ seed: (transaction) => seedSet(transaction, { cards }) });
});

const getEntryId = () => listTrashEntries(runtime.database)[0].id;
const deleteFolder = (transaction) => moveFolderToTrashInSteps(transaction, 'folder-1');
const restoreFolder = (transaction) => restoreFromTrashInSteps(transaction, getEntryId());
const purgeFolder = (transaction) => purgeTrashEntriesInSteps(transaction, [getEntryId()]);

/** Commits `write`, each batch of which takes `stepMs`. */
async function commitWrite(write, { stepMs = 50, onEnd } = {}) {
  commitInSteps(runtime, {
    jobTitle: 'Working',
    *write(transaction) {
      for (const fraction of write(transaction)) {
        if (fraction > FIRST_BATCH_START) runtime.services.clock.advance(stepMs);
        yield fraction;
      }
    },
    onEnd,
  });
  await flushPromises();
}

/** Stops `write` after its first batch, and returns a function that resumes it. */
async function pauseWrite(write, options) {
  let resumeWrite;
  const pause = new Promise((resolve) => (resumeWrite = resolve));
  runtime.services.scheduler.yieldToInterface.mockReturnValueOnce(pause);
  await commitWrite(write, options);
  return () => {
    resumeWrite();
    return flushPromises();
  };
}

function recordPercentages() {
  const percentages = [];
  runtime.jobStore.subscribe(({ job }) => job && percentages.push(job.percent));
  return percentages;
}

test('ends a short write before it returns', () => {
  const onEnd = jest.fn();

  void commitWrite(deleteFolder, { stepMs: 1, onEnd });

  expect(onEnd).toHaveBeenCalledWith(expect.objectContaining({ isCommitted: true }));
});

test('shows no progress for a short write', async () => {
  const percentages = recordPercentages();

  await commitWrite(deleteFolder, { stepMs: 1 });

  expect(percentages).toEqual([]);
});

test('shows the progress of each step of a long write', async () => {
  const percentages = recordPercentages();

  await commitWrite(deleteFolder);

  expect(percentages).toEqual([0, 25, 50, 75]);
});

test('refreshes the queries once', async () => {
  await commitWrite(deleteFolder);

  expect(runtime.revisionStore.getState().revision).toBe(1);
});

test('restores every row of a folder of several batches', async () => {
  const { folders, sets, cards, srsStates } = dumpTables(runtime.database);
  await commitWrite(deleteFolder);

  await commitWrite(restoreFolder);

  expect(dumpTables(runtime.database)).toMatchObject({ folders, sets, cards, srsStates });
});

test('changes nothing when a deletion is killed', async () => {
  const originalTables = dumpTables(runtime.database);
  await pauseWrite(deleteFolder);

  const { database } = await restartRuntime(runtime);

  expect(dumpTables(database)).toEqual(originalTables);
});

test.each([
  ['restore', restoreFolder],
  ['purge', purgeFolder],
])('changes nothing when a %s is killed', async (_, write) => {
  await commitWrite(deleteFolder);
  const originalTables = dumpTables(runtime.database);
  await pauseWrite(write);

  const { database } = await restartRuntime(runtime);

  expect(dumpTables(database)).toEqual(originalTables);
});

describe('when a later step fails', () => {
  beforeEach(async () => {
    const resumeWrite = await pauseWrite(deleteFolder);
    runtime.services.databaseFile.failWrites();
    await resumeWrite();
  });

  test('rolls back the earlier steps', () => {
    expect(countAllCards(runtime.database)).toBe(1000);
  });

  test('shows an error toast', () => {
    expect(runtime.toastStore.getState().toast.tone).toBe('error');
  });
});

describe('when another commit starts between two steps', () => {
  const addFolder = () => runtime.commit((transaction) => createFolder(transaction, 'History'));

  test('keeps both across a kill', async () => {
    await pauseWrite(deleteFolder);

    addFolder();

    const { database } = await restartRuntime(runtime);
    expect(listFolders(database)).toMatchObject([{ name: 'History' }]);
  });

  test('still reports the result of the write', async () => {
    const onEnd = jest.fn();
    const resumeWrite = await pauseWrite(deleteFolder, { onEnd });

    addFolder();
    await resumeWrite();

    expect(onEnd.mock.calls).toMatchObject([[{ isCommitted: true }]]);
  });
});

describe('between two steps', () => {
  test('a new minute refreshes no query', async () => {
    await pauseWrite(deleteFolder);
    const listener = jest.fn();
    runtime.revisionStore.subscribe(listener);

    runtime.lifecycle.emitTimeChange();

    expect(listener).not.toHaveBeenCalled();
  });

  test('a cue of the pacer leaves the write paused', async () => {
    const { startPacer, handleTick } = runtime.pacerStore.getState();
    startPacer({ pagesPerCue: 1, minutesPerCue: 1, startPage: 1, goal: null });
    await pauseWrite(deleteFolder);
    runtime.services.clock.advance(60_000);

    handleTick();

    expect(runtime.getOpenCommit()).toMatchObject({ completedFraction: 0.25 });
  });

  test('a stored import draft survives a kill', async () => {
    const { updateDraft, persistDraft } = runtime.importDraftStore.getState();
    updateDraft((draft) => ({ ...draft, imageFileNames: ['owl.png'] }));
    await pauseWrite(deleteFolder);

    persistDraft();

    const { database } = await restartRuntime(runtime);
    expect(readDraft(database).imageFileNames).toEqual(['owl.png']);
  });
});

test('finishes the write when the app enters the background', async () => {
  await pauseWrite(deleteFolder);

  await cycleBackground(runtime);

  const { database } = await restartRuntime(runtime);
  expect(listTrashEntries(database)).toMatchObject([{ cardCount: 1000 }]);
});

test('completes a write that starts during another job', async () => {
  void runtime.jobStore.getState().runJob({ title: 'Exporting' }, () => new Promise(() => {}));

  await commitWrite(deleteFolder);

  expect(countAllCards(runtime.database)).toBe(0);
});
