import { findCard } from '@/db/cards/cards';
import { moveCards } from '@/db/library/card-order';
import { answerLogs, studySessions } from '@/db/schema/study';
import { getDayCounts } from '@/db/stats/day-activities';
import { getCurrentStreak } from '@/db/stats/stats';
import { setCardsSuspended } from '@/db/study/card-flags';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { summarizeGrades } from '@/lib/srs/grade-history';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/units';

import { createReviewSession } from './review-session';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import { exportFile, restoreContent } from '../../../test/support/backup-runtime';
import { findSrsState, gradeCards, resumeAfter } from '../../../test/support/review-support';
import { startTestRuntime } from '../../../test/support/test-runtime';

/** Starts a session on `set-1`, which has `dueCount` due cards, beside an empty `set-2`. */
async function startSession(dueCount, noteIds = []) {
  const runtime = await startTestRuntime({
    isPro: true,
    seed(transaction) {
      const cards = buildCards(dueCount, { srs: {} }).map((card, index) => ({
        ...card,
        noteId: noteIds[index],
      }));
      seedSet(transaction, { cards });
      seedSet(transaction, { id: 'set-2' });
    },
  });
  const session = createReviewSession(runtime, 'set-1');
  runtime.revisionStore.subscribe(session.getState().refreshCard);
  return { runtime, database: runtime.database, session };
}

function selectScheduler({ settingsStore }, schedulerId) {
  settingsStore.getState().updateSettings({ review: { ...DEFAULT_SETTINGS.review, schedulerId } });
}

describe('a session left open overnight', () => {
  /** Grades two cards on 1 March, and again on 2 March in 30 seconds. */
  async function gradeOnTwoDays() {
    const { runtime, database, session } = await startSession(2);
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
    const { runtime, session } = await startSession(1);
    resumeAfter(runtime, DAY_MS);

    gradeCards(session, ['good']);

    expect(summarizeGrades(session.getState().history).durationMs).toBe(300_000);
  });
});

describe('siblings', () => {
  test('are separated by another due card', async () => {
    const { session } = await startSession(3, ['note-1', 'note-1', null]);

    gradeCards(session, ['good']);

    expect(session.getState().card.id).toBe('set-1-card-3');
  });

  test('follow each other when no other card is due', async () => {
    const { session } = await startSession(2, ['note-1', 'note-1']);

    gradeCards(session, ['good']);

    expect(session.getState().card.id).toBe('set-1-card-2');
  });
});

describe('the scheduler setting', () => {
  test('makes FSRS schedule the next grade', async () => {
    const { runtime, database, session } = await startSession(1);
    selectScheduler(runtime, 'fsrs');

    gradeCards(session, ['good']);

    expect(findSrsState(database)).toMatchObject({ intervalDays: 2, stability: 2.3065 });
  });

  test.each([
    ['sm2', 'fsrs'],
    ['fsrs', 'sm2'],
  ])('changes no review state on a switch from %s to %s', async (firstId, secondId) => {
    const { runtime, database, session } = await startSession(1);
    selectScheduler(runtime, firstId);
    gradeCards(session, ['easy']);
    const previousState = findSrsState(database);

    selectScheduler(runtime, secondId);

    expect(findSrsState(database)).toEqual(previousState);
  });
});

describe('a restored backup', () => {
  async function restoreFsrsGrade() {
    const { runtime, session } = await startSession(1);
    selectScheduler(runtime, 'fsrs');
    gradeCards(session, ['good']);
    const { bytes } = await exportFile(runtime);
    const targetRuntime = await startTestRuntime();
    await restoreContent(targetRuntime, bytes);
    return targetRuntime.database;
  }

  test('keeps the FSRS memory state', async () => {
    expect(findSrsState(await restoreFsrsGrade()).stability).toBe(2.3065);
  });

  test('keeps the streak', async () => {
    expect(getCurrentStreak(await restoreFsrsGrade(), '2027-03-01')).toBe(1);
  });
});

describe('gradeCard', () => {
  test('logs the answer', async () => {
    const { runtime, database, session } = await startSession(1);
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
    const { database, session } = await startSession(1);

    gradeCards(session, [grade]);

    expect(findCard(database, 'set-1-card-1').masteryLevel).toBe(expectedLevel);
  });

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

  test('explains that the graded card has been deleted', async () => {
    const { runtime, session } = await startSession(2);
    gradeCards(session, ['good']);
    runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-1']));

    session.getState().undoGrade();

    expect(runtime.toastStore.getState().toast.message).toBe(
      'That card was deleted, so its grade can’t be undone.',
    );
  });

  test('reverts the FSRS memory state', async () => {
    const { runtime, database, session } = await startSession(1);
    selectScheduler(runtime, 'fsrs');
    gradeCards(session, ['good']);

    session.getState().undoGrade();

    expect(findSrsState(database)).toMatchObject({ stability: null, lastReviewedAt: null });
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

  test('replaces a card that is suspended', async () => {
    const { runtime, session } = await startSession(2);

    runtime.commit((transaction) => setCardsSuspended(transaction, ['set-1-card-1'], true));

    expect(session.getState().card.id).toBe('set-1-card-2');
  });

  test('replaces a card that another session has graded', async () => {
    const { runtime, session } = await startSession(2);

    gradeCards(createReviewSession(runtime), ['good']);

    expect(session.getState().card.id).toBe('set-1-card-2');
  });
});
