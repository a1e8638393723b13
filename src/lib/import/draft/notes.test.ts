import { EMPTY_DRAFT } from './import-draft';
import { createTextNotes, editNotes, findChangedLineIndex, replaceNotes } from './notes';

function buildDraft(text, overrides = {}) {
  return { ...EMPTY_DRAFT, ...createTextNotes(text, true), ...overrides };
}

test.each([
  [20_000, false],
  [20_001, true],
])('gives a paste of %i characters isSummarized %s', (length, isSummarized) => {
  expect(editNotes(EMPTY_DRAFT, 'a'.repeat(length)).notes.isSummarized).toBe(isSummarized);
});

test('keeps the text box when a keystroke passes 20,000 characters', () => {
  const draft = editNotes(buildDraft('a'.repeat(20_000)), 'a'.repeat(20_001));

  expect(draft.notes.isSummarized).toBe(false);
});

test('drops the table options once the text is deleted', () => {
  const draft = buildDraft('a,b', { parseOptions: { table: { hasHeader: true } } });

  expect(editNotes(draft, '').parseOptions).toEqual({});
});

test('keeps a format that was chosen before the first notes', () => {
  const draft = replaceNotes(buildDraft('', { format: 'verse' }), createTextNotes('a', true));

  expect(draft.format).toBe('verse');
});

test('finds the line that was edited', () => {
  expect(findChangedLineIndex('a\nb\nc', 'a\nbb\nc')).toBe(1);
});
