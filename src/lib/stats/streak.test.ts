import { calculateStreak } from './streak';
import { getDayKey } from '../time/day-key';

function buildActivities(...dayKeys) {
  return dayKeys.map((date) => ({ date, cardsStudied: 1, readingSec: 0, focusSec: 0 }));
}

function getZonedDayKey(isoTime, timeZone) {
  return new Date(isoTime).toLocaleDateString('sv-SE', { timeZone });
}

test('is 0 without activity', () => {
  expect(calculateStreak([], '2027-03-01')).toBe(0);
});

test('counts consecutive days that end today, in any order', () => {
  expect(
    calculateStreak(buildActivities('2027-02-28', '2027-03-01', '2027-02-27'), '2027-03-01'),
  ).toBe(3);
});

test('stops at a missed day', () => {
  expect(
    calculateStreak(buildActivities('2027-02-26', '2027-02-27', '2027-03-01'), '2027-03-01'),
  ).toBe(1);
});

test.each([
  [{ cardsStudied: 1, readingSec: 0, focusSec: 0 }, 1],
  [{ cardsStudied: 0, readingSec: 30, focusSec: 30 }, 1],
  [{ cardsStudied: 0, readingSec: 30, focusSec: 29 }, 0],
])('counts a day with %j as %i', (counts, expectedStreak) => {
  expect(calculateStreak([{ date: '2027-03-01', ...counts }], '2027-03-01')).toBe(expectedStreak);
});

test('keeps yesterday’s streak while today is below the threshold', () => {
  const today = { date: '2027-03-01', cardsStudied: 0, readingSec: 10, focusSec: 0 };

  expect(calculateStreak([...buildActivities('2027-02-28'), today], '2027-03-01')).toBe(1);
});

test.each([
  ['2027-03-01T23:59:59.999-05:00', 2],
  ['2027-03-02T00:00:00.000-05:00', 0],
])('at %s, a streak that ended on 28 February is %i', (isoTime, expectedStreak) => {
  expect(
    calculateStreak(buildActivities('2027-02-27', '2027-02-28'), getDayKey(Date.parse(isoTime))),
  ).toBe(expectedStreak);
});

test.each([
  ['midnight', ['2026-12-31T23:59-05:00', '2027-01-01T00:00-05:00'], 2],
  [
    'the 23-hour day',
    ['2027-03-13T23:59-05:00', '2027-03-14T12:00-04:00', '2027-03-15T00:00-04:00'],
    3,
  ],
  [
    'the 25-hour day',
    ['2027-11-06T00:00-04:00', '2027-11-07T23:59-05:00', '2027-11-08T23:59-05:00'],
    3,
  ],
  ['a leap day', ['2028-02-28T09:00-05:00', '2028-02-29T09:00-05:00', '2028-03-01T09:00-05:00'], 3],
])('continues across %s', (_, isoTimes, expectedStreak) => {
  const dayKeys = isoTimes.map((isoTime) => getDayKey(Date.parse(isoTime)));

  expect(calculateStreak(buildActivities(...dayKeys), dayKeys.at(-1))).toBe(expectedStreak);
});

test('continues after a change to a time zone that is a day ahead', () => {
  const activities = buildActivities(
    '2027-02-28',
    getZonedDayKey('2027-03-01T20:00Z', 'America/New_York'),
  );

  expect(calculateStreak(activities, getZonedDayKey('2027-03-01T20:00Z', 'Asia/Tokyo'))).toBe(2);
});

test('counts up to today after a change to a time zone that is a day behind', () => {
  const activities = buildActivities(
    '2027-02-28',
    '2027-03-01',
    getZonedDayKey('2027-03-01T20:00Z', 'Asia/Tokyo'),
  );

  expect(calculateStreak(activities, getZonedDayKey('2027-03-02T03:00Z', 'Pacific/Honolulu'))).toBe(
    2,
  );
});

test('ignores days after a clock that was set backwards', () => {
  expect(calculateStreak(buildActivities('2027-02-28', '2027-03-01'), '2026-03-01')).toBe(0);
});
