import { formatCountdown, formatElapsed } from './format-duration';

test.each([
  [-5, '0:00'],
  [59_999, '0:59'],
  [252_000, '4:12'],
  [3_723_000, '1:02:03'],
])('formats %i elapsed milliseconds as %s', (elapsedMs, expectedText) => {
  expect(formatElapsed(elapsedMs)).toBe(expectedText);
});

test('rounds a countdown up to the next second', () => {
  expect(formatCountdown(1)).toBe('0:01');
});
