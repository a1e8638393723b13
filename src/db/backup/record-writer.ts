import { getTableColumns } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Card } from '@/db/schema/library';
import { insertRows } from '@/db/sql/insert-rows';
import { BackupError } from '@/lib/backup/backup-error';
import { parseBackupValue } from '@/lib/backup/parse-backup-value';
import { buildCardSearchText } from '@/lib/search/normalize-search-text';

import {
  BACKUP_TABLES,
  mapBackupTables,
  type BackupRecord,
  type BackupTable,
  type TableName,
} from './backup-tables';

/** Captures the last column of SQLite's message. */
const UNIQUE_VIOLATION = /UNIQUE constraint failed: (?:\w+\.\w+, )*\w+\.(\w+)/;

/** @throws BackupError for the first of `inputs` that is invalid or repeats a key. */
type RecordWriter = (tableName: TableName, inputs: unknown[]) => void;

/** Returns `undefined` unless `error` reports a repeated key. */
function findDuplicateField({ table }: BackupTable, error: unknown): string | undefined {
  const columnName = UNIQUE_VIOLATION.exec(String(error))?.[1];
  return Object.entries(getTableColumns(table)).find(([, { name }]) => name === columnName)?.[0];
}

/**
 * Validates records and inserts them, with their derived columns, into the empty `database`. A card
 * must precede its review state. `checkIntegrity` checks the other references afterwards, and
 * `updateTrashCardCounts` derives the last column.
 */
export function createRecordWriter(database: Database): RecordWriter {
  const recordCounts = mapBackupTables(() => 0);
  const srsColumnsByCardId = new Map<unknown, Pick<Card, 'setId' | 'isSuspended'>>();

  function addDerivedColumns(tableName: TableName, index: number, record: BackupRecord): void {
    if (tableName === 'cards' || tableName === 'trashedCards') {
      const card = record as Card;
      card.searchText = buildCardSearchText(card);
      srsColumnsByCardId.set(card.id, { setId: card.setId, isSuspended: card.isSuspended });
    } else if (tableName === 'srsStates' || tableName === 'trashedSrsStates') {
      const srsColumns = srsColumnsByCardId.get(record.cardId);
      if (!srsColumns) {
        throw new BackupError({ cause: 'danglingReference', path: [tableName, index, 'cardId'] });
      }
      Object.assign(record, srsColumns);
    } else if (tableName === 'trashEntries') {
      record.cardCount = 0;
    }
  }

  /** Inserts all of `inputs` or none. A repeated key is reported at `startIndex`. */
  function insertRecords(tableName: TableName, startIndex: number, inputs: unknown[]): void {
    const backupTable: BackupTable = BACKUP_TABLES[tableName];
    const records = inputs.map((input, offset) => {
      const index = startIndex + offset;
      const record = parseBackupValue(backupTable.recordSchema, input, [tableName, index]);
      addDerivedColumns(tableName, index, record);
      return record;
    });
    try {
      insertRows(database, backupTable.table, records);
    } catch (error) {
      const field = findDuplicateField(backupTable, error);
      if (!field) throw error;
      throw new BackupError({ cause: 'duplicateId', path: [tableName, startIndex, field] });
    }
  }

  return (tableName, inputs) => {
    const startIndex = recordCounts[tableName];
    recordCounts[tableName] += inputs.length;
    try {
      insertRecords(tableName, startIndex, inputs);
    } catch (error) {
      if (error instanceof BackupError) {
        // SQLite does not name the row that repeats a key. One record at a time finds the first fault.
        inputs.forEach((input, offset) => insertRecords(tableName, startIndex + offset, [input]));
      }
      throw error;
    }
  };
}
