import type { Database } from '@/db/database';
import type { AsyncReader } from '@/db/sql/async-reader';

export type DatabaseConnection = AsyncReader & {
  database: Database;
  /** Rolls back any open transaction. */
  close: () => Promise<void>;
};
