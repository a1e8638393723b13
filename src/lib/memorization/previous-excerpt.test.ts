import { extractEndExcerpt, isSequenceContinuation } from './previous-excerpt';

test.each(['Item 2', 'Verse 12', 'Part 3', 'verse 2'])('treats "%s" as a continuation', (front) => {
  expect(isSequenceContinuation(front)).toBe(true);
});

test.each(['Verse 1', 'Part 2 of the heart', 'Nucleus'])(
  'does not treat "%s" as a continuation',
  (front) => {
    expect(isSequenceContinuation(front)).toBe(false);
  },
);

test('joins a short text into one line', () => {
  expect(extractEndExcerpt('seed by seed,\nto all her nooks.')).toBe(
    'seed by seed, to all her nooks.',
  );
});

test('starts the excerpt of a long text at a word boundary', () => {
  const text = 'The nuthatch walks the oak head down, and reads the bark as I read books.';

  expect(extractEndExcerpt(text)).toBe('…the oak head down, and reads the bark as I read books.');
});

test('keeps surrogate pairs intact in text without spaces', () => {
  expect(extractEndExcerpt('𠮷'.repeat(70) + '。')).toBe(`…${'𠮷'.repeat(59)}。`);
});
