import { TEA_IDS } from './catalog';
import { buildTeaTimeline, calculateTeaGrams, getNextInfusion, TEA_TYPES } from './tea';

test('bundles one tea per identifier', () => {
  expect(TEA_TYPES.map(({ id }) => id)).toEqual(TEA_IDS);
});

test.each([
  [350, 1, 3.5],
  [350, 1.3, 4.6],
  [50, 2.3, 1.2],
  [344, 1, 3.4],
])('calculates %d ml at %d g per 100 ml as %d g', (volumeMl, gramsPer100ml, expectedG) => {
  expect(calculateTeaGrams(volumeMl, gramsPer100ml)).toBe(expectedG);
});

test('times a later infusion with its own duration', () => {
  const timeline = buildTeaTimeline({ teaId: 'sencha', volumeMl: 200, infusionIndex: 1 });

  expect(timeline.stepDurationsMs).toEqual([20_000]);
});

test('has no infusion after the last one', () => {
  expect(getNextInfusion({ teaId: 'black', volumeMl: 200, infusionIndex: 1 })).toBeUndefined();
});
