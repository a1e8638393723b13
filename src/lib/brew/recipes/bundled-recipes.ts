import * as v from 'valibot';

import { recipeTemplateSchema } from './recipe-template';
import recipesJson from '../../../content/brew-recipes.json';

const bundledRecipeSchema = v.object({
  ...recipeTemplateSchema.entries,
  /** `null` for our own recipe. docs/brewing.md lists the sources. */
  author: v.nullable(v.string()),
});

type BundledRecipe = v.InferOutput<typeof bundledRecipeSchema>;

const BUNDLED_RECIPES = v.parse(v.array(bundledRecipeSchema), recipesJson);

export function listBundledRecipes(methodId: string): BundledRecipe[] {
  return BUNDLED_RECIPES.filter((recipe) => recipe.methodId === methodId);
}

export function findBundledRecipe(recipeId: string): BundledRecipe | undefined {
  return BUNDLED_RECIPES.find(({ id }) => id === recipeId);
}

export function getDefaultRecipe(methodId: string): BundledRecipe {
  const [recipe] = listBundledRecipes(methodId);
  if (!recipe) throw new Error(`brew-recipes.json has no entry for methodId "${methodId}"`);
  return recipe;
}
