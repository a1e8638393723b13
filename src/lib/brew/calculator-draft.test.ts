import * as v from 'valibot';

import { brewPreferencesSchema } from './brew-preferences';
import { changeDraftBasis, createDraft, evaluateDraft } from './calculator-draft';
import { getBrewMethod } from './methods';
import { coffeeRecipeSchema } from './recipe';
import { convertRange } from './units';

const V60 = getBrewMethod('v60');

/** Returns a draft for the lowest and the highest accepted amount at each ratio of `method`. */
function listBoundaryDrafts(method, unitSystem, basis) {
  const drafts = [];
  for (let ratioTenths = method.ratioMin * 10; ratioTenths <= method.ratioMax * 10; ratioTenths++) {
    const draft = createDraft(method, unitSystem, { basis, amount: 1, ratio: ratioTenths / 10 });
    const { min, max } = convertRange(evaluateDraft(draft).metricRange, draft.unit);
    drafts.push({ ...draft, text: String(min) }, { ...draft, text: String(max) });
  }
  return drafts;
}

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
