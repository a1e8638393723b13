import { findCard } from '@/db/cards/cards';
import { findSet } from '@/db/library/sets';
import { answerLogs, studySessions } from '@/db/schema/study';
import { getDayCounts } from '@/db/stats/day-activities';
import { findResumeCard } from '@/db/study/resume-point';
import { readChunkBatch, readSelectionBatch } from '@/db/study/study-batches';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { getCurrentCard } from '@/lib/study/study-session';
import { DAY_MS } from '@/lib/time/units';

import { createStudyStore } from './study-store';
import { buildCards, KNOWN_CARD, seedSet } from '../../../test/builders/library-builders';
import { moveCards } from '../../../test/support/stepped-writes';
import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';

/** Starts the app with three chunks of five cards in `set-1`, and an empty `set-2`. */
function startApp(cards = buildCards(15)) {
  return startTestRuntime({
    seed(transaction) {
      seedSet(transaction, { cards, flockSize: 5 });
      seedSet(transaction, { id: 'set-2' });
    },
  });
}

/** Returns the `getState` of a session on `chunkIndex`, or on the resume chunk. */
function openChunk(runtime, chunkIndex?) {
  const { database } = runtime;
  const batch = readChunkBatch(database, findSet(database, 'set-1'), chunkIndex);
  return createStudyStore(runtime, batch).getState;
}

function markCards(getStudy, cardCount, isCorrect = true) {
  for (let index = 0; index < cardCount; index++) {
    getStudy().revealCard();
    getStudy().markCard(isCorrect);
  }
}

function finishChunks(runtime, chunkIndexes) {
  for (const chunkIndex of chunkIndexes) markCards(openChunk(runtime, chunkIndex), 5);
}

function getResumeFront(runtime) {
  return getCurrentCard(openChunk(runtime)().session).front;
}

describe('answers', () => {
  test('logs a mark with the time since its card appeared', async () => {
    const runtime = await startApp();
    const getStudy = openChunk(runtime);
    runtime.services.clock.advance(4000);

    markCards(getStudy, 1, false);

    expect(runtime.database.select().from(answerLogs).all()).toMatchObject([
      { cardId: 'set-1-card-1', mode: 'study', result: 'missed', durationMs: 4000 },
    ]);
  });

  test.each(['revealCard', 'showNextCard'])('%s makes a new card learning', async (actionName) => {
    const runtime = await startApp();

    openChunk(runtime)()[actionName]();

    expect(findCard(runtime.database, 'set-1-card-1').masteryLevel).toBe('learning');
  });

  test('does not advance from a session that a mark has replaced', async () => {
    const getStudy = openChunk(await startApp());
    getStudy().revealCard();
    const shownSession = getStudy().session;
    getStudy().markCard(true);

    getStudy().advanceSession(shownSession);

    expect(getStudy().session).toMatchObject({ cardIndex: 1, isRevealed: false });
  });

  test('counts a card once when it is shown again', async () => {
    const runtime = await startApp();
    const study = openChunk(runtime)();

    study.showNextCard();
    study.showPreviousCard();
    study.revealCard();

    expect(getDayCounts(runtime.database, '2027-03-01').cardsStudied).toBe(1);
  });

  test('counts a card again in a session left open overnight', async () => {
    const runtime = await startApp();
    const study = openChunk(runtime)();
    study.revealCard();
    runtime.services.clock.advance(DAY_MS);

    study.markCard(true);

    expect(getDayCounts(runtime.database, '2027-03-02').cardsStudied).toBe(1);
  });

  test('replaces the answer of a card that is marked again', async () => {
    const runtime = await startApp();
    const getStudy = openChunk(runtime);
    markCards(getStudy, 1, false);
    getStudy().showPreviousCard();

    markCards(getStudy, 1);

    expect(runtime.database.select().from(answerLogs).all()).toMatchObject([
      { result: 'recalled' },
    ]);
  });

  test('adds the marks of a repeat round to the same session', async () => {
    const runtime = await startApp(buildCards(1));
    const getStudy = openChunk(runtime);
    markCards(getStudy, 1, false);

    getStudy().repeatMissedCards();
    markCards(getStudy, 1);

    expect(runtime.database.select().from(studySessions).all()).toMatchObject([
      { kind: 'study', cardsSeen: 1, answerCount: 2, correct: 1 },
    ]);
  });

  test('ignores a repeated mark', async () => {
    const getStudy = openChunk(await startApp());
    markCards(getStudy, 1);

    getStudy().markCard(true);

    expect(getStudy().session.cardIndex).toBe(1);
  });

  test.each(['showNextCard', 'markCard'])(
    '%s stays on the card when the disk is full',
    async (actionName) => {
      const runtime = await startApp();
      const getStudy = openChunk(runtime);
      getStudy().revealCard();
      runtime.services.databaseFile.failWrites();

      getStudy()[actionName](true);

      expect(getStudy().session).toMatchObject({ cardIndex: 0, isRevealed: true });
    },
  );

  test('counts the card when a reveal is retried after a full disk', async () => {
    const runtime = await startApp();
    const study = openChunk(runtime)();
    runtime.services.databaseFile.failWrites();
    study.revealCard();
    runtime.services.databaseFile.allowWrites();

    study.revealCard();

    expect(getDayCounts(runtime.database, '2027-03-01').cardsStudied).toBe(1);
  });
});

