import { sql } from 'drizzle-orm';

import type { Database } from './database';

/** Reads every page, so call it only after a failure. */
export function isDatabaseIntact(database: Database): boolean {
  try {
    const [row] = database.all<{ quick_check: string }>(sql`PRAGMA quick_check(1)`);
    return row?.quick_check === 'ok';
  } catch {
    // SQLite throws instead of reporting when the damage prevents the check itself.
    return false;
  }
}
