import type { Database } from '@/db/database';
import { insertRows } from '@/db/sql/insert-rows';

import { DEVICE_TABLES } from './backup-tables';

/** Replaces the rows of `DEVICE_TABLES` in `target` with those of `source`, or with none. */
export function replaceDeviceRows(target: Database, source: Database | null): void {
  for (const table of DEVICE_TABLES) {
    target.delete(table).run();
    insertRows(target, table, source?.select().from(table).all() ?? []);
  }
}
