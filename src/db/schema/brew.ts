import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TASTES } from '@/lib/brew/tastes';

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
  },
  (table) => [index('brew_logs_by_time').on(table.brewedAt)],
);

export type BrewLog = typeof brewLogs.$inferSelect;
