import * as v from 'valibot';

import { getColumnDefaults } from '@/db/sql/column-defaults';
import { convertVersion1 } from '@/lib/backup/convert-version-1';

import { BACKUP_HEADER } from './backup-schema';
import { mapBackupTables } from './backup-tables';

const version1HeaderSchema = v.object({ formatVersion: v.literal(1) });

/**
 * Converts a backup of an older format to the current one, and returns any other `input` unchanged.
 * A column that the older format lacks takes its default, as in a database migration.
 */
export function upgradeBackup(input: unknown): unknown {
  if (!v.is(version1HeaderSchema, input)) return input;

  const tables = convertVersion1(input);
  return {
    ...input,
    ...BACKUP_HEADER,
    ...mapBackupTables(({ table }, tableName) => {
      const defaults = getColumnDefaults(table);
      return (tables[tableName] ?? []).map((record) => ({ ...defaults, ...record }));
    }),
  };
}
