import { findSet } from '@/db/library/sets';
import { findContinuation } from '@/db/study/continuation';
import { readChunkBatch } from '@/db/study/study-batches';
import {
  findSelectionResumePoint,
  readFirstSelectionBatch,
  readResumedSelectionBatch,
} from '@/db/study/study-selections';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { getCurrentCard, listMissedCards } from '@/lib/study/study-session';

import { createStudyStore } from './study-store';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';

const TODAY_KEY = '2040-01-10';
const STARRED_SELECTION = { kind: 'starred', scopeId: 'set-1' };

/** Marks `markCount` cards of `selection` as missed, in a set of 12 starred cards. */
async function startSelection({
  selection = STARRED_SELECTION,
  markCount = 2,
  ...setOptions
} = {}) {
  const cards = buildCards(12, { isStarred: true });
  const runtime = await startTestRuntime({
    seed: (transaction) => seedSet(transaction, { cards, flockSize: 5, ...setOptions }),
  });
  const batch = readFirstSelectionBatch(runtime.database, selection);
  const { getState } = createStudyStore(runtime, batch);
  for (let index = 0; index < markCount; index += 1) {
    getState().revealCard();
    getState().markCard(false);
  }
  return { runtime, session: getState().session };
}

function resumeSelection(runtime) {
  const resumePoint = findSelectionResumePoint(runtime.database, TODAY_KEY);
  return createStudyStore(
    runtime,
    readResumedSelectionBatch(runtime.database, resumePoint),
  ).getState();
}

test.each(['set-1', 'folder-1'])('continues a selection of %s', async (scopeId) => {
  const { runtime } = await startSelection({ selection: { kind: 'starred', scopeId } });

  expect(findContinuation(runtime.database, TODAY_KEY)).toMatchObject({
    mode: 'selection',
    selectionKind: 'starred',
    cardIndex: 2,
  });
});

test('reopens the same card after a restart', async () => {
  const { runtime } = await startSelection();

  const { session } = resumeSelection(await restartRuntime(runtime));

  expect(getCurrentCard(session).front).toBe('Question 3');
});

test('keeps the passed cards of a shuffled batch', async () => {
  const { runtime, session } = await startSelection({ shouldShuffle: true });
  const listShownIds = ({ queue, cardIndex }) => queue.slice(0, cardIndex + 1).map(({ id }) => id);

  expect(listShownIds(resumeSelection(runtime).session)).toEqual(listShownIds(session));
});

test('keeps the misses for the summary', async () => {
  const { runtime } = await startSelection();

  expect(listMissedCards(resumeSelection(runtime).session)).toHaveLength(2);
});

test('does not repeat a finished batch', async () => {
  const { runtime } = await startSelection({ markCount: 5 });

  expect(resumeSelection(runtime).batch).toMatchObject({
    resumeCardId: 'set-1-card-6',
    remainingCardIds: ['set-1-card-11', 'set-1-card-12'],
  });
});

test('opens the next card when the current one was deleted', async () => {
  const { runtime } = await startSelection();

  runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-3']));

  expect(getCurrentCard(resumeSelection(runtime).session).front).toBe('Question 4');
});

test('removes the resume point of a finished selection', async () => {
  const { runtime } = await startSelection({ markCount: 12, flockSize: 20 });

  expect(findSelectionResumePoint(runtime.database, TODAY_KEY)).toBeUndefined();
});

test('continues a chunk that was studied after the selection', async () => {
  const { runtime } = await startSelection();
  const batch = readChunkBatch(runtime.database, findSet(runtime.database, 'set-1'));

  createStudyStore(runtime, batch).getState().revealCard();

  expect(findContinuation(runtime.database, TODAY_KEY).mode).toBe('study');
});

test.each([
  [TODAY_KEY, 'selection'],
  ['2040-01-11', 'examPlan'],
])('on %s continues the exam plan of January 10 as %s', async (dayKey, expectedMode) => {
  const selection = { kind: 'examPlan', scopeId: 'set-1', dayKey: TODAY_KEY };
  const { runtime } = await startSelection({ selection, examDate: '2040-01-12' });

  expect(findContinuation(runtime.database, dayKey).mode).toBe(expectedMode);
});
