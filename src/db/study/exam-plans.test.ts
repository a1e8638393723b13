import { practiceExams } from '@/db/schema/practice-exams';
import { getNextExamTask } from '@/lib/study/exam-plan';
import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS } from '@/lib/time/units';

import { findExamPlan, findUrgentExamPlan, listExamPlanCardIds } from './exam-plans';
import { recordAnswer } from './record-answer';
import {
  buildCards,
  KNOWN_CARD,
  LEARNING_CARD,
  MISSED_CARD,
  seedSet,
} from '../../../test/builders/library-builders';
import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import { createTestTransaction } from '../../../test/support/test-transaction';

/** By default a set has 40 new cards and an exam in 6 days, which gives 10 cards on 4 days. */
async function seedExamSets(...setOptions) {
  const transaction = await createTestTransaction();
  const exam = { examDate: '2027-03-07', examPlanStartDate: '2027-03-01' };
  for (const options of setOptions) {
    seedSet(transaction, { ...exam, cards: buildCards(40), ...options });
  }
  return transaction;
}

function readPlan({ database, now }) {
  return findExamPlan(database, 'set-1', getDayKey(now));
}

/** Answers up to `limit` cards of the day's work, and returns their number. */
function answerCards(transaction, result, limit = Infinity) {
  const { database, now } = transaction;
  const cardIds = listExamPlanCardIds(database, 'set-1', getDayKey(now)).slice(0, limit);
  const answer = { mode: 'study', result, durationMs: 0 };
  for (const id of cardIds)
    recordAnswer(transaction, { kind: 'study', setId: 'set-1' }, id, answer);
  return cardIds.length;
}

function addDays(transaction, dayCount) {
  return { ...transaction, now: transaction.now + dayCount * DAY_MS };
}

test('finishes the new cards in two thirds of the days', async () => {
  const transaction = await seedExamSets({});

  const dailyCounts = [0, 1, 2, 3, 4, 5].map((dayIndex) =>
    answerCards(addDays(transaction, dayIndex), 'recalled'),
  );

  expect(dailyCounts).toEqual([10, 10, 10, 10, 0, 0]);
});

test('counts down within a partly studied chunk', async () => {
  const transaction = await seedExamSets({});

  answerCards(transaction, 'recalled', 3);

  expect(readPlan(transaction).newCount).toBe(7);
});

test('is done after the work of a day that starts in a partly studied chunk', async () => {
  const transaction = await seedExamSets({});
  answerCards(transaction, 'recalled', 3);

  answerCards(addDays(transaction, 1), 'recalled');

  expect(getNextExamTask(readPlan(addDays(transaction, 1)))).toBeNull();
});

test('is not done after every card of the day is missed', async () => {
  const transaction = await seedExamSets({});

  answerCards(transaction, 'missed');

  expect(readPlan(transaction)).toMatchObject({ newCount: 0, revisionCount: 10 });
});

test.each([
  [0, 0],
  [1, 1],
])('%i days after a weak card is recalled, revises %i', async (dayCount, expectedCount) => {
  const cards = buildCards(1, { ...MISSED_CARD, missBitmask: 0b11, studiedAt: 0 });
  const transaction = await seedExamSets({ cards });

  answerCards(transaction, 'recalled');

  expect(readPlan(addDays(transaction, dayCount)).revisionCount).toBe(expectedCount);
});

test('revises every card that is not known once none is new', async () => {
  const cards = [...buildCards(2, LEARNING_CARD), ...buildCards(3, KNOWN_CARD)];

  expect(readPlan(await seedExamSets({ cards })).revisionCount).toBe(2);
});

test('does not count cards of a later day after the clock is set backwards', async () => {
  const laterCards = buildCards(20, { ...KNOWN_CARD, studiedAt: TEST_START_TIME + DAY_MS });

  const transaction = await seedExamSets({ cards: [...laterCards, ...buildCards(20)] });

  expect(readPlan(transaction).newCount).toBe(5);
});

describe('the eve of the exam', () => {
  const KNOWN_SET = { examDate: '2027-03-02', cards: buildCards(3, KNOWN_CARD) };

  test('ends with a practice exam', async () => {
    expect(getNextExamTask(readPlan(await seedExamSets(KNOWN_SET)))).toBe('practiceExam');
  });

  test('is done after a practice exam', async () => {
    const transaction = await seedExamSets(KNOWN_SET);
    const score = {
      questionCount: 3,
      correctCount: 3,
      durationSec: 9,
      finishedAt: transaction.now,
    };

    transaction.database
      .insert(practiceExams)
      .values({ id: 'exam-1', scopeId: 'set-1', ...score })
      .run();

    expect(getNextExamTask(readPlan(transaction))).toBeNull();
  });
});

test('names the set that has work before a nearer exam that has none', async () => {
  const { database } = await seedExamSets(
    { examDate: '2027-03-04', cards: buildCards(3, KNOWN_CARD) },
    { id: 'set-2', name: 'Genetics' },
  );

  expect(findUrgentExamPlan(database, '2027-03-01').setName).toBe('Genetics');
});

test.each([
  ['a past exam', { examDate: '2027-02-28' }],
  ['no exam', { examDate: null }],
  ['no cards', { cards: [] }],
  ['only suspended cards', { cards: buildCards(2, { isSuspended: true }) }],
])('has no plan for a set with %s', async (_, options) => {
  expect(readPlan(await seedExamSets(options))).toBeUndefined();
});
