import { screen } from '@testing-library/react-native';

import { countSetCards } from '@/db/cards/cards';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { countTrashEntries, listTrashEntries } from '@/db/trash/trash-entries';
import { DAY_MS } from '@/lib/time/units';

import {
  doublePressControl,
  pressButtons,
  pressControl,
  suspendApp,
} from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';
import { moveSetToTrash } from '../support/stepped-writes';

function renderTrash(libraryCardCount = 0) {
  return renderApp({
    path: '/trash',
    seed(transaction) {
      seedSet(transaction, { name: 'Genetics', cards: buildCards(3) });
      seedSet(transaction, { id: 'set-2', name: 'Enzymes' });
      moveSetToTrash(transaction, 'set-1');
      moveSetToTrash(transaction, 'set-2');
      seedSet(transaction, { id: 'set-3', cards: buildCards(libraryCardCount) });
    },
  });
}

test('explains an empty trash', async () => {
  await renderApp({ path: '/trash' });

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('names a card that has only a picture', async () => {
  await renderApp({
    path: '/trash',
    seed(transaction) {
      seedSet(transaction, { cards: [{ front: '', back: '', frontMedia: ['a.jpg'] }] });
      moveCardsToTrash(transaction, ['set-1-card-1']);
    },
  });

  expect(screen.getByRole('button', { name: 'Restore Card without text' })).toBeOnTheScreen();
});

test('counts down the remaining days', async () => {
  const { services } = await renderTrash();

  await suspendApp(services, 12 * DAY_MS);

  expect(screen.getAllByText('18 days left')).toHaveLength(2);
});

test('restores an entry once on a double tap', async () => {
  const { database } = await renderTrash();

  await doublePressControl('Restore Genetics');

  expect(countSetCards(database, 'set-1')).toBe(3);
});

test('continues a restore over the free limit after a purchase', async () => {
  const { database } = await renderTrash(1998);
  await pressControl('Restore Genetics');
  await pressControl('See Pro');

  await pressControl(/^Buy/);

  expect(countSetCards(database, 'set-1')).toBe(3);
});

test('deletes one entry after confirmation', async () => {
  const { database } = await renderTrash();

  await pressControl('Delete Genetics forever');
  await pressControl('Delete forever');

  expect(listTrashEntries(database)).toMatchObject([{ title: 'Enzymes' }]);
});

test('deletes every entry after confirmation', async () => {
  const { database } = await renderTrash();

  await pressControl('Delete all');
  await pressControl('Delete all forever');

  expect(countTrashEntries(database)).toBe(0);
});

test.each(['Delete Genetics forever', 'Delete all'])(
  'deletes nothing when "%s" is cancelled',
  async (label) => {
    const { database } = await renderTrash();

    await pressControl(label);
    await pressControl('Cancel');

    expect(countTrashEntries(database)).toBe(2);
  },
);

test.each([
  [['Restore Genetics']],
  [['Delete Genetics forever', 'Delete forever']],
  [['Delete all', 'Delete all forever']],
])('reports a full disk after %j', async (labels) => {
  const { services } = await renderTrash();
  services.databaseFile.failWrites();

  await pressButtons(labels);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('keeps the entry when a restore fails midway', async () => {
  const { database, services } = await renderTrash();
  services.databaseFile.failWrites(/^insert into "cards"/);

  await pressControl('Restore Genetics');

  expect(countTrashEntries(database)).toBe(2);
});

test('stops offering Undo for an entry that was deleted forever', async () => {
  await renderApp({ path: '/library', seed: (transaction) => seedSet(transaction, {}) });
  await pressButtons(['Options for Biology', 'Delete folder', 'Delete folder']);

  await pressButtons(['Recently deleted, 1', 'Delete Biology forever', 'Delete forever']);

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});
