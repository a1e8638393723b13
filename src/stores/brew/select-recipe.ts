import { getRecipeOrDefault } from '@/db/brew/recipes';
import type { BrewLog } from '@/db/schema/brew';
import { i18n } from '@/i18n/i18n';
import type { CalculatorInput } from '@/lib/brew/brew-preferences';
import { inferCalculatorInput } from '@/lib/brew/logged-brew';
import type { RecipeTemplate } from '@/lib/brew/recipes/recipe-template';

import type { CoreRuntime } from '../core-runtime';

/**
 * Makes the calculator of `methodId` open the recipe `id`, with `input` or else with the recipe's
 * own amounts. Returns whether that was saved.
 */
export function selectRecipe(
  { settingsStore }: CoreRuntime,
  { id, methodId }: Pick<RecipeTemplate, 'id' | 'methodId'>,
  input?: CalculatorInput,
): boolean {
  const { settings, updateSettings } = settingsStore.getState();
  const recipeIds = { ...settings.brew.recipeIds, [methodId]: id };
  const lastInputs = { ...settings.brew.lastInputs };
  if (input) lastInputs[methodId] = input;
  else delete lastInputs[methodId];
  return updateSettings({ brew: { ...settings.brew, recipeIds, lastInputs } });
}

/** Selects the recipe and the amounts of `log`. Returns whether that was saved. */
export function selectLoggedRecipe(core: CoreRuntime, log: BrewLog): boolean {
  const template = getRecipeOrDefault(core.database, log.methodId, log.recipeId);
  if (log.recipeName !== null && log.recipeId !== template.id) {
    const names = { deletedName: log.recipeName, name: template.name };
    core.showToast({ message: i18n.t('brew.recipes.replaced', names) });
  }
  return selectRecipe(core, template, inferCalculatorInput(template, log));
}
