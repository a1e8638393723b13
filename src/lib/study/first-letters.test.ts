import { extractFirstLetters } from './first-letters';
import firstLetterCases from '../../../test/fixtures/import-cases/first-letters.json';

describe.each([
  ['unchanged', (text) => text],
  ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['with a BOM', (text) => `\uFEFF${text}`],
])('fixture %s', (_name, transformText) => {
  test.each(firstLetterCases)('$id', ({ input, expected }) => {
    expect(extractFirstLetters(transformText(input))).toBe(transformText(expected));
  });
});

test.each([
  ['a decimal number', 'Pi is 3.14.', 'P i 3.'],
  ['a list of numbers', '10, 20, 30', '1, 2, 3'],
  ['a supplementary-plane letter', '𠮷野家。', '𠮷。'],
  ['an emoji sequence', 'Good 👩‍🏫 work ❤️', 'G 👩‍🏫 w ❤️'],
  ['a Devanagari vowel sign', 'किताब पढ़ो।', 'कि प।'],
  ['a zero-width non-joiner', 'می\u200Cروم', 'م'],
  ['a soft hyphen', 'begin\u00ADning', 'b'],
  ['a decomposed Hangul syllable', '\u1112\u1161\u11AB\u1100\u1173\u11AF', '\u1112\u1161\u11AB'],
])('handles %s', (_name, input, expected) => {
  expect(extractFirstLetters(input)).toBe(expected);
});
