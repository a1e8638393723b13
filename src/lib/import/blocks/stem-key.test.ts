import { listBacks, listSides } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

const OPTIONS = 'A) Lark\nB) Owl\nC) Rook';

test.each([
  ['after the question mark', '1. Which hoots? (B)'],
  ['on an answer line above the options', '1. Which hoots?\nAnswer: B'],
  ['in the label of a question pool', 'T1A01 (B) [97.1]\nWhich hoots?'],
])('moves a key %s to the back', (_name, stem) => {
  expect(listSides(`${stem}\n${OPTIONS}`)).toEqual([[`Which hoots?\n${OPTIONS}`, 'B) Owl']]);
});

test.each([
  ['1. The ( B ) hoots.', 'The ( ) hoots.'],
  ['1、夜间叫的是（B）。', '夜间叫的是( )。'],
])('empties the blank of %s', (stem, expectedStem) => {
  expect(listSides(`${stem}\n${OPTIONS}`)).toEqual([[`${expectedStem}\n${OPTIONS}`, 'B) Owl']]);
});

test('reads several keys in one blank', () => {
  expect(listBacks(`1. Songbirds are ( AC )\n${OPTIONS}`)).toEqual(['A) Lark\nC) Rook']);
});

test.each([
  ['a name', '1. Which of these is bird (B)'],
  ['a unit', '1. 电流（A）是多少？'],
  ['the parts of a figure', '1. Which is neither ( A ) nor ( B )?'],
  ['a section of the exam', 'A 1. Which hoots?'],
  ['no option', '1. Which hoots? (E)'],
  ['an abbreviation', '1. Which hoots? (CA)'],
])('takes no key from letters that are %s', (_name, stem) => {
  expect(listBacks(`${stem}\n${OPTIONS}`)).toEqual(['']);
});

test('prefers an answer line below the options', () => {
  expect(listBacks(`1. Which hoots in zone: (A)\n${OPTIONS}\nAnswer: B`)).toEqual(['B) Owl']);
});

test('leaves an answer with its question if a list follows after a blank line', () => {
  expect(listBacks(`Which vitamin prevents scurvy?\nAnswer: C\n\n${OPTIONS}`)[0]).toBe('C');
});

test('does not report the rule between the questions of a pool', () => {
  const text = `T1A01 (B)\nWhich hoots?\n${OPTIONS}\n~~\nT1A02 (A)\nWhich sings?\n${OPTIONS}\n~~`;

  expect(parseNotes(text, 'auto').skippedLines).toEqual([]);
});
