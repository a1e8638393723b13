import type { Database } from '@/db/database';
import { prepareInsert } from '@/db/sql/prepare-insert';

import { DEVICE_TABLES } from './backup-tables';

/** Replaces the rows of `DEVICE_TABLES` in `target` with those of `source`, or with none. */
export function replaceDeviceRows(target: Database, source: Database | null): void {
  for (const table of DEVICE_TABLES) {
    target.delete(table).run();
    source?.select().from(table).all().forEach(prepareInsert(target, table));
  }
}
