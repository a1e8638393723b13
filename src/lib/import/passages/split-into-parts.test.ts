import fc from 'fast-check';

import { parseNotes } from '@/lib/import/parse-notes';

import { PART_SIZES } from './part-sizes';
import { splitIntoParts } from './split-into-parts';
import { SAMPLE_SONNET } from '../../../../dev/sample-data/memorization-texts';

const SENTENCE = 'A nuthatch walks down the trunk and finds what Mr. Wren and others have missed. ';

function listBacks(text, partSize?) {
  return parseNotes(text, 'verse', { partSize }).cards.map(({ back }) => back);
}

test.each([
  [undefined, [4, 4, 4, 2]],
  ['stanza', [14]],
  ['sentence', [4, 4, 4, 2]],
  [6, [6, 6, 2]],
])('splits a sonnet by the size %s', (partSize, expectedLineCounts) => {
  const lineCounts = listBacks(SAMPLE_SONNET, partSize).map((back) => back.split('\n').length);

  expect(lineCounts).toEqual(expectedLineCounts);
});

test.each([
  ['a paragraph at its sentence ends', SENTENCE.repeat(6), [30, 30, 30]],
  ['text without punctuation between words', 'snow '.repeat(100), [30, 30, 40]],
  ['no block of 45 words', SENTENCE.repeat(3), [45]],
])('splits %s', (_, text, expectedWordCounts) => {
  expect(listBacks(text).map((back) => back.split(' ').length)).toEqual(expectedWordCounts);
});

test('counts each Chinese character as a word', () => {
  expect(listBacks('床前明月光，疑是地上霜。'.repeat(6))).toEqual(
    Array(2).fill('床前明月光，疑是地上霜。'.repeat(3)),
  );
});

test('numbers parts across stanzas', () => {
  const { cards } = parseNotes('Snow falls,\nWe wait.\n\nIce forms,\nWe go.', 'verse', {
    partSize: 1,
  });

  expect(cards[3]).toEqual({
    front: 'Part 4',
    back: 'We go.',
    sequenceNumber: 4,
    lineRange: { startIndex: 4, endIndex: 5 },
  });
});

test.each([
  ['a title above a blank line', 'Winter Stores\n\n', 'Winter Stores'],
  ['the speaker of a monologue', 'MARIAN.\n', 'MARIAN'],
])('takes %s as the title', (_, heading, expectedTitle) => {
  expect(parseNotes(heading + SAMPLE_SONNET, 'verse')).toMatchObject({
    title: expectedTitle,
    cards: { length: 4 },
  });
});

test('makes no part of a stanza number', () => {
  expect(listBacks('Snow falls,\nWe wait.\n\nII.\n\nIce forms.')).toEqual([
    'Snow falls,\nWe wait.',
    'Ice forms.',
  ]);
});

test('loses no character of a block', () => {
  const blocks = fc.string({ unit: fc.constantFrom(...'aB \n.,[]床。𠮷'), size: 'large' });
  fc.assert(
    fc.property(blocks, fc.constantFrom(...PART_SIZES), (block, partSize) => {
      expect([...splitIntoParts(block, partSize)].join('')).toBe(block);
    }),
    { seed: 1 },
  );
});
