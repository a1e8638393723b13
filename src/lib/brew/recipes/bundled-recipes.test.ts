import { findBundledRecipe, listBundledRecipes } from './bundled-recipes';
import { getTemplateRatio, getTotalWaterG, scaleWater } from './recipe-template';
import { buildBrewSteps } from '../brew-steps';
import { BREW_METHOD_IDS } from '../catalog';
import { BREW_METHODS, getBrewMethod } from '../methods';

const RECIPES = BREW_METHOD_IDS.flatMap(listBundledRecipes);

function listTargetsG(recipeId, waterMl) {
  return buildBrewSteps(findBundledRecipe(recipeId), waterMl, {}).map(
    ({ target }) => target?.weightG ?? null,
  );
}

test('bundles one method per identifier', () => {
  expect(BREW_METHODS.map(({ id }) => id)).toEqual(BREW_METHOD_IDS);
});

test('bundles 27 recipes with distinct identifiers', () => {
  expect(new Set(RECIPES.map(({ id }) => id)).size).toBe(27);
});

test.each(BREW_METHOD_IDS)('offers at least three recipes for %s', (methodId) => {
  expect(listBundledRecipes(methodId).length).toBeGreaterThanOrEqual(3);
});

describe.each(RECIPES)('$id', (recipe) => {
  test('has a ratio within the range of its method', () => {
    const { ratioMin, ratioMax } = getBrewMethod(recipe.methodId);

    expect(getTemplateRatio(recipe)).toBeGreaterThanOrEqual(ratioMin);
    expect(getTemplateRatio(recipe)).toBeLessThanOrEqual(ratioMax);
  });

  test.each([10, 38.9, 333, 2000])('scales to parts that add up to %d g', (waterG) => {
    expect(getTotalWaterG(scaleWater(recipe, waterG))).toBeCloseTo(waterG, 6);
  });
});

test('scales the V60 pours to cumulative targets', () => {
  expect(listTargetsG('v60-one-cup', 320)).toEqual([64, 128, 192, 256, 320, null]);
});

test('scales the five pours of the 4:6 method', () => {
  expect(listTargetsG('v60-four-six', 225)).toEqual([45, 90, 135, 180, 225]);
});

test('deducts the ice from the water to pour', () => {
  expect(listTargetsG('v60-iced', 250)).toEqual([48, 150, null, null]);
});

test('adds the bypass water in a last step', () => {
  expect(listTargetsG('aeropress-bypass', 480)).toEqual([190, null, null, 290]);
});
