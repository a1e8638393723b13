import { screen } from '@testing-library/react-native';

import { createFolder, listFolders } from '@/db/library/folders';
import { listSetChoices } from '@/db/library/set-choices';
import { MINUTE_MS } from '@/lib/time/units';

import {
  advanceTime,
  doublePressControl,
  enterText,
  fireButtonEvent,
  pressButtons,
  pressControl,
} from '../actions/user-actions';
import {
  buildCards,
  KNOWN_CARD,
  MISSED_CARD,
  seedSet,
  seedTwoFolders,
} from '../builders/library-builders';
import { TEST_START_TIME } from '../fakes/clock.fake';
import { renderApp } from '../support/render-app';

function seedLibrary(transaction) {
  seedSet(transaction, { cards: [...buildCards(2, { srs: {} }), ...buildCards(3)] });
  seedSet(transaction, {
    id: 'set-2',
    name: 'Genetics',
    cards: buildCards(1, { srs: { dueAt: TEST_START_TIME + MINUTE_MS } }),
  });
}

function renderLibrary(options = {}) {
  return renderApp({ path: '/library', seed: seedLibrary, ...options });
}

describe('an empty library', () => {
  beforeEach(() => renderApp({ path: '/library' }));

  test('shows the empty state', () => {
    expect(screen.getByText('No sets yet – paste notes to begin')).toBeOnTheScreen();
  });

  test.each([
    ['Import', '/import'],
    ['Try an example', '/import?example=true'],
  ])('links "%s" to %s', async (label, expectedHref) => {
    await pressControl(label);

    expect(screen).toHavePathnameWithParams(expectedHref);
  });
});

test('shows the due count of a set with Pro', async () => {
  await renderLibrary({ isPro: true });

  expect(screen.getByRole('button', { name: 'Cell structure, 5 cards, 2 due' })).toBeOnTheScreen();
});

test('shows the totals of a folder with Pro', async () => {
  await renderLibrary({ isPro: true });

  expect(screen.getByText('6 cards · 2 due')).toBeOnTheScreen();
});

test('updates the due counts as time passes', async () => {
  const { services } = await renderLibrary({ isPro: true });

  await advanceTime(services, MINUTE_MS);

  expect(screen.getByText('6 cards · 3 due')).toBeOnTheScreen();
});

test('hides the due counts without Pro', async () => {
  await renderLibrary();

  expect(screen.queryByText(/due/)).not.toBeOnTheScreen();
});

test.each([
  [{ cards: [...buildCards(1, KNOWN_CARD), ...buildCards(3)] }, '25%'],
  [{ examDate: '2027-03-06' }, '45 cards · Exam in 5 days'],
])('describes a set with %j as "%s"', async (options, expectedText) => {
  await renderLibrary({
    seed: (transaction) => seedSet(transaction, { cards: buildCards(45), ...options }),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Genetics, 1 card', '/sets/set-2'],
  ['Search', '/search'],
  ['Review calendar', '/review/calendar'],
  ['Recently deleted', '/trash'],
])('links "%s" to %s', async (label, expectedPathname) => {
  await renderLibrary({ isPro: true });

  await pressControl(label);

  expect(screen).toHavePathname(expectedPathname);
});

test('opens the Paywall for the calendar without Pro', async () => {
  await renderLibrary();

  await pressControl('Review calendar');

  expect(screen).toHavePathnameWithParams('/paywall?reason=review');
});

test('links an empty folder to Import', async () => {
  await renderLibrary({ seed: (transaction) => createFolder(transaction, 'French') });

  await pressControl('No sets yet, Paste notes to begin');

  expect(screen).toHavePathnameWithParams('/import?folderId=id-1');
});

test('keeps the trash reachable after the last folder is deleted', async () => {
  await renderLibrary();

  await pressControl('Options for Biology');
  await pressControl('Delete folder');
  await pressControl('Delete folder');

  expect(screen.getByRole('button', { name: 'Recently deleted, 1' })).toBeOnTheScreen();
});

test('links a folder to its weak cards', async () => {
  await renderLibrary({
    seed: (transaction) => seedSet(transaction, { cards: buildCards(2, MISSED_CARD) }),
  });

  await pressButtons(['Options for Biology', 'Study 2 weak cards']);

  expect(screen).toHavePathnameWithParams('/study/selection?folderId=folder-1&filter=weak');
});

describe('banners', () => {
  function renderStartedSet(path, setOptions = {}) {
    const cards = [...buildCards(3, KNOWN_CARD), ...buildCards(4)];
    const set = { cards, resumeCardId: 'set-1-card-3', lastStudiedAt: 1000, ...setOptions };
    return renderApp({ path, seed: (transaction) => seedSet(transaction, set) });
  }

  test.each(['/', '/library'])('Continue on %s reopens the resume card', async (path) => {
    await renderStartedSet(path);

    await pressControl('Continue Cell structure, Flock 1 · card 3 of 7');

    expect(screen.getByText('Question 3')).toBeOnTheScreen();
  });

  test('Continue reopens the resume mode', async () => {
    await renderStartedSet('/', { resumeMode: 'adaptive' });

    await pressControl(/^Continue/);

    expect(screen).toHavePathname('/learn/set-1');
  });

  test('Continue precedes the locked review on Home', async () => {
    await renderStartedSet('/');

    expect(screen.getAllByText(/^(Continue|Swift Review)/)[0]).toHaveTextContent(/^Continue/);
  });

  test('Home invites an import on a fresh install', async () => {
    await renderApp();

    await pressControl(/^Paste your notes/);

    expect(screen).toHavePathname('/import');
  });

  test.each([
    ['/', null, '1 set to study'],
    ['/', '2027-03-02', '4 cards today in Cell structure'],
    ['/library', '2027-03-02', 'Today: Cell structure'],
  ])('%s with the exam date %s says "%s"', async (path, examDate, expectedText) => {
    await renderStartedSet(path, { examDate });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('editing', () => {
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

    expect(listSetChoices(database).map(({ name }) => name)).toEqual([
      'Genetics',
      'Cell structure',
    ]);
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
});
