import { getTableColumns } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { BackupError, type ValueCause } from '@/lib/backup/backup-error';

import type { Backup } from './backup-schema';
import { BACKUP_TABLES, TABLE_NAMES, type BackupRecord, type TableName } from './backup-tables';

/** The fields of a primary or a foreign key. */
type Key = { tableName: TableName; fields: string[] };

/** References within one trash entry, which the schema does not declare as foreign keys. */
const TRASH_REFERENCES: [TableName, string, TableName][] = [
  ['trashedSets', 'folderId', 'trashedFolders'],
  ['trashedCards', 'setId', 'trashedSets'],
  ['trashedSrsStates', 'cardId', 'trashedCards'],
];

function buildKey(columns: SQLiteColumn[]): Key {
  const tableName = TABLE_NAMES.find((name) => BACKUP_TABLES[name].table === columns[0]?.table);
  if (!tableName) throw new Error(`BACKUP_TABLES lacks the table of column "${columns[0]?.name}"`);
  const fields = Object.entries(getTableColumns(BACKUP_TABLES[tableName].table))
    .filter(([, { name }]) => columns.some((column) => column.name === name))
    .map(([field]) => field);
  return { tableName, fields };
}

/** A null value joins as an empty string, which no identifier equals. */
function listKeyValues(backup: Backup, { tableName, fields }: Key): string[] {
  const records: BackupRecord[] = backup[tableName];
  return records.map((record) => fields.map((field) => record[field]).join('/'));
}

function throwIfFound(index: number, cause: ValueCause, { tableName, fields }: Key): void {
  if (index !== -1) throw new BackupError({ cause, path: [tableName, index, ...fields.slice(-1)] });
}

function checkUniqueKey(backup: Backup, key: Key, reservedValues: string[] = []): void {
  const usedValues = new Set(reservedValues);
  const index = listKeyValues(backup, key).findIndex((value) => {
    const isDuplicate = usedValues.has(value);
    usedValues.add(value);
    return isDuplicate;
  });
  throwIfFound(index, 'duplicateId', key);
}

function checkReference(backup: Backup, key: Key, targetKey: Key): void {
  const targetValues = new Set(listKeyValues(backup, targetKey));
  const index = listKeyValues(backup, key).findIndex(
    (value) => value !== '' && !targetValues.has(value),
  );
  throwIfFound(index, 'danglingReference', key);
}

function checkDeclaredKeys(backup: Backup, tableName: TableName): void {
  const { columns, primaryKeys, foreignKeys } = getTableConfig(BACKUP_TABLES[tableName].table);
  checkUniqueKey(
    backup,
    buildKey(primaryKeys[0]?.columns ?? columns.filter(({ primary }) => primary)),
  );
  for (const foreignKey of foreignKeys) {
    const reference = foreignKey.reference();
    checkReference(backup, buildKey(reference.columns), buildKey(reference.foreignColumns));
  }
}

function checkStages(
  backup: Backup,
  tableName: 'cards' | 'trashedCards',
  srsStates: { cardId: string }[],
): void {
  const scheduledIds = new Set(srsStates.map(({ cardId }) => cardId));
  const index = backup[tableName].findIndex(
    ({ id, stage }) => scheduledIds.has(id) !== (stage === 'scheduled'),
  );
  throwIfFound(index, 'stageMismatch', { tableName, fields: ['stage'] });
}

/** @throws BackupError for the first duplicate identifier, dangling reference or wrong `stage`. */
export function checkIntegrity(backup: Backup): void {
  for (const tableName of TABLE_NAMES) checkDeclaredKeys(backup, tableName);

  const cardIds = backup.cards.map(({ id }) => id);
  checkUniqueKey(backup, { tableName: 'trashedCards', fields: ['id'] }, cardIds);
  for (const [tableName, field, targetName] of TRASH_REFERENCES) {
    checkReference(
      backup,
      { tableName, fields: ['entryId', field] },
      { tableName: targetName, fields: ['entryId', 'id'] },
    );
  }

  checkStages(backup, 'cards', backup.srsStates);
  checkStages(backup, 'trashedCards', backup.trashedSrsStates);
}
