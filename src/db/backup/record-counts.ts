import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { countRows } from '@/db/sql/count-rows';

import { BACKUP_TABLES, TABLE_NAMES, type TableName } from './backup-tables';

/** The figures by which the user compares a backup with the current data. */
export type RecordCounts = { cards: number; sets: number; sessions: number; brews: number };

function sumRowCounts(database: Database, tableNames: TableName[]): number {
  return tableNames.reduce((sum, name) => sum + countRows(database, BACKUP_TABLES[name].table), 0);
}

export function countRecords(database: Database): RecordCounts {
  return {
    cards: sumRowCounts(database, ['cards']),
    sets: sumRowCounts(database, ['sets']),
    sessions: sumRowCounts(database, ['studySessions', 'readingSessions', 'focusSessions']),
    brews: sumRowCounts(database, ['brewLogs']),
  };
}

export function countAllRecords(database: Database): number {
  return sumRowCounts(database, TABLE_NAMES);
}

/** Returns whether any table of a backup has a row. Settings do not count. */
export function hasUserRecords(database: Database): boolean {
  return Object.values(BACKUP_TABLES).some(
    ({ table }) => database.all(sql`select 1 from ${table} limit 1`).length > 0,
  );
}
