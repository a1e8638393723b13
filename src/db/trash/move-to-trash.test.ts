import { countAllCards } from '@/db/cards/cards';
import { countDueCards } from '@/db/review/due-counts';
import { studySessions } from '@/db/schema/study';

import { moveCardsToTrash } from './move-to-trash';
import { listTrashEntries } from './trash-entries';
import { seedStudySession } from '../../../test/builders/activity-builders';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { moveFolderToTrash, moveSetToTrash } from '../../../test/support/stepped-writes';
import { createTestTransaction } from '../../../test/support/test-transaction';

let transaction;

beforeEach(async () => {
  transaction = await createTestTransaction();
  seedSet(transaction, { cards: buildCards(5, { srs: {} }) });
});

test('removes the cards of a folder from the card count', () => {
  moveFolderToTrash(transaction, 'folder-1');

  expect(countAllCards(transaction.database)).toBe(0);
});

test('removes deleted cards from review', () => {
  moveCardsToTrash(transaction, ['set-1-card-1', 'set-1-card-2']);

  expect(countDueCards(transaction.database, transaction.now)).toBe(3);
});

test('keeps the past sessions of a deleted set', () => {
  const counts = { cardsSeen: 5, answerCount: 5, correct: 4 };
  seedStudySession(transaction, {
    id: 'session-1',
    setId: 'set-1',
    kind: 'study',
    startedAt: 0,
    ...counts,
  });

  moveSetToTrash(transaction, 'set-1');

  expect(transaction.database.select().from(studySessions).all()).toMatchObject([counts]);
});

test('titles an entry without the marks of its card', () => {
  seedSet(transaction, { id: 'set-2', cards: [{ front: String.raw`円[えん] \(\pi\)`, back: '' }] });

  moveCardsToTrash(transaction, ['set-2-card-1']);

  expect(listTrashEntries(transaction.database)).toMatchObject([{ title: '円 pi' }]);
});

test('lists one entry per deletion, newest first', () => {
  moveCardsToTrash(transaction, ['set-1-card-4', 'set-1-card-2']);
  moveSetToTrash(transaction, 'set-1');
  moveFolderToTrash(transaction, 'folder-1');

  expect(listTrashEntries(transaction.database)).toMatchObject([
    { kind: 'folder', title: 'Biology', parentName: null, cardCount: 0 },
    { kind: 'set', title: 'Cell structure', parentName: 'Biology', cardCount: 3 },
    { kind: 'cards', title: 'Question 2', parentName: 'Cell structure', cardCount: 2 },
  ]);
});

test.each([
  ['folder', () => moveFolderToTrash(transaction, 'missing')],
  ['set', () => moveSetToTrash(transaction, 'missing')],
  ['card', () => moveCardsToTrash(transaction, ['missing'])],
])('adds no entry for a missing %s', (_, moveToTrash) => {
  moveToTrash();

  expect(listTrashEntries(transaction.database)).toEqual([]);
});