describe('resume point', () => {
  const EARLY_CARD_IDS = ['set-1-card-1', 'set-1-card-2'];

  test('reopens the same card after a restart', async () => {
    const runtime = await startApp();
    markCards(openChunk(runtime, 1), 2);

    expect(getResumeFront(await restartRuntime(runtime, DAY_MS))).toBe('Question 8');
  });

  test.each([
    ['deleted', (transaction) => moveCardsToTrash(transaction, EARLY_CARD_IDS)],
    ['moved', (transaction) => moveCards(transaction, EARLY_CARD_IDS, 'set-2')],
  ])('skips no new card after studied cards are %s', async (_, removeCards) => {
    const runtime = await startApp();
    finishChunks(runtime, [0]);

    runtime.commit(removeCards);

    expect(getResumeFront(runtime)).toBe('Question 6');
  });

  test('falls back to the first new card when its card is deleted', async () => {
    const runtime = await startApp();
    finishChunks(runtime, [0]);

    runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-6']));

    expect(getResumeFront(runtime)).toBe('Question 7');
  });

  test('returns to a skipped chunk', async () => {
    const runtime = await startApp();

    finishChunks(runtime, [0, 2]);

    expect(getResumeFront(runtime)).toBe('Question 6');
  });

  test('leaves no chunk after the order 1, 3, 2', async () => {
    const runtime = await startApp();

    finishChunks(runtime, [0, 2, 1]);

    expect(findResumeCard(runtime.database, findSet(runtime.database, 'set-1'))).toBeUndefined();
  });

  test.each([2, 5])('stays after %i marks in an earlier chunk', async (markCount) => {
    const runtime = await startApp();
    finishChunks(runtime, [0, 1]);

    markCards(openChunk(runtime, 0), markCount);

    expect(getResumeFront(runtime)).toBe('Question 11');
  });

  test('stays during a session over selected cards', async () => {
    const runtime = await startApp();
    finishChunks(runtime, [0]);
    const { database } = runtime;
    const batch = readSelectionBatch(database, EARLY_CARD_IDS, findSet(database, 'set-1'));

    markCards(createStudyStore(runtime, batch).getState, 1);

    expect(getResumeFront(runtime)).toBe('Question 6');
  });

  test('advances to the next chunk on a second pass', async () => {
    const runtime = await startApp(buildCards(15, KNOWN_CARD));

    finishChunks(runtime, [0]);

    expect(getResumeFront(runtime)).toBe('Question 6');
  });

  test('skips a chunk of suspended cards', async () => {
    const runtime = await startApp([...buildCards(5, { isSuspended: true }), ...buildCards(1)]);

    expect(openChunk(runtime)().batch.chunkIndex).toBe(1);
  });
});

test('shows the next card unrevealed after the revealed one is deleted', async () => {
  const runtime = await startApp();
  const getStudy = openChunk(runtime);
  getStudy().revealCard();
  runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-1']));

  getStudy().refreshCards();

  const { session } = getStudy();
  expect([getCurrentCard(session).front, session.isRevealed]).toEqual(['Question 2', false]);
});

test('splits a selection into batches of the chunk size', async () => {
  const { database } = await startApp();
  const cardIds = [7, 6, 5, 4, 3, 2].map((cardNumber) => `set-1-card-${cardNumber}`);

  const batch = readSelectionBatch(database, cardIds, findSet(database, 'set-1'));

  expect(batch.remainingCardIds).toEqual(['set-1-card-2']);
});
