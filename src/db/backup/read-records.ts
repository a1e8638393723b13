import { getTableColumns, sql } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';

import type { Database } from '@/db/database';
import { getColumnDefaults } from '@/db/sql/column-defaults';
import { repairValue } from '@/lib/backup/repair-value';

import {
  BACKUP_TABLES,
  TABLE_NAMES,
  type BackupRecord,
  type BackupTable,
  type TableName,
} from './backup-tables';
import { listIntegrityRules } from './integrity-rules';

/** Keeps a part below `MAX_BACKUP_BYTES` even if each record is a longest card, fully escaped. */
const BATCH_SIZE = 1000;

type RecordBatch = {
  tableName: TableName;
  records: BackupRecord[];
  /** The rows that were changed or left out to make `records` valid. */
  repairedCount: number;
};

function decodeValue(column: SQLiteColumn, driverValue: unknown): unknown {
  try {
    return driverValue === null ? null : column.mapFromDriverValue(driverValue);
  } catch {
    // Malformed JSON becomes a missing value, which `repairRecord` replaces.
    return undefined;
  }
}

/** Keeps insertion order, by which the review queue and the trash break ties. */
function readRows(
  database: Database,
  { table, recordSchema }: BackupTable,
  afterRowId: number,
): { rowId: number; record: BackupRecord }[] {
  const fields = Object.entries(getTableColumns(table))
    .filter(([name]) => name in recordSchema.entries)
    .map(([name, column]) => ({ name, column }));
  const selection = sql.join(
    fields.map(({ column }) => column),
    sql`, `,
  );
  const rows = database.values(
    sql`select ${selection}, rowid from ${table}
      where rowid > ${afterRowId} order by rowid limit ${BATCH_SIZE}`,
  );
  return rows.map((values) => {
    const record: BackupRecord = {};
    fields.forEach(({ name, column }, index) => {
      record[name] = decodeValue(column, values[index]);
    });
    return { rowId: Number(values.at(-1)), record };
  });
}

/** Returns `null` for a record that cannot be repaired. A changed primary key could collide. */
function repairRecord(
  { table, recordSchema }: BackupTable,
  record: BackupRecord,
): BackupRecord | null {
  const defaults = getColumnDefaults(table);
  const compositeKey = getTableConfig(table).primaryKeys[0]?.columns ?? [];
  const repairedRecord = { ...record };
  for (const [field, column] of Object.entries(getTableColumns(table))) {
    const schema = recordSchema.entries[field];
    const isKey = column.primary || compositeKey.some(({ name }) => name === column.name);
    if (schema && !isKey && !v.is(schema, record[field])) {
      repairedRecord[field] = repairValue(schema, record[field], defaults[field]);
    }
  }
  return v.is(recordSchema, repairedRecord) ? repairedRecord : null;
}

/** Returns the number of rows that it changed or deleted. */
function repairIntegrity(database: Database, tableName: TableName): number {
  const { table } = BACKUP_TABLES[tableName];
  let repairedCount = 0;
  for (const { column, violation, repairedValue } of listIntegrityRules(tableName)) {
    const repair = repairedValue
      ? sql`update ${table} set ${sql.identifier(column.name)} = ${repairedValue}`
      : sql`delete from ${table}`;
    repairedCount += database.all(sql`${repair} where ${violation} returning 1`).length;
  }
  return repairedCount;
}

function* readTableBatches(copy: Database, tableName: TableName): Generator<RecordBatch> {
  const backupTable: BackupTable = BACKUP_TABLES[tableName];
  yield { tableName, records: [], repairedCount: repairIntegrity(copy, tableName) };

  let rows = readRows(copy, backupTable, Number.MIN_SAFE_INTEGER);
  while (rows.length > 0) {
    const batch: RecordBatch = { tableName, records: [], repairedCount: 0 };
    for (const { rowId, record } of rows) {
      const isValid = v.safeParse(backupTable.recordSchema, record).success;
      const validRecord = isValid ? record : repairRecord(backupTable, record);
      if (!isValid) batch.repairedCount++;
      if (validRecord) batch.records.push(validRecord);
      else copy.run(sql`delete from ${backupTable.table} where rowid = ${rowId}`);
    }
    yield batch;
    const lastRow = rows[BATCH_SIZE - 1];
    rows = lastRow ? readRows(copy, backupTable, lastRow.rowId) : [];
  }
}

/**
 * Yields every record in a form that a restore accepts. Repairs write to `copy`, which must be a
 * disposable copy of the database, so that a row that is left out also loses its references.
 */
export function* readRecordBatches(copy: Database): Generator<RecordBatch> {
  for (const tableName of TABLE_NAMES) yield* readTableBatches(copy, tableName);
}
