import { estimateRemainingSec } from './book';

test.each([
  [312, 880, 68_400],
  [850, 880, 3600],
  [880, 880, 0],
  [312, null, 0],
])('page %i of %s at 2 minutes a page leaves %i seconds', (currentPage, pageCount, expectedSec) => {
  expect(estimateRemainingSec({ currentPage, pageCount, pagesPerCue: 1, minutesPerCue: 2 })).toBe(
    expectedSec,
  );
});
