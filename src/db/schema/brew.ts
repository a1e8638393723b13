import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { BrewMethod } from '@/lib/brew/methods';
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
  methodId: text('method_id').notNull(),
  name: text('name').notNull(),
  ratio: real('ratio').notNull(),
  tempC: real('temp_c'),
  grind: text('grind').notNull(),
  steps: text('steps', { mode: 'json' }).$type<BrewMethod['steps']>().notNull(),
  createdAt: integer('created_at').notNull(),
});

export const customTeas = sqliteTable('custom_teas', {
  id: text('id').primaryKey(),
  /** The bundled type from which it was adjusted. */
  teaId: text('tea_id').notNull(),
  name: text('name').notNull(),
  gramsPer100ml: real('grams_per_100ml').notNull(),
  tempC: real('temp_c').notNull(),
  steepSec: integer('steep_sec').notNull(),
  createdAt: integer('created_at').notNull(),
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
  },
  (table) => [
    index('brew_logs_by_time').on(table.brewedAt),
    index('brew_logs_by_bean').on(table.beanId, table.brewedAt),
  ],
);

export type BrewLog = typeof brewLogs.$inferSelect;
