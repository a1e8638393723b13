import { estimateEndPage, getActualMsPerPage } from './reading-result';

test('divides the duration by the pages read', () => {
  expect(getActualMsPerPage({ startPage: 10, actualPage: 14, durationSec: 360 })).toBe(90_000);
});

test.each([
  ['no page was entered', null, 360],
  ['no page was read', 10, 360],
  ['no time has passed', 14, 0],
])('has no pace when %s', (_, actualPage, durationSec) => {
  expect(getActualMsPerPage({ startPage: 10, actualPage, durationSec })).toBeNull();
});

test.each([
  [null, 25],
  [40, 40],
])(
  'with the entered page %s, 8 hours corrected to 30 minutes end on page %i',
  (actualPage, expectedPage) => {
    expect(
      estimateEndPage({ startPage: 10, expectedPage: 250, actualPage, durationSec: 28_800 }, 1800),
    ).toBe(expectedPage);
  },
);
