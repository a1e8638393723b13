import type { Backup, TableName } from './backup-schema';

/** The figures by which the user compares a backup with the current data. */
export type RecordCounts = { cards: number; sets: number; sessions: number; brews: number };

export function buildRecordCounts(countRows: (tableName: TableName) => number): RecordCounts {
  return {
    cards: countRows('cards'),
    sets: countRows('sets'),
    sessions:
      countRows('studySessions') + countRows('readingSessions') + countRows('focusSessions'),
    brews: countRows('brewLogs'),
  };
}

export function countBackupRecords(backup: Backup): RecordCounts {
  return buildRecordCounts((tableName) => backup[tableName].length);
}
