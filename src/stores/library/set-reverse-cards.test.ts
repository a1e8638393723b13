import { countAllCards, listCards } from '@/db/cards/cards';
import { findSet } from '@/db/library/sets';
import { updateNote } from '@/db/notes/update-note';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { listTrashEntries } from '@/db/trash/trash-entries';

import { setReverseCards } from './set-reverse-cards';
import { buildCards, KNOWN_CARD, seedSet } from '../../../test/builders/library-builders';
import { dumpTables } from '../../../test/support/backup-support';
import { startTestRuntime } from '../../../test/support/test-runtime';

function startApp(cards) {
  return startTestRuntime({ seed: (transaction) => seedSet(transaction, { cards }) });
}

async function addReverseCards(cards) {
  const runtime = await startApp(cards);
  await setReverseCards(runtime, 'set-1', true);
  return runtime;
}

test('appends reverse cards that start as new', async () => {
  const { database } = await addReverseCards(buildCards(2, { ...KNOWN_CARD, srs: {} }));

  expect(listCards(database, 'set-1', 10, 2)).toMatchObject([
    { kind: 'reverse', front: 'Question 1', position: 2, stage: 'unstudied', masteryLevel: 'new' },
    { kind: 'reverse', front: 'Question 2', position: 3 },
  ]);
});

test('links a reverse card to its source for editing', async () => {
  const { database, commit } = await addReverseCards(buildCards(1));

  commit((transaction) => updateNote(transaction, 'set-1-card-1', { front: 'owl', back: 'búho' }));

  expect(listCards(database, 'set-1', 10)).toMatchObject([{ back: 'búho' }, { back: 'búho' }]);
});

test.each([
  ['a one-sided card', { back: '' }, 1],
  ['a cloze card', { kind: 'cloze' }, 1],
  ['a card with only a picture on its back', { back: '', backMedia: ['owl.jpg'] }, 2],
])('makes %s into the right number of cards', async (_, card, expectedCount) => {
  const { database } = await addReverseCards(buildCards(1, card));

  expect(countAllCards(database)).toBe(expectedCount);
});

test.each([
  [1000, 2000],
  [1001, 1001],
])('leaves a free user who has %i cards with %i', async (cardCount, expectedCount) => {
  const { database } = await addReverseCards(buildCards(cardCount));

  expect(countAllCards(database)).toBe(expectedCount);
});

test('removes only the reverse cards', async () => {
  const runtime = await addReverseCards(buildCards(1, KNOWN_CARD));

  await setReverseCards(runtime, 'set-1', false);

  expect(listCards(runtime.database, 'set-1', 10)).toMatchObject([{ masteryLevel: 'known' }]);
});

test('keeps a reverse card whose source was deleted', async () => {
  const runtime = await addReverseCards(buildCards(1));
  runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-1']));

  await setReverseCards(runtime, 'set-1', false);

  expect(listCards(runtime.database, 'set-1', 10)).toMatchObject([{ kind: 'reverse' }]);
});

describe('after reverse cards with progress are removed', () => {
  let runtime;

  beforeEach(async () => {
    const content = { front: 'owl', back: 'búho', noteId: 'note-1' };
    const reverseCard = { ...content, ...KNOWN_CARD, kind: 'reverse', srs: { intervalDays: 12 } };
    runtime = await startApp([content, reverseCard]);
    await setReverseCards(runtime, 'set-1', false);
  });

  test('the trash holds them', () => {
    expect(listTrashEntries(runtime.database)).toMatchObject([{ title: 'búho', cardCount: 1 }]);
  });

  test('adding them again restores their schedule', async () => {
    await setReverseCards(runtime, 'set-1', true);

    expect(dumpTables(runtime.database).srsStates).toMatchObject([{ intervalDays: 12 }]);
  });

  test('adding them again empties the trash', async () => {
    await setReverseCards(runtime, 'set-1', true);

    expect(listTrashEntries(runtime.database)).toEqual([]);
  });

  test('they return with an edit that was made meanwhile', async () => {
    const note = { front: 'owl', back: 'el búho' };
    runtime.commit((transaction) => updateNote(transaction, 'set-1-card-1', note));

    await setReverseCards(runtime, 'set-1', true);

    expect(listCards(runtime.database, 'set-1', 10, 1)).toMatchObject([
      { back: 'el búho', masteryLevel: 'known' },
    ]);
  });
});

test('moves several batches of reverse cards into one trash entry', async () => {
  const runtime = await addReverseCards(buildCards(300));

  await setReverseCards(runtime, 'set-1', false);

  expect(listTrashEntries(runtime.database)).toMatchObject([{ cardCount: 300 }]);
});

test('restores several batches of reverse cards from the trash', async () => {
  const runtime = await addReverseCards(buildCards(300));
  const { cards } = dumpTables(runtime.database);
  await setReverseCards(runtime, 'set-1', false);

  await setReverseCards(runtime, 'set-1', true);

  expect(dumpTables(runtime.database).cards).toEqual(cards);
});

describe('when the disk fills after the first batch', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await startApp(buildCards(300));
    runtime.database.run(`create trigger full_disk before insert on cards
      when new.position = 560 begin select raise(abort, 'database or disk is full'); end`);
    await setReverseCards(runtime, 'set-1', true);
  });

  test('leaves the flag off', () => {
    expect(findSet(runtime.database, 'set-1').hasReverseCards).toBe(false);
  });

  test('adds no card', () => {
    expect(countAllCards(runtime.database)).toBe(300);
  });

  test('logs the error', () => {
    expect(runtime.services.logError).toHaveBeenCalledWith(new Error('database or disk is full'));
  });
});
