import fc from 'fast-check';

import { tokenizeWords } from './tokenize-words';

test('returns one separator for each run between words', () => {
  expect(tokenizeWords('¶ “Lord’s,\nday”')).toEqual([
    { kind: 'separator', text: '¶ “' },
    { kind: 'word', text: 'Lord’s', firstLetter: 'L' },
    { kind: 'separator', text: ',\n' },
    { kind: 'word', text: 'day', firstLetter: 'd' },
    { kind: 'separator', text: '”' },
  ]);
});

test('includes combining marks in firstLetter', () => {
  expect(tokenizeWords('E\u0301mile')).toEqual([
    { kind: 'word', text: 'E\u0301mile', firstLetter: 'E\u0301' },
  ]);
});

test('returns no tokens for empty text', () => {
  expect(tokenizeWords('')).toEqual([]);
});

test('returns tokens that concatenate to the input', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      const tokenTexts = tokenizeWords(text).map((token) => token.text);

      expect(tokenTexts.join('')).toBe(text);
    }),
    { seed: 20270109, numRuns: 1000 },
  );
});
