import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { countAllCards, countSetCards } from '@/db/cards/cards';
import { listSetChoices } from '@/db/library/set-choices';
import { findSet } from '@/db/library/sets';

import { pasteNotes, readSavedCards } from '../actions/import-actions';
import {
  doublePressControl,
  enterText,
  pressControl,
  runAndSettle,
  selectRowOption,
} from '../actions/user-actions';
import { seedSet, seedTwoFolders } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

const NOTES = 'Spanish birds\n\nnido – nest\nala – wing';

async function renderWithNotes(options = {}) {
  const runtime = await renderApp({ path: '/import', ...options });
  await pasteNotes(NOTES);
  return runtime;
}

test('creates "My notes" on a fresh install', async () => {
  const { database } = await renderWithNotes();

  await pressControl('Save 2 cards');

  expect(listSetChoices(database)).toMatchObject([
    { name: 'Spanish birds', folderName: 'My notes' },
  ]);
});

test('opens the saved set', async () => {
  await renderWithNotes();

  await pressControl('Save 2 cards');

  expect(screen.getByRole('heading', { name: 'Spanish birds' })).toBeOnTheScreen();
});

test('returns to the set that opened it', async () => {
  await renderApp({ path: '/sets/set-1', seed: seedSet });
  await runAndSettle(() => router.navigate('/import?setId=set-1'));
  await pasteNotes(NOTES);

  await pressControl('Save 2 cards');

  expect(screen).toHavePathname('/sets/set-1');
  expect(router.canGoBack()).toBe(false);
});

test('saves under a typed set name', async () => {
  const { database } = await renderWithNotes();
  await pressControl(/^Set name/);
  await enterText('Set name', 'Aves');
  await pressControl('Done');

  await pressControl('Save 2 cards');

  expect(listSetChoices(database)).toMatchObject([{ name: 'Aves' }]);
});

test('saves into a new folder', async () => {
  const { database } = await renderWithNotes();
  await pressControl(/^Folder/);
  await pressControl('New folder');
  await enterText('Folder name', 'French');
  await pressControl('Create');

  await pressControl('Save 2 cards');

  expect(listSetChoices(database)).toMatchObject([{ folderName: 'French' }]);
});

test('saves into the folder of the link', async () => {
  const { database } = await renderWithNotes({
    path: '/import?folderId=folder-2',
    seed: seedTwoFolders,
  });

  await pressControl('Save 2 cards');

  expect(listSetChoices(database).at(-1)).toMatchObject({
    name: 'Spanish birds',
    folderName: 'French',
  });
});

test('switches from an existing set to a new set in a chosen folder', async () => {
  const { database } = await renderWithNotes({ path: '/import?setId=set-1', seed: seedTwoFolders });
  await pressControl(/^Save to/);
  await pressControl('New set');
  await pressControl('French', 'radio');

  await pressControl('Save 2 cards');

  expect(listSetChoices(database).at(-1)).toMatchObject({
    name: 'Spanish birds',
    folderName: 'French',
  });
});

test('saves into a chosen existing set', async () => {
  const { database } = await renderWithNotes({ seed: seedTwoFolders });
  await pressControl(/^Save to/);
  await pressControl('Verbs, French', 'radio');

  await pressControl('Save 2 cards');

  expect(countSetCards(database, 'set-2')).toBe(2);
});

test('stores the format as the default of the set', async () => {
  const { database } = await renderWithNotes({ path: '/import?setId=set-1', seed: seedSet });
  await selectRowOption('Format', 'Q/A lines');

  await pressControl('Save 2 cards');

  expect(findSet(database, 'set-1').defaultFormat).toBe('qa');
});

test('saves an edit that the preview has not shown yet', async () => {
  const { database } = await renderWithNotes();

  await enterText('Notes', 'pico – beak');
  await pressControl('Save 2 cards');

  expect(readSavedCards(database)).toEqual([['pico', 'beak']]);
});

test('saves once on a double tap', async () => {
  const { database } = await renderWithNotes();

  await doublePressControl('Save 2 cards');

  expect(countAllCards(database)).toBe(2);
});

test('keeps the notes when the disk is full', async () => {
  const { services } = await renderWithNotes();
  services.databaseFile.failWrites();

  await pressControl('Save 2 cards');

  expect(screen.getByLabelText('Notes')).toHaveProp('value', NOTES);
});

test('creates one set when a failed save is retried', async () => {
  const { database, services } = await renderWithNotes();
  services.databaseFile.failWrites(/^insert into "cards"/);
  await pressControl('Save 2 cards');
  services.databaseFile.allowWrites();

  await pressControl('Save 2 cards');

  expect(listSetChoices(database)).toHaveLength(1);
});

test('explains a link to a deleted set', async () => {
  await renderApp({ path: '/import?setId=missing' });

  expect(screen.getByText('This page has flown')).toBeOnTheScreen();
});
