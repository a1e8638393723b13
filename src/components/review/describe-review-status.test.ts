import { describeReviewStatus } from './describe-review-status';
import { TEST_START_TIME } from '../../../test/fakes/clock.fake';

const locale = { languageTag: 'en-US', is24HourClock: true };

test.each([
  [1, 1, '1 card due'],
  [24, 3, '24 cards due in 3 sets'],
  [10_000, null, '10,000 cards due'],
  [10_001, null, '10,000+ cards due'],
])('describes dueCount %i with setCount %s as "%s"', (dueCount, setCount, expectedText) => {
  expect(describeReviewStatus({ kind: 'due', dueCount, setCount }, TEST_START_TIME, locale)).toBe(
    expectedText,
  );
});

test.each([
  ['2027-03-01T13:10:20', 'Next review today at 13:11'],
  ['2027-03-01T23:59:30', 'Next review tomorrow at 00:00'],
  ['2027-03-05T13:00:00', 'Next review Mar 5 at 13:00'],
  ['2028-03-05T13:00:00', 'Next review Mar 5, 2028 at 13:00'],
])('describes a next review at %s as "%s"', (dueTime, expectedText) => {
  const nextReview = { kind: 'scheduled', dueAt: Date.parse(dueTime) };

  expect(describeReviewStatus({ kind: 'nothingDue', nextReview }, TEST_START_TIME, locale)).toBe(
    expectedText,
  );
});
