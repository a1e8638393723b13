import { getRemainingDays } from './retention';
import { DAY_MS } from '../time/units';

test.each([
  [0, 30],
  [0.5, 30],
  [1, 29],
  [29.9, 1],
])('after %d days leaves %i', (elapsedDays, expectedDays) => {
  expect(getRemainingDays(0, elapsedDays * DAY_MS)).toBe(expectedDays);
});

test('leaves at most 30 days when the clock is set backwards', () => {
  expect(getRemainingDays(100 * DAY_MS, 0)).toBe(30);
});
