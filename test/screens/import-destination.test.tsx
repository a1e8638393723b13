import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { countAllCards, countSetCards } from '@/db/cards/cards';
import { listSetChoices } from '@/db/library/set-choices';

import {
  pasteNotes,
  renderImport,
  renderWithNotes,
  TWO_CARD_NOTES,
} from '../actions/import-actions';
import {
  doublePressControl,
  enterText,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../actions/user-actions';
import { seedSet, seedTwoFolders } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

test('opens the saved set under a typed name', async () => {
  await renderWithNotes();
  await pressButtons([/^Save to/, 'Rename']);
  await enterText('Set name', 'Aves');

  await pressButtons(['Done', 'Save 2 cards']);

  expect(screen.getByRole('heading', { name: 'Aves' })).toBeOnTheScreen();
});

test('returns to the set that opened it', async () => {
  await renderApp({ path: '/sets/set-1', seed: seedSet });
  await runAndSettle(() => router.navigate('/import?setId=set-1'));
  await pasteNotes(TWO_CARD_NOTES);

  await pressControl('Save 2 cards');

  expect(router.canGoBack()).toBe(false);
});

test('saves into the folder of the link', async () => {
  const { database } = await renderWithNotes(TWO_CARD_NOTES, {
    path: '/import?folderId=folder-2',
    seed: seedTwoFolders,
  });

  await pressControl('Save 2 cards');

  expect(listSetChoices(database).at(-1)).toMatchObject({
    name: 'Notes, Mar 1',
    folderName: 'French',
  });
});

test('switches from an existing set to a new folder', async () => {
  const { database } = await renderWithNotes(TWO_CARD_NOTES, {
    path: '/import?setId=set-1',
    seed: seedSet,
  });
  await pressControl(/^Save to/);
  await pressControl('New set', 'radio');
  await pressButtons(['Folder', 'New folder']);
  await enterText('Folder name', 'Spanish');

  await pressButtons(['Create', 'Save 2 cards']);

  expect(listSetChoices(database).at(-1)).toMatchObject({ folderName: 'Spanish' });
});

test('saves into a chosen existing set', async () => {
  const { database } = await renderWithNotes(TWO_CARD_NOTES, { seed: seedTwoFolders });
  await pressControl(/^Save to/);
  await pressControl('Verbs, French', 'radio');

  await pressControl('Save 2 cards');

  expect(countSetCards(database, 'set-2')).toBe(2);
});

test('saves once on a double tap', async () => {
  const { database } = await renderWithNotes();

  await doublePressControl('Save 2 cards');

  expect(countAllCards(database)).toBe(2);
});

test('explains a link to a deleted set', async () => {
  await renderImport({ path: '/import?setId=missing' });

  expect(screen.getByText('This page has flown')).toBeOnTheScreen();
});
