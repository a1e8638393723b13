import { buildMonthGrid, shiftMonthKey } from './month-grid';

test('starts the grid on the Sunday before the first day', () => {
  expect(buildMonthGrid('2027-03', 0)[0][0]).toBe('2027-02-28');
});

test('starts the grid on the first day when the week starts on its weekday', () => {
  expect(buildMonthGrid('2027-03', 1)[0][0]).toBe('2027-03-01');
});

test('uses six weeks for a 31-day month that starts on the last weekday', () => {
  expect(buildMonthGrid('2027-05', 0)).toHaveLength(6);
});

test('shifts a month key across a year boundary', () => {
  expect(shiftMonthKey('2027-12', 1)).toBe('2028-01');
});
