import { screen } from '@testing-library/react-native';

import { countAllCards } from '@/db/cards/cards';
import { countTrashEntries } from '@/db/trash/trash-entries';

import { doublePressControl, pressControl } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

let database;
let services;

beforeEach(async () => {
  const seed = (transaction) => seedSet(transaction, { cards: buildCards(3) });
  ({ database, services } = await renderApp({ path: '/library', seed }));
});

async function deleteFolder() {
  await pressControl('Options for Biology');
  await pressControl('Delete folder');
  await pressControl('Delete folder');
}

test('restores a deleted folder on Undo', async () => {
  await deleteFolder();

  await pressControl('Undo');

  expect(screen.getByText('Cell structure')).toBeOnTheScreen();
});

test('restores once on a double tap of Undo', async () => {
  await deleteFolder();

  await doublePressControl('Undo');

  expect(countAllCards(database)).toBe(3);
});

test('explains an Undo that would exceed the free limit', async () => {
  await deleteFolder();
  seedSet({ database, now: 0 }, { id: 'set-2', cards: buildCards(1998) });

  await pressControl('Undo');

  expect(screen.getByText(/over the free limit. It’s still in Recently deleted/)).toBeOnTheScreen();
});

test('adds no entry when the deletion fails midway', async () => {
  services.databaseFile.failWrites(/^delete from "folders"/);

  await deleteFolder();

  expect(countTrashEntries(database)).toBe(0);
});
