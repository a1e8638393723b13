import fc from 'fast-check';
import * as v from 'valibot';

import { listFolders } from '@/db/library/folders';
import { listSetChoices } from '@/db/library/set-choices';
import { updateSet } from '@/db/library/sets';
import { sets, srsStates } from '@/db/schema/library';
import { cardSchema, folderSchema, setSchema } from '@/lib/backup/records/library-records';
import { srsStateSchema } from '@/lib/backup/records/review-records';
import { listCardVariants } from '@/lib/cards/card-variants';

import { buildAnkiPackage } from '../../../dev/anki-package/build-anki-package';
import { CLOZE_NOTE_TYPE, REVERSE_NOTE_TYPE } from '../../../dev/anki-package/build-collection';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import {
  importOnFreshDevice,
  importPackageBytes,
  listAllCards,
} from '../../../test/support/anki-support';
import { startTestRuntime } from '../../../test/support/test-runtime';

const HEART = { guid: 'heart', fields: ['Heart', 'Pumps blood'] };
const LUNG = { guid: 'lung', fields: ['Lung', 'Exchanges gas'] };
const REVIEW_CARD = { type: 2, queue: 2, due: 10, ivl: 3, factor: 2450, reps: 6, lapses: 1 };

function listSetPaths({ database }) {
  return listSetChoices(database).map(({ folderName, name }) => [folderName, name]);
}

function listSrsStates({ database }) {
  return database.select().from(srsStates).all();
}

async function importNotes(runtime, notes) {
  return importPackageBytes(runtime, await buildAnkiPackage({ notes }));
}

describe('decks', () => {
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
        { ...HEART, deck: 'A::Week 10' },
        { ...LUNG, deck: 'A::Week 2' },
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
        { ...HEART, deck: `${deck}1` },
        { ...LUNG, deck: `${deck}2` },
      ],
    });

    expect(listSetPaths(runtime)).toHaveLength(2);
  });

  test('returns a card in a filtered deck to its own deck', async () => {
    const { runtime } = await importOnFreshDevice({
      notes: [HEART, { ...LUNG, deck: 'Cram', cards: [{ odid: 1 }] }],
    });

    expect(listSetPaths(runtime)).toEqual([['Biology', 'Biology']]);
  });

  test('orders new cards by their position in Anki', async () => {
    const { cards } = await importOnFreshDevice({
      notes: [{ ...HEART, cards: [{ due: 9 }] }, LUNG],
    });

    expect(cards.map(({ front }) => front)).toEqual(['Lung', 'Heart']);
  });

  test('imports every card of a deck that spans several pages', async () => {
    const notes = buildCards(1001).map(({ front, back }) => ({ fields: [front, back] }));

    const { cards } = await importOnFreshDevice({ notes });

    expect(cards.at(-1)).toMatchObject({ front: 'Question 1001', position: 1000 });
  });
});

describe('siblings', () => {
  test('links a card and its reverse', async () => {
    const { cards } = await importOnFreshDevice({
      notes: [{ ...HEART, noteType: REVERSE_NOTE_TYPE }],
    });

    expect(cards).toMatchObject([
      { kind: 'basic', front: 'Heart', noteId: expect.any(String) },
      { kind: 'reverse', front: 'Heart', noteId: cards[0].noteId },
    ]);
  });

  test('suspends only the sibling that Anki suspended', async () => {
    const note = { ...HEART, noteType: REVERSE_NOTE_TYPE, cards: [{ queue: -1 }, { queue: -2 }] };

    const { cards } = await importOnFreshDevice({ notes: [note] }, { shouldKeepSchedule: false });

    expect(cards.map(({ isSuspended }) => isSuspended)).toEqual([true, false]);
  });
});

describe('schedule', () => {
  test('stores a review state with the set and suspension of its card', async () => {
    const { runtime, cards } = await importOnFreshDevice({
      notes: [{ ...HEART, cards: [{ ...REVIEW_CARD, queue: -1 }] }],
    });

    expect(listSrsStates(runtime)).toMatchObject([
      {
        cardId: cards[0].id,
        setId: cards[0].setId,
        isSuspended: true,
        dueAt: Date.parse('2027-01-11T09:00:00Z'),
      },
    ]);
  });

  test('starts every card as new when the schedule is not kept', async () => {
    const { cards } = await importOnFreshDevice(
      { notes: [{ ...HEART, cards: [REVIEW_CARD] }] },
      { shouldKeepSchedule: false },
    );

    expect(cards).toMatchObject([{ stage: 'unstudied', masteryLevel: 'new' }]);
  });
});

describe('importing again', () => {
  test('adds only the new cards', async () => {
    const { runtime } = await importOnFreshDevice({ notes: [HEART] });

    await importNotes(runtime, [LUNG, HEART]);

    expect(listAllCards(runtime).map(({ front }) => front)).toEqual(['Heart', 'Lung']);
  });

  test('adds to the set of the earlier cards after it was renamed', async () => {
    const { runtime, cards } = await importOnFreshDevice({ notes: [HEART] });
    runtime.commit((transaction) => updateSet(transaction, cards[0].setId, { name: 'Organs' }));

    await importNotes(runtime, [HEART, LUNG]);

    expect(listSetPaths(runtime)).toEqual([['Biology', 'Organs']]);
  });

  test('adds a new subdeck to the existing folder', async () => {
    const { runtime } = await importOnFreshDevice({ notes: [HEART] });

    await importNotes(runtime, [HEART, { ...LUNG, deck: 'Biology::Breathing' }]);

    expect(listFolders(runtime.database)).toHaveLength(1);
  });

  test('adds a new deletion of an imported note as a card of its own', async () => {
    const note = { guid: 'cloze', noteType: CLOZE_NOTE_TYPE };
    const { runtime } = await importOnFreshDevice({
      notes: [{ ...note, fields: ['{{c1::a}} b', ''] }],
    });

    await importNotes(runtime, [{ ...note, fields: ['{{c1::a}} {{c2::b}}', ''], cards: [{}, {}] }]);

    expect(listAllCards(runtime).map(({ front }) => front)).toEqual(['{{c1::a}} b', 'a {{c2::b}}']);
  });
});

