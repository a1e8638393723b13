import { sql } from 'drizzle-orm';

import type { AsyncReader } from '@/db/sql/async-reader';
import { BackupError } from '@/lib/backup/backup-error';

import { BACKUP_TABLES, TABLE_NAMES } from './backup-tables';
import { listIntegrityRules } from './integrity-rules';

/** Rejects with a `BackupError` for the first row that breaks an integrity rule. */
export async function checkIntegrity({ readRows }: AsyncReader): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    const { table } = BACKUP_TABLES[tableName];
    for (const { field, cause, violation } of listIntegrityRules(tableName)) {
      const [row] = await readRows<{ recordIndex: number }>(
        sql`select (select count(*) from ${table} as earlier where earlier.rowid < ${table}.rowid)
          as recordIndex from ${table} where ${violation} limit 1`,
      );
      if (row) throw new BackupError({ cause, path: [tableName, row.recordIndex, field] });
    }
  }
}
