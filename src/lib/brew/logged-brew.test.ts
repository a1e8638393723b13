import { inferCalculatorInput } from './logged-brew';
import { getDefaultRecipe } from './recipes/bundled-recipes';
import { ESPRESSO_RECIPE } from '../../../test/builders/brew-builders';

test.each([
  ['v60', 20, 320, 16, { basis: 'coffee', amount: 20 }],
  ['v60', 31.3, 500, 16, { basis: 'water', amount: 500 }],
  ['chemex', 30, 500, 16.7, { basis: 'coffee', amount: 30 }],
  ['chemex', 30, 501, 16.7, { basis: 'coffee', amount: 30 }],
])(
  'repeats a %s of %d g and %d ml at 1:%d from %j',
  (methodId, coffeeG, waterMl, ratio, expectedInput) => {
    const log = { methodId, coffeeG, waterMl, ratio };

    expect(inferCalculatorInput(getDefaultRecipe(methodId), log)).toMatchObject(expectedInput);
  },
);

test.each([
  [41.5, 2.3],
  [2000, 3],
])('repeats an 18 g shot that weighed %d g at 1:%d', (yieldMl, expectedRatio) => {
  const log = { ...ESPRESSO_RECIPE, yieldMl };

  expect(inferCalculatorInput(getDefaultRecipe('espresso'), log).ratio).toBe(expectedRatio);
});
