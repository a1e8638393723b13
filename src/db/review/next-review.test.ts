import { findWaitReason } from './new-card-queue';
import { findNextReview } from './next-review';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

const TODAY_KEY = '2027-03-10';
const [PENDING_CARD] = buildCards(1, { stage: 'studied' });

function buildCardDueAt(dueTime) {
  return buildCards(1, { srs: { state: 'review', dueAt: Date.parse(dueTime) } })[0];
}

/** Seeds `cards` in `set-1`, and `otherCards` in a set that was studied more recently. */
async function seedSets(cards, otherCards = []) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards, lastStudiedAt: 1 });
  seedSet(transaction, { id: 'set-2', cards: otherCards, lastStudiedAt: 2 });
  return transaction.database;
}

test('finds no next review when no card has been studied', async () => {
  expect(findNextReview(await seedSets(buildCards(2)), TODAY_KEY)).toBeUndefined();
});

test('prefers a card due tomorrow to pending cards', async () => {
  const database = await seedSets([buildCardDueAt('2027-03-11T09:00'), PENDING_CARD]);

  expect(findNextReview(database, TODAY_KEY)).toEqual({
    kind: 'scheduled',
    dueAt: Date.parse('2027-03-11T09:00'),
  });
});

test('prefers pending cards to a card due after tomorrow', async () => {
  const database = await seedSets([buildCardDueAt('2027-03-12T00:00'), PENDING_CARD]);

  expect(findNextReview(database, TODAY_KEY)).toEqual({ kind: 'newCards' });
});

describe.each([
  ['19 ungraded', buildCards(19, { srs: {} }), 'newCards', 'dailyLimit'],
  ['20 ungraded', buildCards(20, { srs: {} }), 'waiting', 'ungradedCards'],
  ['20 pending', buildCards(20, PENDING_CARD), 'waiting', 'otherSets'],
])('with %s cards in another set', (_, otherCards, expectedKind, expectedReason) => {
  test(`the next review of a set is ${expectedKind}`, async () => {
    const database = await seedSets([PENDING_CARD], otherCards);

    expect(findNextReview(database, TODAY_KEY, 'set-1')).toEqual({ kind: expectedKind });
  });

  test(`the wait reason of a set is ${expectedReason}`, async () => {
    const database = await seedSets([PENDING_CARD], otherCards);

    expect(findWaitReason(database, 'set-1')).toBe(expectedReason);
  });
});
