import { extractEndExcerpt } from './previous-excerpt';

test('returns the last line', () => {
  expect(extractEndExcerpt('seed by seed,\nto all her nooks.')).toBe('to all her nooks.');
});

test('extends a very short last line', () => {
  expect(extractEndExcerpt('seed by seed,\nshe said.')).toBe('seed by seed, she said.');
});

test('omits a stage direction', () => {
  expect(extractEndExcerpt('The oil is nearly gone.\n[He turns away.]')).toBe(
    'The oil is nearly gone.',
  );
});

test('keeps a line whole that is one word too long', () => {
  const line = 'Could beauty, my lord, have better commerce than with honesty?';

  expect(extractEndExcerpt(line)).toBe(line);
});

test('starts the excerpt of a long text at a word boundary', () => {
  const text = 'The nuthatch walks the oak head down, and reads the bark as I read books.';

  expect(extractEndExcerpt(text)).toBe('…the oak head down, and reads the bark as I read books.');
});

test('keeps surrogate pairs intact in text without spaces', () => {
  expect(extractEndExcerpt('𠮷'.repeat(70) + '。')).toBe(`…${'𠮷'.repeat(59)}。`);
});
