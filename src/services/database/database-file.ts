import type { Database } from '@/db/database';

export type DatabaseFile = {
  /** Opens or creates the database, closing any previous connection. Applies no migrations. */
  open: () => Promise<Database>;
  /** Renames the database file without deleting it, so that `open` creates an empty database. */
  archive: () => Promise<void>;
};
