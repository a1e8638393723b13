import { eq, sql } from 'drizzle-orm';
import * as v from 'valibot';

import type { Database, Transaction } from '@/db/database';
import { settingEntries } from '@/db/schema/preferences';
import { prepareOnce } from '@/db/sql/prepare-once';
import { parseJson } from '@/lib/json/parse-json';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/lib/settings/settings';

const settingKeySchema = v.keyof(settingsSchema);

/** A field that is absent from `entries`, or invalid, takes its default value. */
function parseSettings(entries: (typeof settingEntries.$inferSelect)[]): Settings {
  const settings = { ...DEFAULT_SETTINGS };
  for (const { key, json } of entries) {
    if (!v.is(settingKeySchema, key)) continue;
    const value = parseJson(json, settingsSchema.entries[key]);
    if (value !== undefined) Object.assign(settings, { [key]: value });
  }
  return settings;
}

export function readSettings(database: Database): Settings {
  return parseSettings(database.select().from(settingEntries).all());
}

const getEntryQuery = prepareOnce((database) =>
  database
    .select()
    .from(settingEntries)
    .where(eq(settingEntries.key, sql.placeholder('key')))
    .prepare(),
);

export function readSetting<Key extends keyof Settings>(
  database: Database,
  key: Key,
): Settings[Key] {
  return parseSettings(getEntryQuery(database).all({ key }))[key];
}

export function writeSettings({ database }: Transaction, changes: Partial<Settings>): void {
  for (const [key, value] of Object.entries(changes)) {
    const json = JSON.stringify(value);
    database
      .insert(settingEntries)
      .values({ key, json })
      .onConflictDoUpdate({ target: settingEntries.key, set: { json } })
      .run();
  }
}
