import { getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { readSettings } from '@/db/settings/settings';

import type { Snapshot } from './backup-schema';
import { mapBackupTables, type BackupRecord, type BackupTable } from './backup-tables';

/** Keeps insertion order, by which the review queue and the trash break ties. */
function readRecords(database: Database, { table, recordSchema }: BackupTable): BackupRecord[] {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([name]) => name in recordSchema.entries,
  );
  return database
    .select(Object.fromEntries(columns))
    .from(table)
    .orderBy(sql`rowid`)
    .all();
}

/** Reads everything that a backup holds. It is synchronous, so no write can interleave. */
export function readSnapshot(database: Database): Snapshot {
  return {
    settings: readSettings(database),
    ...mapBackupTables((backupTable) => readRecords(database, backupTable)),
  };
}
