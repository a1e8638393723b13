import { getDefaultFolder } from './destination';

const BIOLOGY = { id: 'folder-1', name: 'Biology' };
const MY_NOTES = { id: 'folder-2', name: 'My notes' };

test('prefers the requested folder', () => {
  expect(getDefaultFolder([MY_NOTES, BIOLOGY], 'folder-1', 'My notes')).toBe(BIOLOGY);
});

test('falls back to the default folder when the requested one is missing', () => {
  expect(getDefaultFolder([BIOLOGY, MY_NOTES], 'missing', 'My notes')).toBe(MY_NOTES);
});

test('falls back to the first folder without a default folder', () => {
  expect(getDefaultFolder([BIOLOGY], undefined, 'My notes')).toBe(BIOLOGY);
});

test('proposes a new folder in an empty library', () => {
  expect(getDefaultFolder([], undefined, 'My notes')).toEqual({ id: null, name: 'My notes' });
});
