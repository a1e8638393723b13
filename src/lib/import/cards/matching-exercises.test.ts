import { parseNotes } from '../parse-notes';

function listFronts(text) {
  return parseNotes(text, 'auto').cards.map(({ front }) => front);
}

test.each([
  ['a table', '| Bird | Call |\n|-|-|\n| Owl | A) Caw |\n| Dove | B) Hoot |\n| Crow | C) Coo |'],
  ['a numbered list', '1. Owl     a. Caw\n2. Dove     b. Hoot\n3. Crow     c. Coo'],
])('makes no card from the shuffled rows of a matching exercise in %s', (_name, rows) => {
  expect(listFronts(`# Matching\n${rows}`)).toEqual([]);
});

test('keeps lettered answers that are not in sequence', () => {
  expect(listFronts('# Matches\nOwl - b) Hoot\nDove - c) Coo\nCrow - a) Caw')).toEqual([
    'Owl',
    'Dove',
    'Crow',
  ]);
});
