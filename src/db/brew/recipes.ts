import { desc, eq } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { customRecipes, type CustomRecipe } from '@/db/schema/brew';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import {
  findBundledRecipe,
  getDefaultRecipe,
  listBundledRecipes,
} from '@/lib/brew/recipes/bundled-recipes';
import type { RecipeTemplate } from '@/lib/brew/recipes/recipe-template';

/** Returns the custom recipes of `methodId`, the last edited first, then its bundled ones. */
export function listRecipes(
  database: Database,
  methodId: RecipeTemplate['methodId'],
): RecipeTemplate[] {
  const recipes = database
    .select()
    .from(customRecipes)
    .where(eq(customRecipes.methodId, methodId))
    .orderBy(desc(customRecipes.updatedAt))
    .all();
  return [...recipes, ...listBundledRecipes(methodId)];
}

export function findCustomRecipe(database: Database, recipeId: string): CustomRecipe | undefined {
  return database.select().from(customRecipes).where(eq(customRecipes.id, recipeId)).get();
}

export function findRecipe(database: Database, recipeId: string): RecipeTemplate | undefined {
  return findBundledRecipe(recipeId) ?? findCustomRecipe(database, recipeId);
}

/** Returns the default recipe of `methodId` unless `recipeId` names one of its existing recipes. */
export function getRecipeOrDefault(
  database: Database,
  methodId: string,
  recipeId: string | null | undefined,
): RecipeTemplate {
  const template = recipeId ? findRecipe(database, recipeId) : undefined;
  return template?.methodId === methodId ? template : getDefaultRecipe(methodId);
}

/** Updates the recipe `id`, or inserts a new one without it. Returns the identifier. */
export function saveCustomRecipe(
  { database, generateId, now }: Transaction,
  template: Omit<RecipeTemplate, 'id'>,
  id: string = generateId(),
): string {
  const values = {
    ...template,
    id,
    name: replaceNulCharacters(template.name),
    grind: replaceNulCharacters(template.grind),
    preparation: replaceNulCharacters(template.preparation),
    updatedAt: now,
  };
  database
    .insert(customRecipes)
    .values(values)
    .onConflictDoUpdate({ target: customRecipes.id, set: values })
    .run();
  return id;
}

export function deleteCustomRecipe({ database }: Transaction, recipeId: string): void {
  database.delete(customRecipes).where(eq(customRecipes.id, recipeId)).run();
}
