import * as v from 'valibot';

import { BREW_METHOD_IDS } from '@/lib/brew/catalog';
import { findBundledRecipe, listBundledRecipes } from '@/lib/brew/recipes/bundled-recipes';
import { recipeTemplateSchema, scaleWater } from '@/lib/brew/recipes/recipe-template';

import { evaluateRecipeDraft } from './evaluate-recipe-draft';
import { applyWaterAmounts, createRecipeDraft, moveStep } from './recipe-draft';

/** 20 g of coffee and five pours of 60 g. */
const SOURCE = findBundledRecipe('v60-four-six');
const DRAFT = createRecipeDraft(SOURCE, 'g_ml');
const [FIRST_STEP, ...LATER_STEPS] = DRAFT.steps;

function evaluateChanges(changes) {
  return evaluateRecipeDraft({ ...DRAFT, ...changes }, SOURCE, 'g_ml');
}

test.each(BREW_METHOD_IDS.flatMap(listBundledRecipes))(
  'accepts an unchanged copy of $id in °F',
  (recipe) => {
    const evaluation = evaluateRecipeDraft(createRecipeDraft(recipe, 'oz'), recipe, 'oz');

    expect(evaluation).toMatchObject({
      problem: null,
      template: v.parse(recipeTemplateSchema, recipe),
    });
  },
);

test('reports pours that do not add up', () => {
  expect(evaluateChanges({ steps: LATER_STEPS })).toMatchObject({
    problem: 'waterMismatch',
    actualWaterG: 240,
    expectedWaterG: 300,
  });
});

test.each(['iceG', 'bypassG'])('counts %s as water', (fieldName) => {
  expect(evaluateChanges({ steps: LATER_STEPS, [fieldName]: '60' }).problem).toBeNull();
});

test('scales the pours to a changed dose and ratio', () => {
  const draft = { ...DRAFT, coffeeG: '17,5', ratio: '16.3' };
  const { template, expectedWaterG } = evaluateChanges(draft);

  const scaledDraft = applyWaterAmounts(draft, scaleWater(template, expectedWaterG));

  expect(evaluateChanges(scaledDraft)).toMatchObject({ problem: null, actualWaterG: 285 });
});

test('requires a pour', () => {
  expect(evaluateChanges({ iceG: '300', steps: [{ ...FIRST_STEP, waterG: '' }] }).problem).toBe(
    'noPour',
  );
});

test.each([
  ['name', ' ', 'Enter a name.'],
  ['ratio', '9.9', 'Enter 10 to 20.'],
  ['coffeeG', '101', 'Enter 1 to 100\u00A0g.'],
  ['temperature', '101', 'Enter 0 to 100\u00A0°C.'],
  ['iceG', '-5', 'Enter 0 to 2,000\u00A0g.'],
])('rejects the %s "%s"', (fieldName, text, expectedError) => {
  expect(evaluateChanges({ [fieldName]: text }).fields[fieldName].error).toBe(expectedError);
});

test('rejects a step of 0 seconds', () => {
  expect(
    evaluateChanges({ steps: [{ ...FIRST_STEP, durationSec: '0' }, ...LATER_STEPS] }).problem,
  ).toBe('invalidField');
});

test('moves a step', () => {
  expect(moveStep(DRAFT.steps, FIRST_STEP, 1).map(({ key }) => key)).toEqual([1, 0, 2, 3, 4]);
});
