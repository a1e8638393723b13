import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SoundVolumes } from '@/lib/ambience/volumes';

/** One row per changed field of `Settings`. */
export const settingEntries = sqliteTable('setting_entries', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});

export const soundMixes = sqliteTable('sound_mixes', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  volumes: text('volumes', { mode: 'json' }).$type<SoundVolumes>().notNull(),
  createdAt: integer('created_at').notNull(),
});
