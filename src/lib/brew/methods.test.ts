import { listBrewSteps } from './brew-steps';
import { BREW_METHOD_IDS } from './catalog';
import { BREW_METHODS } from './methods';
import { V60_RECIPE } from '../../../test/builders/brew-builders';

test('bundles one method per identifier', () => {
  expect(BREW_METHODS.map(({ id }) => id)).toEqual(BREW_METHOD_IDS);
});

describe.each(BREW_METHODS)('$name', (method) => {
  const steps = listBrewSteps({ ...V60_RECIPE, methodId: method.id });

  test('starts at second 0', () => {
    expect(method.steps[0].startSec).toBe(0);
  });

  test('has steps that ascend in time', () => {
    expect(steps.filter(({ durationMs }) => durationMs <= 0)).toEqual([]);
  });

  test('never lowers the cumulative water', () => {
    const fractions = method.steps.map(({ waterFraction }) => waterFraction);

    expect(fractions.filter((fraction, index) => fraction < fractions[index - 1])).toEqual([]);
  });

  test('ends at the full water amount', () => {
    expect(steps.findLast(({ targetMl }) => targetMl !== null).targetMl).toBe(320);
  });

  test('has a default ratio within its range', () => {
    expect(method.defaultRatio).toBeGreaterThanOrEqual(method.ratioMin);
    expect(method.defaultRatio).toBeLessThanOrEqual(method.ratioMax);
  });
});

test('scales the V60 pours to cumulative targets', () => {
  const targetsMl = listBrewSteps(V60_RECIPE).map(({ targetMl }) => targetMl);

  expect(targetsMl).toEqual([64, 128, 192, 256, 320, null]);
});
