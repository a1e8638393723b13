import type { Database } from '@/db/database';
import type { BrewSetup } from '@/lib/brew/coffee-plan';

import { findLastBrewLog } from './brew-logs';
import { findCustomRecipe, getRecipeOrDefault } from './recipes';

/**
 * Prefills a brew from the last one of `methodId`, preferably of the same bean. The temperature is
 * the recipe's own unless that brew used the recipe in its current form.
 */
export function readDefaultSetup(
  database: Database,
  methodId: string,
  recipeId: string,
  beanId: string | null,
): BrewSetup {
  const lastLog =
    findLastBrewLog(database, methodId, beanId) ?? findLastBrewLog(database, methodId);
  const recipeUpdatedAt = findCustomRecipe(database, recipeId)?.updatedAt ?? 0;
  const isSameRecipe = lastLog?.recipeId === recipeId && lastLog.brewedAt >= recipeUpdatedAt;
  const { tempC } = isSameRecipe ? lastLog : getRecipeOrDefault(database, methodId, recipeId);
  return { beanId, grindSetting: lastLog?.grindSetting ?? null, tempC };
}
