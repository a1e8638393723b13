import { findCard } from '@/db/cards/cards';
import { answerLogs, studySessions } from '@/db/schema/study';
import { getDayCounts } from '@/db/stats/day-activities';
import { MINUTE_MS } from '@/lib/time/units';

import { recordAnswer, recordCardStudied, revertAnswer } from './record-answer';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

const CARD_ID = 'set-1-card-1';
const SCOPE = { kind: 'study', setId: 'set-1' };

let transaction;
let database;

beforeEach(async () => {
  transaction = await createTestTransaction();
  database = transaction.database;
  seedSet(transaction, { cards: buildCards(1) });
});

function answerCard(overrides = {}) {
  const answer = { mode: 'study', result: 'recalled', durationMs: 900, ...overrides };
  return recordAnswer(transaction, SCOPE, CARD_ID, answer);
}

test('makes a revealed card learning', () => {
  recordCardStudied(transaction, SCOPE, CARD_ID);

  expect(findCard(database, CARD_ID).masteryLevel).toBe('learning');
});

test('logs one row per answer', () => {
  answerCard({ result: 'missed' });
  answerCard({ mode: 'adaptive' });

  expect(database.select().from(answerLogs).all()).toMatchObject([
    { cardId: CARD_ID, mode: 'study', result: 'missed', durationMs: 900 },
    { cardId: CARD_ID, mode: 'adaptive', result: 'recalled' },
  ]);
});

test('counts a card once across modes', () => {
  answerCard();
  answerCard({ mode: 'memorization' });

  expect(getDayCounts(database, '2027-03-01').cardsStudied).toBe(1);
});

test('counts a card again after the session times out', () => {
  answerCard();
  transaction.now += 31 * MINUTE_MS;
  answerCard();

  expect(getDayCounts(database, '2027-03-01').cardsStudied).toBe(2);
});

test('counts a card again when its session crosses midnight', () => {
  transaction.now = new Date(2027, 2, 1, 23, 59).getTime();
  answerCard();
  transaction.now += 2 * MINUTE_MS;
  answerCard();

  expect(getDayCounts(database, '2027-03-02').cardsStudied).toBe(1);
});

test('restores the previous mastery on revert', () => {
  answerCard();

  revertAnswer(transaction, answerCard({ result: 'missed' }));

  expect(findCard(database, CARD_ID)).toMatchObject({ masteryLevel: 'known', isWeak: false });
});

test('restores the counts of the day on revert', () => {
  revertAnswer(transaction, answerCard());

  expect(getDayCounts(database, '2027-03-01')).toMatchObject({
    cardsStudied: 0,
    knownCountChange: 0,
  });
});

test.each([
  ['log row', answerLogs],
  ['session', studySessions],
])('leaves no %s after reverting the only answer', (_, table) => {
  revertAnswer(transaction, answerCard());

  expect(database.select().from(table).all()).toEqual([]);
});
