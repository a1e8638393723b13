import type { Database } from '@/db/database';
import { countRows } from '@/db/sql/count-rows';

import type { Backup } from './backup-schema';
import { BACKUP_TABLES, type TableName } from './backup-tables';

/** The figures by which the user compares a backup with the current data. */
export type RecordCounts = { cards: number; sets: number; sessions: number; brews: number };

function buildRecordCounts(countRecords: (tableName: TableName) => number): RecordCounts {
  return {
    cards: countRecords('cards'),
    sets: countRecords('sets'),
    sessions:
      countRecords('studySessions') +
      countRecords('readingSessions') +
      countRecords('focusSessions'),
    brews: countRecords('brewLogs'),
  };
}

export function countBackupRecords(backup: Backup): RecordCounts {
  return buildRecordCounts((tableName) => backup[tableName].length);
}

export function countCurrentRecords(database: Database): RecordCounts {
  return buildRecordCounts((tableName) => countRows(database, BACKUP_TABLES[tableName].table));
}

/** Returns whether the database holds anything besides settings and running timers. */
export function hasUserRecords(database: Database): boolean {
  return Object.values(BACKUP_TABLES).some(({ table }) => countRows(database, table) > 0);
}
