import { moveCards } from '@/db/library/card-order';
import { studySessions } from '@/db/schema/study';
import { getDayCounts } from '@/db/stats/day-activities';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { createReviewSession } from './review-session';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import { findSrsState, gradeCards, resumeAfter } from '../../../test/support/review-support';
import { startTestRuntime } from '../../../test/support/test-runtime';

/** Starts a session on `set-1`, which has `dueCount` due cards, beside an empty `set-2`. */
async function startSession(dueCount) {
  const runtime = await startTestRuntime({
    isPro: true,
    seed(transaction) {
      seedSet(transaction, { cards: buildCards(dueCount, { srs: {} }) });
      seedSet(transaction, { id: 'set-2' });
    },
  });
  const session = createReviewSession(runtime, 'set-1');
  runtime.revisionStore.subscribe(session.getState().refreshCard);
  return { runtime, database: runtime.database, session };
}

describe('gradeCard', () => {
  test('records the totals of the session', async () => {
    const { database, session } = await startSession(3);

    gradeCards(session, ['again', 'hard', 'good']);

    expect(database.select().from(studySessions).all()).toMatchObject([
      { kind: 'srs', setId: 'set-1', cardsSeen: 3, answerCount: 3, correct: 2 },
    ]);
  });

  test('counts a card that rejoins the session once', async () => {
    const { runtime, database, session } = await startSession(1);
    gradeCards(session, ['again']);
    resumeAfter(runtime, 10 * MINUTE_MS);

    gradeCards(session, ['good']);

    expect(session.getState().history).toHaveLength(2);
    expect(getDayCounts(database, '2027-03-01').cardsStudied).toBe(1);
  });

  test('ignores a grade before the reveal', async () => {
    const { database, session } = await startSession(1);

    session.getState().gradeCard('good');

    expect(findSrsState(database).lastGrade).toBeNull();
  });

  test('rolls the schedule back when the last write fails', async () => {
    const { runtime, database, session } = await startSession(1);
    runtime.services.databaseFile.failWrites(/^insert into "study_sessions"/);

    gradeCards(session, ['good']);

    expect(findSrsState(database).lastGrade).toBeNull();
  });
});

describe('undoGrade', () => {
  test('restores the state of each graded card in turn', async () => {
    const { database, session } = await startSession(2);
    gradeCards(session, ['again', 'good']);

    session.getState().undoGrade();
    session.getState().undoGrade();

    expect(findSrsState(database)).toMatchObject({
      state: 'new',
      ease: 2.5,
      intervalDays: 0,
      lapses: 0,
      lastGrade: null,
      dueAt: TEST_START_TIME,
    });
  });

  test('reverts the count of the day on which the grade was given', async () => {
    const { runtime, database, session } = await startSession(2);
    gradeCards(session, ['easy', 'easy']);
    resumeAfter(runtime, DAY_MS);

    session.getState().undoGrade();

    expect(getDayCounts(database, '2027-03-01').cardsStudied).toBe(1);
  });

  test('reverts the totals of the session', async () => {
    const { database, session } = await startSession(2);
    gradeCards(session, ['again', 'good']);

    session.getState().undoGrade();

    expect(database.select().from(studySessions).all()).toMatchObject([
      { cardsSeen: 1, answerCount: 1, correct: 0 },
    ]);
  });

  test('deletes the session with its only grade', async () => {
    const { database, session } = await startSession(1);
    gradeCards(session, ['good']);

    session.getState().undoGrade();

    expect(database.select().from(studySessions).all()).toEqual([]);
  });

  test('keeps the grade undoable when the disk is full', async () => {
    const { runtime, session } = await startSession(1);
    gradeCards(session, ['good']);
    runtime.services.databaseFile.failWrites();

    session.getState().undoGrade();

    expect(session.getState().history).toHaveLength(1);
  });

  test('keeps the current card when the graded card has been deleted', async () => {
    const { runtime, session } = await startSession(2);
    gradeCards(session, ['good']);
    runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-1']));

    session.getState().undoGrade();

    expect(session.getState()).toMatchObject({ history: [], card: { id: 'set-1-card-2' } });
  });

  test('leaves a moved card in its new set', async () => {
    const { runtime, database, session } = await startSession(2);
    gradeCards(session, ['good']);
    runtime.commit((transaction) => moveCards(transaction, ['set-1-card-1'], 'set-2'));

    session.getState().undoGrade();

    expect(findSrsState(database)).toMatchObject({ setId: 'set-2', state: 'new' });
  });
});

describe('refreshCard', () => {
  test('keeps the card when a card with an earlier dueAt joins the set', async () => {
    const { runtime, session } = await startSession(1);

    runtime.commit((transaction) => {
      seedSet(transaction, { id: 'set-3', cards: buildCards(1, { srs: { dueAt: 0 } }) });
      moveCards(transaction, ['set-3-card-1'], 'set-1');
    });

    expect(session.getState().card.id).toBe('set-1-card-1');
  });

  test('keeps the card when the clock is set backwards', async () => {
    const { runtime, session } = await startSession(1);

    resumeAfter(runtime, -DAY_MS);

    expect(session.getState().card.id).toBe('set-1-card-1');
  });

  test('replaces a revealed card that moves out of the set with an unrevealed one', async () => {
    const { runtime, session } = await startSession(2);
    session.getState().revealCard();

    runtime.commit((transaction) => moveCards(transaction, ['set-1-card-1'], 'set-2'));

    expect(session.getState()).toMatchObject({ isRevealed: false, card: { id: 'set-1-card-2' } });
  });

  test('replaces a card that another session has graded', async () => {
    const { runtime, session } = await startSession(2);

    gradeCards(createReviewSession(runtime), ['good']);

    expect(session.getState().card.id).toBe('set-1-card-2');
  });
});
