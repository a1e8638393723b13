import { screen } from '@testing-library/react-native';

import { countSetCards, listCards } from '@/db/cards/cards';
import { listFolderSummaries } from '@/db/library/library-summary';
import { listSetCardIds } from '@/db/study/card-filters';

import {
  doublePressControl,
  enterText,
  fireButtonEvent,
  pressControl,
} from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

/** Opens a set of `cardCount` cards and long-presses the second. */
async function renderSelection(cardCount = 3) {
  function seedTwoSets(transaction) {
    seedSet(transaction, { cards: buildCards(cardCount) });
    seedSet(transaction, { id: 'set-2', name: 'Genetics' });
  }
  const runtime = await renderApp({ path: '/sets/set-1', seed: seedTwoSets });
  await fireButtonEvent('Question 2, Answer 2, New', 'longPress');
  return runtime;
}

function listFronts(database, setId) {
  return listCards(database, setId, 10).map(({ front }) => front);
}

async function moveSelection() {
  await pressControl('Move 1');
  await pressControl('Genetics, Biology', 'radio');
}

test('selects a card on a long-press', async () => {
  await renderSelection();

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Question 2/);
});

test('counts the selected cards in the actions', async () => {
  await renderSelection();

  await pressControl(/^Question 3/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Delete 2' })).toBeEnabled();
});

test('disables the actions without a selected card', async () => {
  await renderSelection();

  await pressControl(/^Question 2/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('ends the selection on Close', async () => {
  await renderSelection();

  await pressControl('Close');

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('includes cards past the loaded page in Select all', async () => {
  const { database } = await renderSelection(250);

  await pressControl('Select all');
  await pressControl('Delete 250');

  expect(countSetCards(database, 'set-1')).toBe(0);
});

test('stars the selected card', async () => {
  const { database } = await renderSelection();

  await pressControl('Star 1');

  expect(listSetCardIds(database, 'set-1', 'starred')).toEqual(['set-1-card-2']);
});

test('offers Unstar once the selected card is starred from its row', async () => {
  await renderApp({
    path: '/sets/set-1',
    seed: (transaction) => seedSet(transaction, { cards: buildCards(1) }),
  });
  await fireButtonEvent('Question 1, Answer 1, New', 'longPress');

  await pressControl('Star card');

  expect(screen.getByRole('button', { name: 'Unstar 1' })).toBeEnabled();
});

test('offers to resume a suspended card', async () => {
  await renderSelection();
  await pressControl('Suspend 1');

  await fireButtonEvent('Question 2, Answer 2, Suspended', 'longPress');

  expect(screen.getByRole('button', { name: 'Resume 1' })).toBeEnabled();
});

test('deletes the selected card', async () => {
  const { database } = await renderSelection();

  await pressControl('Delete 1');

  expect(listFronts(database, 'set-1')).toEqual(['Question 1', 'Question 3']);
});

test('undoes a deletion made with a double tap', async () => {
  await renderSelection();
  await doublePressControl('Delete 1');

  await pressControl('Undo');

  expect(screen.getByText('Question 2')).toBeOnTheScreen();
});

test('moves the selected card to another set', async () => {
  const { database } = await renderSelection();

  await moveSelection();

  expect(listFronts(database, 'set-2')).toEqual(['Question 2']);
});

test('moves the selected card to one new set on a double tap', async () => {
  const { database } = await renderSelection();

  await pressControl('Move 1');
  await pressControl('New set');
  await enterText('Set name', 'Hard ones');
  await doublePressControl('Create');

  expect(listFolderSummaries(database)[0].sets.slice(2)).toMatchObject([
    { name: 'Hard ones', cardCount: 1 },
  ]);
});

test('moves the selected card up', async () => {
  const { database } = await renderSelection();

  await pressControl('Move up');

  expect(listFronts(database, 'set-1')).toEqual(['Question 2', 'Question 1', 'Question 3']);
});

test('names the position of a card moved past the loaded page', async () => {
  await renderSelection(250);

  await pressControl('Move to bottom');

  expect(screen.getByText('Now at position 250')).toBeOnTheScreen();
});

test.each([
  ['deleting', () => pressControl('Delete 1')],
  ['moving', moveSelection],
  ['reordering', () => pressControl('Move up')],
])('reports a full disk when %s', async (_, runAction) => {
  const { services } = await renderSelection();
  services.databaseFile.failWrites();

  await runAction();

  expect(screen.getByText(/^Couldn’t save/, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('keeps the selection when the disk is full', async () => {
  const { services } = await renderSelection();
  services.databaseFile.failWrites();

  await pressControl('Delete 1');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});
