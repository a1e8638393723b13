import { createFolder } from './folders';
import { listSetChoices } from './set-choices';
import { createSet, findSet, moveSet, reorderSet, updateSet } from './sets';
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

describe('order', () => {
  /** Seeds the sets "first" and "second" in `folder-1`, and "other" in `folder-2`. */
  async function seedReorderedSets() {
    const transaction = await createTestTransaction();
    seedSet(transaction, { id: 'second' });
    seedSet(transaction, { id: 'first' });
    seedSet(transaction, { id: 'other', folderId: 'folder-2', createdAt: 0 });
    reorderSet(transaction, 'first', 'up');
    return transaction;
  }

  function listSetIds({ database }) {
    return listSetChoices(database).map(({ id }) => id);
  }

  test('reorders a set within its folder', async () => {
    expect(listSetIds(await seedReorderedSets())).toEqual(['first', 'second', 'other']);
  });

  test('appends a new set', async () => {
    const transaction = await seedReorderedSets();

    createSet(transaction, 'folder-1', 'Enzymes');

    expect(listSetIds(transaction)).toEqual(['first', 'second', 'id-1', 'other']);
  });

  test('appends a moved set', async () => {
    const transaction = await seedReorderedSets();

    moveSet(transaction, 'first', 'folder-2');

    expect(listSetIds(transaction)).toEqual(['second', 'other', 'first']);
  });
});
