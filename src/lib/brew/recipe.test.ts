import { calculateRecipe, getAmountRange } from './recipe';

test('derives the water from the coffee', () => {
  expect(calculateRecipe('v60', { basis: 'coffee', amount: 20, ratio: 16 }).waterMl).toBe(320);
});

test('derives the coffee from the water', () => {
  expect(calculateRecipe('v60', { basis: 'water', amount: 500, ratio: 16 }).coffeeG).toBe(31.3);
});

test('deducts 2 ml per gram from a filter yield', () => {
  expect(calculateRecipe('v60', { basis: 'coffee', amount: 20, ratio: 16 }).yieldMl).toBe(280);
});

test('calculates an espresso yield as dose times ratio', () => {
  expect(calculateRecipe('espresso', { basis: 'coffee', amount: 18.5, ratio: 2.1 }).yieldMl).toBe(
    38.9,
  );
});

test.each([
  ['water', 16, { min: 16, max: 1600 }],
  ['water', 20, { min: 20, max: 2000 }],
  ['water', 2, { min: 10, max: 200 }],
  ['coffee', 16, { min: 1, max: 100 }],
  ['coffee', 2, { min: 5, max: 100 }],
])('limits %s at 1:%d to %j', (basis, ratio, expectedRange) => {
  expect(getAmountRange(basis, ratio)).toEqual(expectedRange);
});
