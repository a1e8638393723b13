import { findCard } from '@/db/cards/cards';
import { findSet } from '@/db/library/sets';
import { getDayCounts } from '@/db/stats/day-activities';

import { saveStudyProgress } from './study-progress';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import { createTestTransaction } from '../../../test/support/test-transaction';

const CARD_ID = 'set-1-card-1';
const TOTALS = { id: 'session-1', startedAt: 0, cardsSeen: 1, answerCount: 0, correct: 0 };

async function studyCard(cardOverrides = {}) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards: buildCards(1, cardOverrides), resumeCardIndex: 40 });
  saveStudyProgress(transaction, { setId: 'set-1', newCardIds: [CARD_ID], totals: TOTALS });
  return transaction.database;
}

test('marks an unstudied card as studied now', async () => {
  expect(findCard(await studyCard(), CARD_ID)).toMatchObject({
    stage: 'studied',
    studiedAt: TEST_START_TIME,
  });
});

test('keeps the time at which a card was first studied', async () => {
  expect(findCard(await studyCard({ stage: 'studied', studiedAt: 5 }), CARD_ID).studiedAt).toBe(5);
});

test('keeps a scheduled card scheduled', async () => {
  expect(findCard(await studyCard({ srs: {} }), CARD_ID).stage).toBe('scheduled');
});

test('records when the set was last studied', async () => {
  expect(findSet(await studyCard(), 'set-1').lastStudiedAt).toBe(TEST_START_TIME);
});

test('keeps resumeCardIndex when it is omitted', async () => {
  expect(findSet(await studyCard(), 'set-1').resumeCardIndex).toBe(40);
});

test('adds the card to the count of the day', async () => {
  expect(getDayCounts(await studyCard(), '2027-03-01').cardsStudied).toBe(1);
});
