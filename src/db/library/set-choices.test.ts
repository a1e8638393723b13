import { listSetChoices } from './set-choices';
import { seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

test('lists sets by folder, then by creation time', async () => {
  const transaction = await createTestTransaction();
  seedSet(transaction, { id: 'set-1', name: 'Genetics', createdAt: 3 });
  seedSet(transaction, {
    id: 'set-2',
    name: 'Verbs',
    folderId: 'folder-2',
    folderName: 'French',
    createdAt: 1,
  });
  seedSet(transaction, { id: 'set-3', name: 'Enzymes', createdAt: 2 });

  expect(listSetChoices(transaction.database)).toEqual([
    { id: 'set-3', name: 'Enzymes', folderName: 'Biology' },
    { id: 'set-1', name: 'Genetics', folderName: 'Biology' },
    { id: 'set-2', name: 'Verbs', folderName: 'French' },
  ]);
});
