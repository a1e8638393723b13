import { getDayKey, shiftDayKey } from './day-key';

test('uses the local date one minute before midnight', () => {
  expect(getDayKey(new Date(2027, 2, 1, 23, 59))).toBe('2027-03-01');
});

test('shifts across a year boundary', () => {
  expect(shiftDayKey('2027-01-01', -1)).toBe('2026-12-31');
});
