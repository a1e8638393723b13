import { DAY_MS } from '@/lib/time/units';

import { listExamPlans } from './exam-plans';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import { createTestTransaction } from '../../../test/support/test-transaction';

const TODAY_KEY = '2027-03-01';

async function seedExamSets(...setOptions) {
  const transaction = await createTestTransaction();
  for (const options of setOptions) {
    seedSet(transaction, { examDate: '2027-03-03', cards: buildCards(40), ...options });
  }
  return transaction.database;
}

function buildHalfStudiedCards(studiedAt) {
  return [...buildCards(20, { stage: 'studied', studiedAt }), ...buildCards(20)];
}

test('counts cards first studied today toward the target', async () => {
  const database = await seedExamSets({ cards: buildHalfStudiedCards(TEST_START_TIME) });

  expect(listExamPlans(database, TODAY_KEY)).toEqual([
    { daysUntilExam: 2, unstudiedCount: 20, remainingChunkCount: 0 },
  ]);
});

test('does not count cards first studied yesterday', async () => {
  const database = await seedExamSets({ cards: buildHalfStudiedCards(TEST_START_TIME - DAY_MS) });

  expect(listExamPlans(database, TODAY_KEY)).toMatchObject([{ remainingChunkCount: 1 }]);
});

test('does not count cards of a later day after the clock is set backwards', async () => {
  const database = await seedExamSets({ cards: buildHalfStudiedCards(TEST_START_TIME + DAY_MS) });

  expect(listExamPlans(database, TODAY_KEY)).toMatchObject([{ remainingChunkCount: 1 }]);
});

test('returns only the plan of setId', async () => {
  const database = await seedExamSets({}, { id: 'set-2', cards: buildCards(7) });

  expect(listExamPlans(database, TODAY_KEY, 'set-2')).toMatchObject([{ unstudiedCount: 7 }]);
});

test.each([
  ['a past exam', { examDate: '2027-02-28' }],
  ['no exam', { examDate: null }],
  ['no cards', { cards: [] }],
])('omits a set with %s', async (_, options) => {
  const database = await seedExamSets(options);

  expect(listExamPlans(database, TODAY_KEY)).toEqual([]);
});
