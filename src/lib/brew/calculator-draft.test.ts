import * as v from 'valibot';

import { brewPreferencesSchema } from './brew-preferences';
import { changeDraftBasis, createDraft, evaluateDraft } from './calculator-draft';
import { getBrewMethod } from './methods';
import { coffeeRecipeSchema } from './recipe';
import { getDefaultRecipe } from './recipes/bundled-recipes';
import { convertRange } from './units';

const V60 = getDefaultRecipe('v60');

/** Returns a draft for the lowest and the highest accepted amount at each ratio of `method`. */
function listBoundaryDrafts(method, unitSystem, basis) {
  const drafts = [];
  for (let ratioTenths = method.ratioMin * 10; ratioTenths <= method.ratioMax * 10; ratioTenths++) {
    const draft = createDraft(getDefaultRecipe(method.id), unitSystem, {
      basis,
      amount: 1,
      ratio: ratioTenths / 10,
    });
    const { min, max } = convertRange(evaluateDraft(draft).metricRange, draft.unit);
    drafts.push({ ...draft, text: String(min) }, { ...draft, text: String(max) });
  }
  return drafts;
}

test.each([
  ['v60', 240],
  ['chemex', 500],
  ['aeropress', 200],
  ['french_press', 500],
  ['clever', 250],
])('starts %s with %d ml', (methodId, expectedMl) => {
  expect(evaluateDraft(createDraft(getDefaultRecipe(methodId), 'g_ml')).recipe.waterMl).toBe(
    expectedMl,
  );
});

test('opens the lowest amount of water as valid ounces', () => {
  expect(createDraft(V60, 'oz', { basis: 'water', amount: 16, ratio: 16 }).text).toBe('0.6');
});

test('keeps the values of version 1 preferences', () => {
  const preferences = {
    isCueEnabled: false,
    lastInputs: { v60: { basis: 'coffee', amount: 20, ratio: 15 } },
    teaId: 'oolong',
    teaVolumeMl: 350,
  };

  expect(v.parse(brewPreferencesSchema, preferences)).toMatchObject(preferences);
});

test('clamps a saved ratio to the range of the method', () => {
  expect(createDraft(V60, 'g_ml', { basis: 'coffee', amount: 20, ratio: 2 }).ratio).toBe(10);
});

test.each([
  ['g_ml', '320'],
  ['oz', '10.8'],
])('converts 20 g to the same recipe from water in %s', (unitSystem, expectedText) => {
  const draft = { ...createDraft(V60, unitSystem), text: '20' };

  expect(changeDraftBasis(draft, 'water').text).toBe(expectedText);
});

test('replaces an invalid amount with the default dose when the basis changes', () => {
  const draft = { ...createDraft(V60, 'g_ml'), text: '' };

  expect(changeDraftBasis(draft, 'water').text).toBe('240');
});

describe.each([
  ['v60', 'g_ml', 'coffee'],
  ['v60', 'g_ml', 'water'],
  ['v60', 'oz', 'water'],
  ['chemex', 'g_ml', 'water'],
  ['espresso', 'g_ml', 'coffee'],
  ['espresso', 'g_ml', 'water'],
])('at the limits of %s in %s from %s', (methodId, unitSystem, basis) => {
  const evaluations = listBoundaryDrafts(getBrewMethod(methodId), unitSystem, basis).map(
    evaluateDraft,
  );

  test('produces recipes that a saved timer can restore', () => {
    expect(evaluations.filter(({ recipe }) => !v.is(coffeeRecipeSchema, recipe))).toEqual([]);
  });

  test('produces inputs that the settings can restore', () => {
    const { lastInputs } = brewPreferencesSchema.entries;

    expect(evaluations.filter(({ input }) => !v.is(lastInputs, { [methodId]: input }))).toEqual([]);
  });
});
