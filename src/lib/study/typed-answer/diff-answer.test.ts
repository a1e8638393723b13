import { diffAnswer } from './diff-answer';

function formatRuns(runs) {
  return runs.map(({ text, isDifferent }) => (isDifferent ? `<${text}>` : text)).join('');
}

test('marks the missing letter of the answer', () => {
  expect(formatRuns(diffAnswer('mitocondria', 'Mitochondria').expectedRuns)).toBe('Mitoc<h>ondria');
});

test('keeps the letter case of the typed text', () => {
  expect(formatRuns(diffAnswer('LONDAN', 'London').typedRuns)).toBe('LOND<A>N');
});

test('compares with the closest alternative', () => {
  expect(diffAnswer('automobil', 'car; automobile').expectedForm).toBe('automobile');
});

test('reports a difference of accents only', () => {
  expect(diffAnswer('ete', 'été').isAccentOnly).toBe(true);
});

test('marks nothing in an unrelated word', () => {
  expect(diffAnswer('ribosome', 'nucleus')).toBeNull();
});
