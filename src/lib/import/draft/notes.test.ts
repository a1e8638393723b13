import { createNotes, editNotes } from './notes';

test.each([
  [20_000, false],
  [20_001, true],
])('gives a file of %i characters isSummarized %s', (length, isSummarized) => {
  expect(createNotes('a'.repeat(length), 'notes.txt').isSummarized).toBe(isSummarized);
});

test.each([
  [20_000, false],
  [20_001, true],
])('gives a paste of %i characters isSummarized %s', (length, isSummarized) => {
  expect(editNotes(createNotes(''), 'a'.repeat(length)).isSummarized).toBe(isSummarized);
});

test('keeps the text box when a keystroke passes 20,000 characters', () => {
  expect(editNotes(createNotes('a'.repeat(20_000)), 'a'.repeat(20_001)).isSummarized).toBe(false);
});

test('drops the file name once its text is deleted', () => {
  expect(editNotes(createNotes('a: b', 'notes.txt'), '').fileName).toBeNull();
});
