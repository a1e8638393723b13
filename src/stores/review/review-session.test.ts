import { findCard } from '@/db/cards/cards';
import { answerLogs, studySessions } from '@/db/schema/study';
import { getDayCounts } from '@/db/stats/day-activities';
import { getCurrentStreak } from '@/db/stats/stats';
import { setCardsSuspended } from '@/db/study/card-flags';
import { summarizeGrades } from '@/lib/srs/grade-history';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';

import { createReviewSession } from './review-session';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import {
  findSrsState,
  gradeCards,
  resumeAfter,
  startReviewSession,
} from '../../../test/support/review-support';
import { moveCards } from '../../../test/support/stepped-writes';

describe('a session left open overnight', () => {
  /** Grades two cards on 1 March, and again on 2 March in 30 seconds. */
  async function gradeOnTwoDays() {
    const { runtime, database, session } = await startReviewSession(2);
    gradeCards(session, ['good', 'good']);
    resumeAfter(runtime, DAY_MS + HOUR_MS);
    runtime.services.clock.advance(30_000);
    gradeCards(session, ['good', 'again']);
    return { database, session };
  }

  test('counts the same cards on the second day', async () => {
    const { database } = await gradeOnTwoDays();

    expect(getDayCounts(database, '2027-03-02').cardsStudied).toBe(2);
  });

  test('continues the streak', async () => {
    const { database } = await gradeOnTwoDays();

    expect(getCurrentStreak(database, '2027-03-02')).toBe(2);
  });

  test('summarizes only the second day', async () => {
    const { session } = await gradeOnTwoDays();

    expect(summarizeGrades(session.getState().history)).toMatchObject({
      cardCount: 2,
      recalledPercent: 50,
      durationMs: 30_000,
    });
  });

  test('counts five minutes for the card that stayed on screen', async () => {
    const { runtime, session } = await startReviewSession(1);
    resumeAfter(runtime, DAY_MS);

    gradeCards(session, ['good']);

    expect(summarizeGrades(session.getState().history).durationMs).toBe(300_000);
  });
});

describe('siblings', () => {
  test('are separated by another due card', async () => {
    const { session } = await startReviewSession(3, ['note-1', 'note-1', null]);

    gradeCards(session, ['good']);

    expect(session.getState().card.id).toBe('set-1-card-3');
  });

  test('follow each other when no other card is due', async () => {
    const { session } = await startReviewSession(2, ['note-1', 'note-1']);

    gradeCards(session, ['good']);

    expect(session.getState().card.id).toBe('set-1-card-2');
  });
});

describe('gradeCard', () => {
  test('logs the answer', async () => {
    const { runtime, database, session } = await startReviewSession(1);
    runtime.services.clock.advance(4000);

    gradeCards(session, ['hard']);

    expect(database.select().from(answerLogs).all()).toMatchObject([
      { mode: 'review', grade: 'hard', result: 'recalled', durationMs: 4000 },
    ]);
  });

  test.each([
    ['again', 'learning'],
    ['hard', 'known'],
  ])('makes a card graded %s %s', async (grade, expectedLevel) => {
    const { database, session } = await startReviewSession(1);

    gradeCards(session, [grade]);

    expect(findCard(database, 'set-1-card-1').masteryLevel).toBe(expectedLevel);
  });

  test('records the totals of the session', async () => {
    const { database, session } = await startReviewSession(3);

    gradeCards(session, ['again', 'hard', 'good']);

    expect(database.select().from(studySessions).all()).toMatchObject([
      { kind: 'srs', setId: 'set-1', cardsSeen: 3, answerCount: 3, correct: 2 },
    ]);
  });

  test('counts a card that rejoins the session once', async () => {
    const { runtime, database, session } = await startReviewSession(1);
    gradeCards(session, ['again']);
    resumeAfter(runtime, 10 * MINUTE_MS);

    gradeCards(session, ['good']);

    expect(session.getState().history).toHaveLength(2);
    expect(getDayCounts(database, '2027-03-01').cardsStudied).toBe(1);
  });

  test('ignores a grade before the reveal', async () => {
    const { database, session } = await startReviewSession(1);

    session.getState().gradeCard('good');

    expect(findSrsState(database).lastGrade).toBeNull();
  });

  test('rolls the schedule back when the last write fails', async () => {
    const { runtime, database, session } = await startReviewSession(1);
    runtime.services.databaseFile.failWrites(/^insert into "study_sessions"/);

    gradeCards(session, ['good']);

    expect(findSrsState(database).lastGrade).toBeNull();
  });
});

describe('refreshCard', () => {
  test('keeps the card when a card with an earlier dueAt joins the set', async () => {
    const { runtime, session } = await startReviewSession(1);

    runtime.commit((transaction) => {
      seedSet(transaction, { id: 'set-3', cards: buildCards(1, { srs: { dueAt: 0 } }) });
      moveCards(transaction, ['set-3-card-1'], 'set-1');
    });

    expect(session.getState().card.id).toBe('set-1-card-1');
  });

  test('keeps the card when the clock is set backwards', async () => {
    const { runtime, session } = await startReviewSession(1);

    resumeAfter(runtime, -DAY_MS);

    expect(session.getState().card.id).toBe('set-1-card-1');
  });

  test('replaces a revealed card that moves out of the set with an unrevealed one', async () => {
    const { runtime, session } = await startReviewSession(2);
    session.getState().revealCard();

    runtime.commit((transaction) => moveCards(transaction, ['set-1-card-1'], 'set-2'));

    expect(session.getState()).toMatchObject({ isRevealed: false, card: { id: 'set-1-card-2' } });
  });

  test('replaces a card that is suspended', async () => {
    const { runtime, session } = await startReviewSession(2);

    runtime.commit((transaction) => setCardsSuspended(transaction, ['set-1-card-1'], true));

    expect(session.getState().card.id).toBe('set-1-card-2');
  });

  test('replaces a card that another session has graded', async () => {
    const { runtime, session } = await startReviewSession(2);

    gradeCards(createReviewSession(runtime), ['good']);

    expect(session.getState().card.id).toBe('set-1-card-2');
  });
});
