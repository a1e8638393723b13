import { studySessions } from '@/db/schema/study';
import { getDayCounts } from '@/db/stats/day-activities';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { DAY_MS } from '@/lib/time/units';

import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import {
  findSrsState,
  gradeCards,
  resumeAfter,
  selectScheduler,
  startReviewSession,
} from '../../../test/support/review-support';
import { moveCards } from '../../../test/support/stepped-writes';

test('restores the state of each graded card in turn', async () => {
  const { database, session } = await startReviewSession(2);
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
  const { runtime, database, session } = await startReviewSession(2);
  gradeCards(session, ['easy', 'easy']);
  resumeAfter(runtime, DAY_MS);

  session.getState().undoGrade();

  expect(getDayCounts(database, '2027-03-01').cardsStudied).toBe(1);
});

test('reverts the totals of the session', async () => {
  const { database, session } = await startReviewSession(2);
  gradeCards(session, ['again', 'good']);

  session.getState().undoGrade();

  expect(database.select().from(studySessions).all()).toMatchObject([
    { cardsSeen: 1, answerCount: 1, correct: 0 },
  ]);
});

test('deletes the session with its only grade', async () => {
  const { database, session } = await startReviewSession(1);
  gradeCards(session, ['good']);

  session.getState().undoGrade();

  expect(database.select().from(studySessions).all()).toEqual([]);
});

test('keeps the grade undoable when the disk is full', async () => {
  const { runtime, session } = await startReviewSession(1);
  gradeCards(session, ['good']);
  runtime.services.databaseFile.failWrites();

  session.getState().undoGrade();

  expect(session.getState().history).toHaveLength(1);
});

test('keeps the current card when the graded card has been deleted', async () => {
  const { runtime, session } = await startReviewSession(2);
  gradeCards(session, ['good']);
  runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-1']));

  session.getState().undoGrade();

  expect(session.getState()).toMatchObject({ history: [], card: { id: 'set-1-card-2' } });
});

test('explains that the graded card has been deleted', async () => {
  const { runtime, session } = await startReviewSession(2);
  gradeCards(session, ['good']);
  runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-1']));

  session.getState().undoGrade();

  expect(runtime.toastStore.getState().toast.message).toBe(
    'That card was deleted, so its grade can’t be undone.',
  );
});

test('reverts the FSRS memory state', async () => {
  const { runtime, database, session } = await startReviewSession(1);
  selectScheduler(runtime, 'fsrs');
  gradeCards(session, ['good']);

  session.getState().undoGrade();

  expect(findSrsState(database)).toMatchObject({ stability: null, lastReviewedAt: null });
});

test('leaves a moved card in its new set', async () => {
  const { runtime, database, session } = await startReviewSession(2);
  gradeCards(session, ['good']);
  runtime.commit((transaction) => moveCards(transaction, ['set-1-card-1'], 'set-2'));

  session.getState().undoGrade();

  expect(findSrsState(database)).toMatchObject({ setId: 'set-2', state: 'new' });
});
