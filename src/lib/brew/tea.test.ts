import { TEA_IDS } from './catalog';
import {
  calculateTeaGrams,
  countInfusions,
  getDefaultTeaProfile,
  listInfusions,
  TEA_TYPES,
} from './tea';
import { buildTeaTimeline, getNextInfusion } from './tea-plan';
import { buildTeaPlan } from '../../../test/builders/brew-builders';

function listDurationsSec(profile) {
  return listInfusions(profile).map(({ durationSec }) => durationSec);
}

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
  const plan = { ...buildTeaPlan('sencha', 'western'), infusionIndex: 1 };

  expect(buildTeaTimeline(plan).stepDurationsMs).toEqual([20_000]);
});

test('has no infusion after the last one', () => {
  expect(
    getNextInfusion({ ...buildTeaPlan('black', 'western'), infusionIndex: 1 }),
  ).toBeUndefined();
});

test('scales later Western infusions with an adjusted first one', () => {
  expect(listDurationsSec({ ...getDefaultTeaProfile('green', 'western'), steepSec: 60 })).toEqual([
    60, 75, 90,
  ]);
});

describe.each(['green', 'white', 'yellow', 'oolong', 'black', 'pu_erh'])('gongfu %s', (teaId) => {
  const profile = getDefaultTeaProfile(teaId, 'gongfu');

  test('starts with a rinse', () => {
    expect(listInfusions(profile)[0].number).toBeNull();
  });

  test('has at least eight infusions', () => {
    expect(countInfusions(profile)).toBeGreaterThanOrEqual(8);
  });
});

test('lengthens each gongfu infusion', () => {
  expect(listDurationsSec(getDefaultTeaProfile('oolong', 'gongfu'))).toEqual([
    5, 20, 25, 30, 35, 40, 45, 50, 55, 60,
  ]);
});

test('falls back to Western for a type without gongfu figures', () => {
  expect(getDefaultTeaProfile('herbal', 'gongfu')).toMatchObject({
    style: 'western',
    gramsPer100ml: 1,
  });
});
