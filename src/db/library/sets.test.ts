import { createFolder } from './folders';
import { createSet, findLastStudiedSet, findSet, updateSet } from './sets';
import { seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

test('creates a set with a chunk size of 20', async () => {
  const transaction = await createTestTransaction();

  const setId = createSet(transaction, createFolder(transaction, 'Biology'), 'Enzymes');

  expect(findSet(transaction.database, setId)).toMatchObject({ name: 'Enzymes', flockSize: 20 });
});

test('records the time of an update', async () => {
  const transaction = await createTestTransaction();
  seedSet(transaction);

  updateSet({ ...transaction, now: 5000 }, 'set-1', { name: 'Cells' });

  expect(findSet(transaction.database, 'set-1')).toMatchObject({ name: 'Cells', updatedAt: 5000 });
});

test('finds the most recently studied set', async () => {
  const transaction = await createTestTransaction();
  seedSet(transaction, { id: 'set-1', lastStudiedAt: 1000 });
  seedSet(transaction, { id: 'set-2', lastStudiedAt: 2000 });
  seedSet(transaction, { id: 'set-3' });

  expect(findLastStudiedSet(transaction.database).id).toBe('set-2');
});

test('finds no last studied set before any study', async () => {
  const transaction = await createTestTransaction();
  seedSet(transaction);

  expect(findLastStudiedSet(transaction.database)).toBeUndefined();
});
