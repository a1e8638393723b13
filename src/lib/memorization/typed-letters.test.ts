import { getTypedLetters } from './typed-letters';

const FULL_TEXT = 'ab'.repeat(50);

test.each([
  ['an appended letter', 'tw', 'twi', 'i'],
  ['a repeated letter', 'tt', 'ttt', 't'],
  ['several letters at once', 't', 'twim', 'wim'],
  ['letters between spaces', 't ', 't w i ', 'wi'],
  ['a letter inserted before the end', 'twi', 'tmwi', 'm'],
  ['a letter typed as the keyboard capitalizes the text', 'tw', 'Twi', 'i'],
  ['the initial of a composed Hangul syllable', '한', '하나', '\u1102'],
  ['the first letter after the input is cleared', FULL_TEXT, 'a', 'a'],
  ['one letter when the input ignored the clear', FULL_TEXT, `${FULL_TEXT}c`, 'c'],
])('reads %s', (_, previousText, text, expectedLetters) => {
  expect(getTypedLetters(previousText, text).join('')).toBe(expectedLetters);
});

test.each([
  ['a deletion', 'twi', 'tw'],
  ['a space', 'tw', 'tw '],
  ['punctuation', 'tw', 'tw,“’¶'],
  ['a repeated event', 'tw', 'tw'],
  ['an accent composed onto the last letter', 'te', 'té'],
  ['a vowel composed into a Hangul syllable', 'ㅎ', '하'],
  ['an autocorrection of the same length', 'teh', 'the '],
  ['an autocorrection to a longer word', 'twim', 'swims '],
  ['an autocorrection that inserts a letter', 'twms', 'twims '],
  ['an autocompletion', 'twi', 'twice '],
])('ignores %s', (_, previousText, text) => {
  expect(getTypedLetters(previousText, text)).toEqual([]);
});
