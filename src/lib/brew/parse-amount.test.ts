import { parseAmount } from './parse-amount';
import { COFFEE_RANGE_G, WATER_RANGE_ML } from './ranges';

test.each([
  ['1', 1],
  ['100', 100],
  [' 20,5 ', 20.5],
  ['1,500', 1.5],
])('parses "%s" as %d g', (text, expectedG) => {
  expect(parseAmount(text, 'g', COFFEE_RANGE_G)).toBe(expectedG);
});

test.each(['', '0.9', '100.1', '-5', '1e1', 'twenty'])('rejects "%s" as a dose', (text) => {
  expect(parseAmount(text, 'g', COFFEE_RANGE_G)).toBeUndefined();
});

test.each(['1600', '1,600', '1.600', '1 600'])('parses "%s" as 1600 ml', (text) => {
  expect(parseAmount(text, 'ml', WATER_RANGE_ML)).toBe(1600);
});

test('converts ounces to milliliters', () => {
  expect(parseAmount('10', 'oz', WATER_RANGE_ML)).toBeCloseTo(295.735, 3);
});
