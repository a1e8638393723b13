import { EMPTY_DRAFT } from './import-draft';
import { getSourceName, buildUniqueName, suggestSetName } from './set-name';

test.each([
  ['spanish_week-3.csv', 'Spanish week 3'],
  ['chapters-1-4.md', 'Chapters 1-4'],
  ['Anglo-Saxon kings.txt', 'Anglo-Saxon kings'],
])('derives a name from the file %s', (fileName, expectedName) => {
  expect(getSourceName({ ...EMPTY_DRAFT.notes, fileName })).toBe(expectedName);
});

test.each([
  ['Verbs', 'Verbs'],
  ['Sheet1', 'Spanish'],
])('derives from the sheet %s the name %s', (name, expectedName) => {
  const notes = { ...EMPTY_DRAFT.notes, fileName: 'spanish.xlsx', sheets: [{ name, text: '' }] };

  expect(getSourceName(notes)).toBe(expectedName);
});

test('prefers the file to the title', () => {
  expect(suggestSetName('Spanish', 'Week 3', undefined)).toBe('Spanish');
});

test('suggests the chapter of the first verse', () => {
  expect(suggestSetName(null, null, { front: 'Psalm 23:1', back: 'First verse' })).toBe('Psalm 23');
});

test('suggests the first line of a poem', () => {
  const firstNote = { front: 'Part 1', back: 'The frost lies thick,\nThe small birds gather' };

  expect(suggestSetName(null, null, firstNote)).toBe('The frost lies thick');
});

test('suggests no name from an overlong title', () => {
  expect(suggestSetName(null, 'a'.repeat(81), undefined)).toBeUndefined();
});

test('numbers a name that is already in use', () => {
  expect(buildUniqueName('Birds', ['Birds', 'Birds (2)'])).toBe('Birds (3)');
});

test.each([
  ['動詞[どうし]', '動詞'],
  [String.raw`The \(\chi^2\) test`, 'The chi squared test'],
])('suggests a name without the marks of %s', (title, expectedName) => {
  expect(suggestSetName(null, title, undefined)).toBe(expectedName);
});
