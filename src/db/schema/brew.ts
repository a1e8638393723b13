import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BREW_METHOD_IDS, TEA_IDS, TEA_STYLES } from '@/lib/brew/catalog';
import type { RecipeStep } from '@/lib/brew/recipes/recipe-template';
import { TASTES } from '@/lib/brew/tastes';

export const beans = sqliteTable('beans', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  roaster: text('roaster'),
  /** A day key. */
  roastDate: text('roast_date'),
  bagWeightG: real('bag_weight_g'),
  createdAt: integer('created_at').notNull(),
});

export const customRecipes = sqliteTable('custom_recipes', {
  id: text('id').primaryKey(),
  methodId: text('method_id', { enum: BREW_METHOD_IDS }).notNull(),
  name: text('name').notNull(),
  coffeeG: real('coffee_g').notNull(),
  tempC: real('temp_c'),
  grind: text('grind').notNull(),
  iceG: real('ice_g').notNull(),
  bypassG: real('bypass_g').notNull(),
  preparation: text('preparation').notNull(),
  steps: text('steps', { mode: 'json' }).$type<RecipeStep[]>().notNull(),
  updatedAt: integer('updated_at').notNull(),
});

export const customTeas = sqliteTable('custom_teas', {
  id: text('id').primaryKey(),
  /** The bundled type from which it was adjusted. */
  teaId: text('tea_id', { enum: TEA_IDS }).notNull(),
  style: text('style', { enum: TEA_STYLES }).notNull(),
  name: text('name').notNull(),
  gramsPer100ml: real('grams_per_100ml').notNull(),
  tempC: real('temp_c').notNull(),
  steepSec: integer('steep_sec').notNull(),
});

export const brewLogs = sqliteTable(
  'brew_logs',
  {
    id: text('id').primaryKey(),
    methodId: text('method_id').notNull(),
    coffeeG: real('coffee_g').notNull(),
    waterMl: real('water_ml').notNull(),
    yieldMl: real('yield_ml').notNull(),
    ratio: real('ratio').notNull(),
    rating: integer('rating'),
    taste: text('taste', { enum: TASTES }),
    note: text('note'),
    brewedAt: integer('brewed_at').notNull(),
    /** The local day of `brewedAt`, stored so that a time zone change does not move it. */
    dayKey: text('day_key').notNull(),
    beanId: text('bean_id').references(() => beans.id, { onDelete: 'set null' }),
    durationSec: integer('duration_sec'),
    grindSetting: text('grind_setting'),
    tempC: real('temp_c'),
    /** A bundled or custom recipe, which may have been deleted since. */
    recipeId: text('recipe_id'),
    /** The name of the recipe at `brewedAt`. */
    recipeName: text('recipe_name'),
  },
  (table) => [
    index('brew_logs_by_time').on(table.brewedAt),
    // `coffeeG` lets the index cover the sum of a bean's doses.
    index('brew_logs_by_bean').on(table.beanId, table.methodId, table.brewedAt, table.coffeeG),
    index('brew_logs_by_rating').on(table.beanId, table.methodId, table.rating, table.brewedAt),
  ],
);

export type Bean = typeof beans.$inferSelect;
export type BrewLog = typeof brewLogs.$inferSelect;
export type CustomRecipe = typeof customRecipes.$inferSelect;
export type CustomTea = typeof customTeas.$inferSelect;
