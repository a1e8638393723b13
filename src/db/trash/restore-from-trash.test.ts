import { countAllCards, listCards } from '@/db/cards/cards';
import { insertCards } from '@/db/cards/insert-cards';
import { createFolder, listFolders } from '@/db/library/folders';
import { listSetChoices } from '@/db/library/set-choices';
import { findSet, updateSet } from '@/db/library/sets';
import { CardLimitError } from '@/db/pro/card-limit-error';
import { cards, folders, sets, srsStates } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';

import { moveCardsToTrash } from './move-to-trash';
import { restoreFromTrashInSteps } from './restore-from-trash';
import { countTrashEntries } from './trash-entries';
import { buildCards, buildDueCards, seedSet } from '../../../test/builders/library-builders';
import {
  moveFolderToTrash,
  moveSetToTrash,
  restoreFromTrash,
} from '../../../test/support/stepped-writes';
import { createTestTransaction } from '../../../test/support/test-transaction';

let transaction;
let database;

beforeEach(async () => {
  transaction = await createTestTransaction();
  database = transaction.database;
  const srs = { reps: 3, ease: 2.2, intervalDays: 6.5, state: 'review', lastGrade: 'hard' };
  seedSet(transaction, {
    cards: [...'ABCDE'].map((id) => ({ id, front: id, back: 'Élève', srs })),
  });
});

function trashCards(letters) {
  return moveCardsToTrash(transaction, [...letters]);
}

function appendCards(letters, delayMs = 1000) {
  transaction.now += delayMs;
  insertCards(
    transaction,
    'set-1',
    [...letters].map((front) => ({ front, back: '' })),
  );
}

function renameSet(name) {
  transaction.now += 1000;
  updateSet(transaction, 'set-1', { name });
}

function restoreEntries(...entries) {
  entries.forEach(({ id }) => restoreFromTrash(transaction, id));
}

function readCardOrder() {
  return listCards(database, 'set-1', 100)
    .map(({ front }) => front)
    .join('');
}

function readLibrary() {
  return [folders, sets, cards, srsStates].map(
    (table) => new Set(database.select().from(table).all()),
  );
}

test.each([
  ['a folder', () => moveFolderToTrash(transaction, 'folder-1')],
  ['a set', () => moveSetToTrash(transaction, 'set-1')],
  ['cards', () => trashCards('BD')],
])('restores every row of %s unchanged, including review state', (_, moveToTrash) => {
  const originalLibrary = readLibrary();

  restoreEntries(moveToTrash());

  expect(readLibrary()).toEqual(originalLibrary);
});

test('removes the restored entry', () => {
  restoreEntries(trashCards('B'));

  expect(countTrashEntries(database)).toBe(0);
});

test('ignores a second restore of one entry', () => {
  const entry = trashCards('B');

  restoreEntries(entry, entry);

  expect(readCardOrder()).toBe('ABCDE');
});

describe('more than one batch', () => {
  let entry;

  beforeEach(() => {
    seedSet(transaction, { id: 'set-2', cards: buildDueCards(2495) });
    entry = moveFolderToTrash(transaction, 'folder-1');
  });

  test('restores every card with its review state', () => {
    restoreEntries(entry);

    expect([cards, srsStates].map((table) => countRows(database, table))).toEqual([2500, 2500]);
  });

  test('advances the progress within each batch', () => {
    const fractions = [...restoreFromTrashInSteps(transaction, entry.id)];

    expect(fractions.map((fraction) => Math.round(fraction * 100))).toEqual([
      5, 24, 43, 62, 81, 86, 91, 95,
    ]);
  });
});

