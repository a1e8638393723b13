import { REVERSE_NOTE_TYPE } from '../../../dev/anki-package/build-collection';
import { HEART_NOTE } from '../../../test/builders/anki-builders';
import { importOnFreshDevice } from '../../../test/support/anki-support';

test('links a card and its reverse', async () => {
  const { cards } = await importOnFreshDevice({
    notes: [{ ...HEART_NOTE, noteType: REVERSE_NOTE_TYPE }],
  });

  expect(cards).toMatchObject([
    { kind: 'basic', front: 'Heart', noteId: expect.any(String) },
    { kind: 'reverse', front: 'Heart', noteId: cards[0].noteId },
  ]);
});

test('suspends only the sibling that Anki suspended', async () => {
  const note = {
    ...HEART_NOTE,
    noteType: REVERSE_NOTE_TYPE,
    cards: [{ queue: -1 }, { queue: -2 }],
  };

  const { cards } = await importOnFreshDevice({ notes: [note] }, { shouldKeepSchedule: false });

  expect(cards.map(({ isSuspended }) => isSuspended)).toEqual([true, false]);
});
