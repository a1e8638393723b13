import { findPreviousExcerpt } from './previous-excerpt';
import { seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

const VERSE_4 = { front: '23:4', back: 'They comfort me.', sequenceNumber: 4 };
const VERSE_5 = { front: '23:5', back: 'Thou preparest a table.', sequenceNumber: 5 };

test.each([
  ['the next verse', 'They comfort me.', [VERSE_4, VERSE_5]],
  ['a renamed part', 'They comfort me.', [VERSE_4, { ...VERSE_5, front: 'La mesa' }]],
  [
    'a verse after a reverse card',
    'They comfort me.',
    [VERSE_4, { ...VERSE_4, kind: 'reverse' }, VERSE_5],
  ],
  ['a verse after a gap', undefined, [VERSE_4, { ...VERSE_5, sequenceNumber: 6 }]],
  ['an unnumbered card', undefined, [VERSE_4, { front: 'Part 5', back: 'Atrium' }]],
  [
    'a front that quotes the line',
    undefined,
    [VERSE_4, { ...VERSE_5, front: 'BOY: They comfort me.' }],
  ],
  ['the first card', undefined, [VERSE_5]],
])('the excerpt before %s is %s', async (_, expectedExcerpt, cards) => {
  const transaction = await createTestTransaction();
  seedSet(transaction, { cards });

  expect(findPreviousExcerpt(transaction.database, `set-1-card-${cards.length}`)).toBe(
    expectedExcerpt,
  );
});
