import { HEART_NOTE, LUNG_NOTE } from '../../../test/builders/anki-builders';
import { buildCards } from '../../../test/builders/library-builders';
import { importOnFreshDevice, listSetPaths } from '../../../test/support/anki-support';

test('makes a folder of each top-level deck', async () => {
  const { runtime } = await importOnFreshDevice({
    notes: ['Spanish', 'Science'].map((deck) => ({ deck, fields: ['a', 'b'] })),
  });

  expect(listSetPaths(runtime)).toEqual([
    ['Science', 'Science'],
    ['Spanish', 'Spanish'],
  ]);
});

test('makes a set of each subdeck', async () => {
  const deckNames = ['Spanish::Verbs::Past', 'Spanish::Nouns'];

  const { runtime } = await importOnFreshDevice({
    notes: deckNames.map((deck) => ({ deck, fields: ['a', 'b'] })),
  });

  expect(listSetPaths(runtime)).toEqual([
    ['Spanish', 'Nouns'],
    ['Spanish', 'Verbs › Past'],
  ]);
});

test('orders numbered subdecks by value', async () => {
  const { runtime } = await importOnFreshDevice({
    notes: [
      { ...HEART_NOTE, deck: 'A::Week 10' },
      { ...LUNG_NOTE, deck: 'A::Week 2' },
    ],
  });

  expect(listSetPaths(runtime)).toEqual([
    ['A', 'Week 2'],
    ['A', 'Week 10'],
  ]);
});

test('keeps long names distinct when they differ at the end', async () => {
  const deck = `A::${'Cardiovascular system::'.repeat(6)}`;

  const { runtime } = await importOnFreshDevice({
    notes: [
      { ...HEART_NOTE, deck: `${deck}1` },
      { ...LUNG_NOTE, deck: `${deck}2` },
    ],
  });

  expect(listSetPaths(runtime)).toHaveLength(2);
});

test('returns a card in a filtered deck to its own deck', async () => {
  const { runtime } = await importOnFreshDevice({
    notes: [HEART_NOTE, { ...LUNG_NOTE, deck: 'Cram', cards: [{ odid: 1 }] }],
  });

  expect(listSetPaths(runtime)).toEqual([['Biology', 'Biology']]);
});

test('orders new cards by their position in Anki', async () => {
  const { cards } = await importOnFreshDevice({
    notes: [{ ...HEART_NOTE, cards: [{ due: 9 }] }, LUNG_NOTE],
  });

  expect(cards.map(({ front }) => front)).toEqual(['Lung', 'Heart']);
});

test('imports every card of a deck that spans several pages', async () => {
  const notes = buildCards(1001).map(({ front, back }) => ({ fields: [front, back] }));

  const { cards } = await importOnFreshDevice({ notes });

  expect(cards.at(-1)).toMatchObject({ front: 'Question 1001', position: 1000 });
});
