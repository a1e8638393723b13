import { sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { dataVersions } from '@/db/schema/data-version';
import { prepareOnce } from '@/db/sql/prepare-once';
import type { DataVersion } from '@/lib/backup/local-backup-metadata';

const ROW_ID = 1;

/** A database without the row may hold data from version 1, so its `commitCount` is not zero. */
const INITIAL_VERSION: DataVersion = { generationId: 'initial', commitCount: 1 };

export function readDataVersion(database: Database): DataVersion {
  return database.select().from(dataVersions).get() ?? INITIAL_VERSION;
}

const getIncrementStatement = prepareOnce((database) =>
  database
    .insert(dataVersions)
    .values({ id: ROW_ID, ...INITIAL_VERSION, commitCount: INITIAL_VERSION.commitCount + 1 })
    .onConflictDoUpdate({
      target: dataVersions.id,
      set: { commitCount: sql`${dataVersions.commitCount} + 1` },
    })
    .prepare(),
);

export function incrementCommitCount({ database }: Transaction): void {
  getIncrementStatement(database).run();
}

/** Marks the data as replaced, and as unchanged since. */
export function startGeneration({
  database,
  generateId,
}: Pick<Transaction, 'database' | 'generateId'>): void {
  database.delete(dataVersions).run();
  database
    .insert(dataVersions)
    .values({ id: ROW_ID, generationId: generateId(), commitCount: 0 })
    .run();
}
