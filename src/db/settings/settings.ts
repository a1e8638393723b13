import * as v from 'valibot';

import type { Database, Transaction } from '@/db/database';
import { settingEntries } from '@/db/schema/preferences';
import { parseJson } from '@/lib/json/parse-json';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/lib/settings/settings';

const settingKeySchema = v.keyof(settingsSchema);

/** Returns the stored settings. An absent or invalid field takes its default value. */
export function readSettings(database: Database): Settings {
  const settings = { ...DEFAULT_SETTINGS };
  for (const { key, json } of database.select().from(settingEntries).all()) {
    if (!v.is(settingKeySchema, key)) continue;
    const value = parseJson(json, settingsSchema.entries[key]);
    if (value !== undefined) Object.assign(settings, { [key]: value });
  }
  return settings;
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
