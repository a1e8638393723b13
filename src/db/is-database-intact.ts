import { sql } from 'drizzle-orm';

import type { AsyncReader } from './sql/async-reader';

/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|not a database/;

export function isCorruptionError(error: unknown): boolean {
  if (CORRUPTION_MESSAGE.test(String(error))) return true;
  return error instanceof Error && isCorruptionError(error.cause);
}

/** Reads every page. Rejects when the check fails for a reason other than damage. */
export async function isDatabaseIntact({ readRows }: AsyncReader): Promise<boolean> {
  try {
    const [row] = await readRows<{ quick_check: string }>(sql`PRAGMA quick_check(1)`);
    return row?.quick_check === 'ok';
  } catch (error) {
    // SQLite throws instead of reporting when the damage prevents the check itself.
    if (isCorruptionError(error)) return false;
    throw error;
  }
}