describe('media', () => {
  test('stores only the files that cards use, once each', async () => {
    const fields = ['<img src="a.png">', 'b'];

    const { runtime } = await importOnFreshDevice({
      notes: [{ fields }, { fields }],
      media: { 'a.png': 'a', 'unused.png': 'b' },
    });

    expect(runtime.services.mediaStorage.storedFiles.size).toBe(1);
  });

  test.each(['caf%C3%A9%201.png', 'cafe\u0301 1.png'])(
    'finds "café 1.png" as "%s"',
    async (name) => {
      const { cards } = await importOnFreshDevice({
        notes: [{ fields: [`<img src="${name}">`, 'b'] }],
        media: { 'café 1.png': 'a' },
      });

      expect(cards[0].frontMedia).toHaveLength(1);
    },
  );

  describe.each([
    ['<img src="gone.png">', { reason: 'missing', name: 'gone.png' }],
    [
      '<img src="https://example.org/a.png">',
      { reason: 'remote', name: 'https://example.org/a.png' },
    ],
    ['[sound:clip.mp4]', { reason: 'unsupported', name: 'clip.mp4' }],
  ])('a card with the unavailable media %s', (html, expected) => {
    const notes = [{ fields: [`Heart ${html}`, 'b'] }];

    test('is imported', async () => {
      const { step } = await importOnFreshDevice({ notes });

      expect(step.report.cardCount).toBe(1);
    });

    test('has that media reported as skipped', async () => {
      const { step } = await importOnFreshDevice({ notes });

      expect(step.report.skippedMedia).toMatchObject([expected]);
    });
  });

  test.each([
    ['front', ['<img src="gone.png">', 'Heart']],
    ['back', ['Heart', '<img src="gone.png">']],
  ])('skips a card whose %s is only a missing image', async (_side, fields) => {
    const { step } = await importOnFreshDevice({ notes: [{ fields }] });

    expect(step.report.skippedCards).toEqual([
      { reason: 'missingMedia', cardCount: 1, excerpt: 'Heart' },
    ]);
  });
});

describe('limits', () => {
  test('keeps the package open over the free limit', async () => {
    const runtime = await startTestRuntime({
      seed: (transaction) => seedSet(transaction, { cards: buildCards(1999) }),
    });

    const step = await importNotes(runtime, [HEART, LUNG]);

    expect(step.kind).toBe('selecting');
  });

  test('asks for space before it writes to a full disk', async () => {
    const runtime = await startTestRuntime();
    runtime.services.files.getFreeSpaceBytes.mockReturnValue(1000);

    await importNotes(runtime, [HEART]);

    expect(runtime.toastStore.getState().toast.message).toBe(
      'Not enough storage. Free some up, or choose fewer decks.',
    );
  });
});

describe('any collection', () => {
  const tokens = [
    '{{c1::',
    '{{c2::',
    '{{c1,2::',
    '::',
    '}}',
    '{',
    'word',
    '<b>',
    '<li>',
    '<img src="a.png">',
    '[latex]',
    '[/latex]',
    '$',
    '\\(',
    '\\)',
    '&#0;',
    'x'.repeat(1500),
  ];
  const field = fc.array(fc.constantFrom(...tokens)).map((parts) => parts.join(''));
  const integer = fc.oneof(fc.integer(), fc.maxSafeInteger());
  const card = fc.record({
    type: fc.nat(4),
    due: integer,
    ivl: integer,
    factor: integer,
    reps: integer,
    lapses: integer,
    data: fc.record({ s: fc.double(), d: fc.double(), lrt: fc.double() }).map(JSON.stringify),
  });
  const note = fc.record({
    fields: fc.tuple(field, field),
    deck: fc.string({ unit: fc.constantFrom('a', ' ', '::', '🐦'), maxLength: 150, size: 'max' }),
    noteType: fc.constantFrom(CLOZE_NOTE_TYPE, REVERSE_NOTE_TYPE),
    cards: fc.tuple(card, card),
  });
  const notes = fc.sample(note, { seed: 13, numRuns: 300 });
  let result;

  beforeAll(async () => {
    result = await importOnFreshDevice({ notes, media: { 'a.png': 'a' } });
  });

  test('imports or reports every card', () => {
    const { cardCount, skippedCards } = result.step.report;

    expect(skippedCards.reduce((total, item) => total + item.cardCount, cardCount)).toBe(600);
  });

  test('stores only cards that their own content makes', () => {
    for (const { kind, variant, ...content } of result.cards) {
      expect(listCardVariants(content, true)).toContainEqual({ kind, variant });
    }
  });

  test('stores only records that a backup accepts', () => {
    const { runtime, cards } = result;

    const issues = [
      [cardSchema, cards],
      [srsStateSchema, listSrsStates(runtime)],
      [setSchema, runtime.database.select().from(sets).all()],
      [folderSchema, listFolders(runtime.database)],
    ].flatMap(([schema, records]) => v.safeParse(v.array(schema), records).issues ?? []);

    expect(issues.map(({ message }) => message)).toEqual([]);
  });
});
