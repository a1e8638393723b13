import { parseCorrectedSec, parseTimerInput } from './timer-input';

test.each([
  ['pagesPerCue', '1', 1],
  ['pagesPerCue', '10', 10],
  ['minutesPerCue', ' 0,5 ', 0.5],
  ['minutesPerCue', '30', 30],
  ['plannedMin', '1', 1],
  ['plannedMin', '180', 180],
  ['page', '1', 1],
  ['page', '99999', 99_999],
])('accepts %s "%s"', (fieldName, text, expectedValue) => {
  expect(parseTimerInput(fieldName, text)).toBe(expectedValue);
});

test.each([
  ['pagesPerCue', '0'],
  ['pagesPerCue', '11'],
  ['pagesPerCue', '1.5'],
  ['minutesPerCue', '0.4'],
  ['minutesPerCue', '30.1'],
  ['plannedMin', '0'],
  ['plannedMin', '181'],
  ['plannedMin', ''],
  ['page', '100000'],
  ['page', 'xii'],
])('rejects %s "%s"', (fieldName, text) => {
  expect(parseTimerInput(fieldName, text)).toBeNull();
});

test.each([
  ['12', 754],
  ['10', 600],
  ['0', null],
  ['', null],
])('corrects 754 seconds with "%s" minutes to %s', (minutesText, expectedSec) => {
  expect(parseCorrectedSec('readingMin', minutesText, 754)).toBe(expectedSec);
});
