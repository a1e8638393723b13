import { reorderIds } from './reorder-ids';

test.each([
  ['c', 'up', 'acbde'],
  ['c', 'down', 'abdce'],
  ['c', 'top', 'cabde'],
  ['c', 'bottom', 'abdec'],
  ['a', 'up', 'abcde'],
  ['e', 'down', 'abcde'],
  ['cd', 'up', 'acdbe'],
  ['bd', 'down', 'acbed'],
  ['abd', 'up', 'abdce'],
  ['db', 'top', 'bdace'],
])('moves "%s" %s in "abcde" to give "%s"', (selection, direction, expectedOrder) => {
  expect(reorderIds([...'abcde'], new Set(selection), direction).join('')).toBe(expectedOrder);
});
