import fc from 'fast-check';

import { separateSiblings } from './separate-siblings';

/** Each letter is a card of that note, and a period is a card without siblings. */
function separateLetters(letters) {
  const cards = [...letters].map((letter) => ({ noteId: letter === '.' ? null : letter }));
  return separateSiblings(cards)
    .map(({ noteId }) => noteId ?? '.')
    .join('');
}

test.each([
  ['a..b', 'a..b'],
  ['aabbcc', 'abcabc'],
  ['.aa', 'a.a'],
  ['aaa', 'aaa'],
])('orders %s as %s', (letters, expectedLetters) => {
  expect(separateLetters(letters)).toBe(expectedLetters);
});

test('leaves siblings adjacent only when their note has more than half of the cards', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'abc.'), { maxLength: 12 }), (letters) => {
      const [, repeatedLetter] = /([abc])\1/.exec(separateLetters(letters)) ?? [];
      const siblingCount = letters.filter((letter) => letter === repeatedLetter).length;
      return repeatedLetter === undefined || siblingCount > Math.ceil(letters.length / 2);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
