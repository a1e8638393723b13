import { getTableColumns, sql } from 'drizzle-orm';
import type { SelectedFieldsFlat, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import { cards } from '@/db/schema/library';
import { settingEntries } from '@/db/schema/preferences';
import { readSettings } from '@/db/settings/settings';
import type { Snapshot } from '@/lib/backup/backup-schema';

import { BACKUP_TABLES } from './backup-tables';

/** Keeps insertion order, by which the review queue and the trash break ties. */
function readRows(
  database: Database,
  table: SQLiteTable,
  columns: SelectedFieldsFlat = getTableColumns(table),
): object[] {
  return database
    .select(columns)
    .from(table)
    .orderBy(sql`rowid`)
    .all();
}

function readChangedSettings(database: Database): object {
  const entries = database.select().from(settingEntries).all();
  const changedKeys = new Set(entries.map(({ key }) => key));
  return Object.fromEntries(
    Object.entries(readSettings(database)).filter(([key]) => changedKeys.has(key)),
  );
}

/** Reads everything that a backup holds. It is synchronous, so no write can interleave. */
export function readSnapshot(database: Database): Snapshot {
  const { searchText, ...cardColumns } = getTableColumns(cards);
  return {
    settings: readChangedSettings(database),
    folders: readRows(database, BACKUP_TABLES.folders),
    sets: readRows(database, BACKUP_TABLES.sets),
    cards: readRows(database, BACKUP_TABLES.cards, cardColumns),
    srsStates: readRows(database, BACKUP_TABLES.srsStates),
    trashEntries: readRows(database, BACKUP_TABLES.trashEntries),
    studySessions: readRows(database, BACKUP_TABLES.studySessions),
    readingSessions: readRows(database, BACKUP_TABLES.readingSessions),
    focusSessions: readRows(database, BACKUP_TABLES.focusSessions),
    dayActivities: readRows(database, BACKUP_TABLES.dayActivities),
    brewLogs: readRows(database, BACKUP_TABLES.brewLogs),
    soundMixes: readRows(database, BACKUP_TABLES.soundMixes),
  };
}
