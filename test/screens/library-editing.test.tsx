import { screen } from '@testing-library/react-native';

import { listFolders } from '@/db/library/folders';
import { listSetChoices } from '@/db/library/set-choices';

import { renderLibrary } from '../actions/library-actions';
import {
  doublePressControl,
  enterText,
  fireButtonEvent,
  pressControl,
} from '../actions/user-actions';
import { buildCards, seedTwoFolders } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

function renderTwoFolders() {
  return renderApp({
    path: '/library',
    seed: (transaction) => seedTwoFolders(transaction, { biologyCards: buildCards(3) }),
  });
}

async function chooseFolderAction(label) {
  await pressControl('Options for Biology');
  await pressControl(label);
}

async function chooseSetAction(label) {
  await fireButtonEvent(/^Cell structure/, 'longPress');
  await pressControl(label);
}

async function chooseAddAction(label) {
  await pressControl('Add to library');
  await pressControl(label);
}

/** Each form is submitted with a double tap, which must save once. */
async function submitName(fieldLabel, name, submitLabel) {
  await enterText(fieldLabel, name);
  await doublePressControl(submitLabel);
}

async function addFolder(name = ' Physics ') {
  await chooseAddAction('New folder');
  await submitName('Folder name', name, 'Create');
}

async function renameFolder() {
  await chooseFolderAction('Rename');
  await submitName('Folder name', 'Botany', 'Save');
}

async function moveFolderDown() {
  await chooseFolderAction('Reorder folders');
  await pressControl('Move down');
}

async function deleteFolder() {
  await chooseFolderAction('Delete folder');
  await doublePressControl('Delete folder');
}

async function addSet() {
  await chooseFolderAction('New set');
  await submitName('Set name', 'Enzymes', 'Create');
}

async function renameSet(name = 'Cells') {
  await chooseSetAction('Rename');
  await submitName('Set name', name, 'Save');
}

async function moveSet() {
  await chooseSetAction('Move to folder');
  await pressControl('French', 'radio');
}

async function moveSetToNewFolder() {
  await chooseSetAction('Move to folder');
  await pressControl('New folder');
  await submitName('Folder name', 'Archive', 'Create');
}

async function deleteSet() {
  await chooseSetAction('Delete set');
  await doublePressControl('Delete set');
}

function listSetPaths(database) {
  return listSetChoices(database)
    .map(({ folderName, name }) => `${folderName}/${name}`)
    .sort();
}

const FOLDER_ACTIONS = [
  ['creates a folder', addFolder, ['Biology', 'French', 'Physics']],
  ['renames a folder', renameFolder, ['Botany', 'French']],
  ['reorders folders', moveFolderDown, ['French', 'Biology']],
  ['deletes a folder', deleteFolder, ['French']],
];

const SET_ACTIONS = [
  ['creates a set', addSet, ['Biology/Cell structure', 'Biology/Enzymes', 'French/Verbs']],
  ['renames a set', renameSet, ['Biology/Cells', 'French/Verbs']],
  ['moves a set', moveSet, ['French/Cell structure', 'French/Verbs']],
  ['moves a set to a new folder', moveSetToNewFolder, ['Archive/Cell structure', 'French/Verbs']],
  ['deletes a set', deleteSet, ['French/Verbs']],
];

test.each(FOLDER_ACTIONS)('%s', async (_, runAction, expectedNames) => {
  const { database } = await renderTwoFolders();

  await runAction();

  expect(listFolders(database).map(({ name }) => name)).toEqual(expectedNames);
});

test.each(SET_ACTIONS)('%s', async (_, runAction, expectedPaths) => {
  const { database } = await renderTwoFolders();

  await runAction();

  expect(listSetPaths(database)).toEqual(expectedPaths);
});

test.each([...FOLDER_ACTIONS, ...SET_ACTIONS])(
  'reports a full disk when the user %s',
  async (_, runAction) => {
    const { services } = await renderTwoFolders();
    services.databaseFile.failWrites();

    await runAction();

    expect(screen.getByText(/^Couldn’t save/, { includeHiddenElements: true })).toBeOnTheScreen();
  },
);

test('reorders the sets of a folder', async () => {
  const { database } = await renderLibrary();

  await chooseSetAction('Reorder sets');
  await pressControl('Move down');

  expect(listSetChoices(database).map(({ name }) => name)).toEqual(['Genetics', 'Cell structure']);
});

test('keeps the typed name when the disk is full', async () => {
  const { services } = await renderTwoFolders();
  services.databaseFile.failWrites();

  await addFolder('Physics');

  expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Physics');
});

test('accepts a folder name of 60 characters', async () => {
  await renderTwoFolders();

  await addFolder('a'.repeat(60));

  expect(screen.getByRole('heading', { name: 'a'.repeat(60) })).toBeOnTheScreen();
});

test.each([
  ['a blank folder name', () => addFolder('  '), 'Enter a name.'],
  [
    'a folder name of 61 characters',
    () => addFolder('a'.repeat(61)),
    'That’s 1 character over the limit of 60.',
  ],
  [
    'a set name of 81 characters',
    () => renameSet('a'.repeat(81)),
    'That’s 1 character over the limit of 80.',
  ],
])('refuses %s', async (_, runAction, expectedError) => {
  await renderTwoFolders();

  await runAction();

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('names the contents of a folder before deleting it', async () => {
  await renderTwoFolders();

  await chooseFolderAction('Delete folder');

  expect(screen.getByText(/^Its set and 3 cards move to Recently deleted/)).toBeOnTheScreen();
});

test('keeps a set when its deletion is cancelled', async () => {
  await renderTwoFolders();

  await chooseSetAction('Delete set');
  await pressControl('Cancel');

  expect(screen.getByText('Cell structure')).toBeOnTheScreen();
});

test('asks for the folder of a new set when there are several', async () => {
  const { database } = await renderTwoFolders();

  await chooseAddAction('New set');
  await pressControl('French', 'radio');
  await submitName('Set name', 'Nouns', 'Create');

  expect(listSetPaths(database)).toContain('French/Nouns');
});

test('creates the default folder for the first set', async () => {
  const { database } = await renderApp({ path: '/library' });

  await chooseAddAction('New set');
  await submitName('Set name', 'Nouns', 'Create');

  expect(listSetPaths(database)).toEqual(['My notes/Nouns']);
});

test('opens a new set in its empty state', async () => {
  await renderTwoFolders();

  await addSet();

  expect(screen.getByRole('heading', { name: 'No cards yet' })).toBeOnTheScreen();
});
