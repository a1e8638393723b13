import { convertMlToOunces, convertRange, convertTemperature } from './units';

test('converts 29.5735 ml to 1 oz', () => {
  expect(convertMlToOunces(29.5735)).toBe(1);
});

test('rounds a converted range inward', () => {
  expect(convertRange({ min: 10, max: 2000 }, 'oz')).toEqual({ min: 0.4, max: 67.6 });
});

test('converts 93 °C to 199 °F', () => {
  expect(convertTemperature(93, 'oz')).toBe(199);
});
