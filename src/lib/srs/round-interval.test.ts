import { roundInterval } from './round-interval';

test.each([
  [10 / 1440, 10, 'minute'],
  [14.4 / 1440, 14, 'minute'],
  [0.25, 6, 'hour'],
  [1, 1, 'day'],
  [4.8, 4.8, 'day'],
  [15.6, 16, 'day'],
  [45, 1.5, 'month'],
  [36_500, 100, 'year'],
])('rounds %d days to %d in the unit %s', (intervalDays, count, unit) => {
  expect(roundInterval(intervalDays)).toEqual({ unit, count });
});
