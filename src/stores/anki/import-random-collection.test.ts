import fc from 'fast-check';
import * as v from 'valibot';

import { listFolders } from '@/db/library/folders';
import { sets } from '@/db/schema/library';
import { cardSchema, folderSchema, setSchema } from '@/lib/backup/records/library-records';
import { srsStateSchema } from '@/lib/backup/records/review-records';
import { listCardVariants } from '@/lib/cards/card-variants';

import { CLOZE_NOTE_TYPE, REVERSE_NOTE_TYPE } from '../../../dev/anki-package/build-collection';
import { importOnFreshDevice, listSrsStates } from '../../../test/support/anki-support';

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
