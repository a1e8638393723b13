import { getPacerProgress, getPagesPerHour, suggestPace } from './pacer';

test.each([
  [-1, 0, 84],
  [0, 0, 84],
  [119_999, 0, 84],
  [120_000, 1, 87],
  [360_000, 3, 93],
])('after %i ms counts %i cues on page %i', (elapsedMs, cueCount, expectedPage) => {
  const plan = { startPage: 84, pagesPerCue: 3, minutesPerCue: 2 };

  expect(getPacerProgress(plan, elapsedMs)).toEqual({ cueCount, expectedPage });
});

test('counts a cue on time when the interval has float error', () => {
  const plan = { startPage: 1, pagesPerCue: 1, minutesPerCue: 8.3 };

  expect(getPacerProgress(plan, 498_000).cueCount).toBe(1);
});

test('converts a pace to pages per hour', () => {
  expect(getPagesPerHour({ pagesPerCue: 2, minutesPerCue: 3 })).toBe(40);
});

test.each([
  ['rounds to a tenth of a minute', 101_000, 1, { pagesPerCue: 1, minutesPerCue: 1.7 }],
  ['keeps the pages per cue', 90_000, 2, { pagesPerCue: 2, minutesPerCue: 3 }],
  ['adds pages below the minimum interval', 12_000, 1, { pagesPerCue: 3, minutesPerCue: 0.6 }],
  ['removes pages above the maximum interval', 420_000, 10, { pagesPerCue: 4, minutesPerCue: 28 }],
  ['stops at the fastest pace', 100, 1, { pagesPerCue: 10, minutesPerCue: 0.5 }],
  ['stops at the slowest pace', 3_600_000, 2, { pagesPerCue: 1, minutesPerCue: 30 }],
])('a suggested pace %s', (_, msPerPage, pagesPerCue, expectedPace) => {
  expect(suggestPace(msPerPage, pagesPerCue)).toEqual(expectedPace);
});
