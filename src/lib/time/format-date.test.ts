import { formatDate } from './format-date';

const EVENING = new Date(2027, 2, 1, 19, 30);

test('formats a time on a 12-hour clock', () => {
  expect(formatDate(EVENING, 'time', { languageTag: 'en-US', is24HourClock: false })).toMatch(
    /^7:30\sPM$/,
  );
});

test('formats a time on a 24-hour clock', () => {
  expect(formatDate(EVENING, 'time', { languageTag: 'en-US', is24HourClock: true })).toBe('19:30');
});

test('uses the regional order of an English locale', () => {
  expect(formatDate(EVENING, 'monthDay', { languageTag: 'en-GB', is24HourClock: true })).toBe(
    '1 Mar',
  );
});

test('uses English names under another language', () => {
  expect(formatDate(EVENING, 'weekday', { languageTag: 'de-DE', is24HourClock: true })).toBe(
    'Monday',
  );
});