describe('order', () => {
  test('puts cards before those that reused their positions', () => {
    const entry = trashCards('DE');
    appendCards('xyz');

    restoreEntries(entry);

    expect(readCardOrder()).toBe('ABCDExyz');
  });

  test('keeps that order when the clock was set backwards', () => {
    const entry = trashCards('DE');
    appendCards('xyz', -1000);

    restoreEntries(entry);

    expect(readCardOrder()).toBe('ABCDExyz');
  });

  test('merges interleaved deletions that are restored out of order', () => {
    const entries = [trashCards('CE'), trashCards('BD')];
    appendCards('xyz');

    restoreEntries(...entries);

    expect(readCardOrder()).toBe('ABCDExyz');
  });

  test('shifts a colliding card behind every batch', () => {
    seedSet(transaction, { id: 'set-2', cards: buildCards(300) });
    const entry = moveSetToTrash(transaction, 'set-2');
    seedSet(transaction, { id: 'set-2', cards: [{ id: 'x', front: 'x', back: '' }] });

    restoreEntries(entry);

    expect(listCards(database, 'set-2', 1, 300)).toMatchObject([{ id: 'x', position: 300 }]);
  });

  test('leaves no two cards at one position', () => {
    const entry = trashCards('DE');
    appendCards('xy');

    restoreEntries(entry);

    expect(listCards(database, 'set-1', 100).map(({ position }) => position)).toEqual([
      0, 1, 2, 3, 4, 5, 6,
    ]);
  });

  test('puts a folder before the one that reused its index', () => {
    const entry = moveFolderToTrash(transaction, 'folder-1');
    createFolder(transaction, 'History');

    restoreEntries(entry);

    expect(listFolders(database)).toMatchObject([
      { name: 'Biology', sortIndex: 0 },
      { name: 'History', sortIndex: 1 },
    ]);
  });
});

describe('ancestors', () => {
  test('recreates the missing ancestors of a card', () => {
    const entry = trashCards('B');
    moveFolderToTrash(transaction, 'folder-1');

    restoreEntries(entry);

    expect(listSetChoices(database)).toEqual([
      { id: 'set-1', name: 'Cell structure', folderName: 'Biology' },
    ]);
  });

  test('merges a folder into the copy that an earlier restore recreated', () => {
    restoreEntries(trashCards('B'), moveFolderToTrash(transaction, 'folder-1'));

    expect(readCardOrder()).toBe('ABCDE');
  });

  test('gives a recreated set the name that it had when deleted', () => {
    const cardEntry = trashCards('B');
    renameSet('Organelles');

    restoreEntries(cardEntry, moveSetToTrash(transaction, 'set-1'));

    expect(findSet(database, 'set-1').name).toBe('Organelles');
  });

  test('keeps a name given to a set after it was recreated', () => {
    const cardEntry = trashCards('B');
    const setEntry = moveSetToTrash(transaction, 'set-1');
    restoreEntries(cardEntry);
    renameSet('Organelles');

    restoreEntries(setEntry);

    expect(findSet(database, 'set-1').name).toBe('Organelles');
  });

  test('does not recreate a folder that the set has left', () => {
    const entry = trashCards('B');
    updateSet(transaction, 'set-1', { folderId: createFolder(transaction, 'History') });
    moveFolderToTrash(transaction, 'folder-1');

    restoreEntries(entry);

    expect(listFolders(database)).toMatchObject([{ name: 'History' }]);
  });
});

describe('without Pro', () => {
  function seedOtherCards(cardCount) {
    transaction.isPro = false;
    seedSet(transaction, { id: 'set-2', cards: buildCards(cardCount) });
  }

  test('restores up to exactly 2,000 cards', () => {
    const entry = trashCards('ABCDE');
    seedOtherCards(1995);

    restoreEntries(entry);

    expect(countAllCards(database)).toBe(2000);
  });

  test('refuses to reach 2,001 cards', () => {
    const entry = trashCards('ABCDE');
    seedOtherCards(1996);

    expect(() => restoreEntries(entry)).toThrow(CardLimitError);
  });

  test('restores up to the total before the deletion', () => {
    seedOtherCards(2000);

    restoreEntries(trashCards('ABCDE'));

    expect(countAllCards(database)).toBe(2005);
  });

  test('restores an empty folder above the limit', () => {
    const entry = moveFolderToTrash(transaction, createFolder(transaction, 'History'));
    seedOtherCards(2000);

    restoreEntries(entry);

    expect(listFolders(database)).toHaveLength(2);
  });
});
