import { parseDecimal } from './parse-decimal';

test.each([
  ['20.5', 20.5],
  ['20,5', 20.5],
  [' 20 ', 20],
  [',5', 0.5],
  ['20.', 20],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ',', '-3', '1e3', '0x10', '1.2.3', '20 g'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
