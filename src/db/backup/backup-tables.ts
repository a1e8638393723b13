import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import { dayActivities, focusSessions, readingSessions, studySessions } from '@/db/schema/activity';
import { brewLogs } from '@/db/schema/brew';
import { cards, folders, sets, srsStates } from '@/db/schema/library';
import { soundMixes } from '@/db/schema/preferences';
import { trashEntries } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';
import type { TableName } from '@/lib/backup/backup-schema';
import { buildRecordCounts, type RecordCounts } from '@/lib/backup/record-counts';

/** The tables that a backup stores as arrays. Each precedes the tables that it references. */
export const BACKUP_TABLES: Record<TableName, SQLiteTable> = {
  soundMixes,
  brewLogs,
  dayActivities,
  focusSessions,
  readingSessions,
  studySessions,
  trashEntries,
  srsStates,
  cards,
  sets,
  folders,
};

export function countCurrentRecords(database: Database): RecordCounts {
  return buildRecordCounts((tableName) => countRows(database, BACKUP_TABLES[tableName]));
}

/** Returns whether the database holds anything besides settings and running timers. */
export function hasUserRecords(database: Database): boolean {
  return Object.values(BACKUP_TABLES).some((table) => countRows(database, table) > 0);
}
