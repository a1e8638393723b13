import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { cards, srsStates } from '@/db/schema/library';
import { trashedCards, trashedFolders, trashedSets, trashedSrsStates } from '@/db/schema/trash';
import type { ValueCause } from '@/lib/backup/backup-error';

import { BACKUP_TABLES, type TableName } from './backup-tables';

/** A rule between rows. A restore refuses a violation, and an export repairs it. */
type IntegrityRule = {
  column: SQLiteColumn;
  cause: ValueCause;
  /** Matches the rows that break the rule. */
  violation: SQL;
  /** The value of `column` that repairs a row. Without one, the repair deletes the row. */
  repairedValue?: SQL;
};

function buildReferenceRule(
  column: SQLiteColumn,
  targetColumn: SQLiteColumn,
  targetFilter?: SQL,
): IntegrityRule {
  return {
    column,
    cause: 'danglingReference',
    violation: sql`${column} is not null and not exists (
      select 1 from ${targetColumn.table} where ${and(eq(targetColumn, column), targetFilter)})`,
    repairedValue: column.notNull ? undefined : sql`null`,
  };
}

function buildStageRule(
  { id, stage }: typeof cards | typeof trashedCards,
  states: typeof srsStates | typeof trashedSrsStates,
): IntegrityRule {
  return {
    column: stage,
    cause: 'stageMismatch',
    violation: sql`(${stage} = 'scheduled') != exists (
      select 1 from ${states} where ${states.cardId} = ${id})`,
    repairedValue: sql`iif(${stage} = 'scheduled', 'studied', 'scheduled')`,
  };
}

/** The rules that the schema does not declare as foreign keys. */
const UNDECLARED_RULES: IntegrityRule[] = [
  buildStageRule(cards, srsStates),
  buildReferenceRule(
    trashedSets.folderId,
    trashedFolders.id,
    eq(trashedFolders.entryId, trashedSets.entryId),
  ),
  buildReferenceRule(
    trashedCards.setId,
    trashedSets.id,
    eq(trashedSets.entryId, trashedCards.entryId),
  ),
  {
    column: trashedCards.id,
    cause: 'duplicateId',
    violation: sql`${trashedCards.id} in (select ${cards.id} from ${cards})`,
  },
  buildStageRule(trashedCards, trashedSrsStates),
  buildReferenceRule(
    trashedSrsStates.cardId,
    trashedCards.id,
    eq(trashedCards.entryId, trashedSrsStates.entryId),
  ),
];

/** Lists the rules for the rows of `tableName`, each with the record field of its `column`. */
export function listIntegrityRules(tableName: TableName): (IntegrityRule & { field: string })[] {
  const { table } = BACKUP_TABLES[tableName];
  const foreignKeyRules = getTableConfig(table).foreignKeys.flatMap((foreignKey) => {
    const { columns, foreignColumns } = foreignKey.reference();
    return columns.map((column, index) => buildReferenceRule(column, foreignColumns[index]!));
  });
  const rules = [
    ...foreignKeyRules,
    ...UNDECLARED_RULES.filter(({ column }) => column.table === table),
  ];
  return Object.entries(getTableColumns(table)).flatMap(([field, { name }]) =>
    rules.filter(({ column }) => column.name === name).map((rule) => ({ ...rule, field })),
  );
}
