import { createFolder, listFolders, renameFolder, reorderFolder } from './folders';
import { createTestTransaction } from '../../../test/support/test-transaction';

async function seedFolders() {
  const transaction = await createTestTransaction();
  for (const name of ['Physics', 'Biology', 'French']) createFolder(transaction, name);
  return transaction;
}

function listFolderNames({ database }) {
  return listFolders(database).map(({ name }) => name);
}

test('lists folders in creation order', async () => {
  expect(listFolderNames(await seedFolders())).toEqual(['Physics', 'Biology', 'French']);
});

test('renames one folder', async () => {
  const transaction = await seedFolders();

  renameFolder(transaction, 'id-2', 'Botany');

  expect(listFolderNames(transaction)).toEqual(['Physics', 'Botany', 'French']);
});

test('moves a folder to the top', async () => {
  const transaction = await seedFolders();

  reorderFolder(transaction, 'id-3', 'top');

  expect(listFolderNames(transaction)).toEqual(['French', 'Physics', 'Biology']);
});
