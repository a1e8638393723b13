import { srsStates } from '@/db/schema/library';

import { listFolderCardIds, listSetCardIds } from './card-filters';
import { getCommonFlags, setCardsSuspended } from './card-flags';
import {
  buildCards,
  KNOWN_CARD,
  MISSED_CARD,
  seedSet,
} from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

async function seedMixedSet() {
  const transaction = await createTestTransaction();
  const cards = [
    { id: 'new' },
    { id: 'missed', ...MISSED_CARD },
    { id: 'starred', ...KNOWN_CARD, isStarred: true, srs: {} },
    { id: 'suspended', ...MISSED_CARD, isStarred: true, isSuspended: true },
  ];
  seedSet(transaction, { cards: cards.flatMap((card) => buildCards(1, card)) });
  return transaction;
}

test.each([
  ['all', ['new', 'missed', 'starred', 'suspended']],
  ['active', ['new', 'missed', 'starred']],
  ['new', ['new']],
  ['learning', ['missed']],
  ['known', ['starred']],
  ['weak', ['missed']],
  ['starred', ['starred']],
  ['suspended', ['suspended']],
])('filters a set by "%s"', async (filter, expectedIds) => {
  const { database } = await seedMixedSet();

  expect(listSetCardIds(database, 'set-1', filter)).toEqual(expectedIds);
});

test('lists the weak cards of one folder', async () => {
  const transaction = await seedMixedSet();
  seedSet(transaction, { id: 'set-2', cards: buildCards(1, MISSED_CARD) });
  seedSet(transaction, { id: 'set-3', folderId: 'folder-2', cards: buildCards(1, MISSED_CARD) });

  const cardIds = listFolderCardIds(transaction.database, 'folder-1', 'weak');

  expect(cardIds).toEqual(['missed', 'set-2-card-1']);
});

test('suspends the review state with its card', async () => {
  const transaction = await seedMixedSet();

  setCardsSuspended(transaction, ['starred'], true);

  expect(transaction.database.select().from(srsStates).get().isSuspended).toBe(true);
});

test('reports only the flags that every card has', async () => {
  const { database } = await seedMixedSet();

  const flags = getCommonFlags(database, ['starred', 'suspended']);

  expect(flags).toEqual({ isStarred: true, isSuspended: false });
});
