import type { Database } from '@/db/database';
import type { AsyncReader } from '@/db/sql/async-reader';

import type { BackupPath } from '../backup-storage/backup-storage';

/** The app's database. `readRows`, `copyTo` and `replaceWith` work off the JavaScript thread. */
export type DatabaseFile = AsyncReader & {
  /** Opens or creates the database, closing any previous connection. Applies no migrations. */
  open: () => Promise<Database>;
  /** Renames the database file without deleting it, so that `open` creates an empty database. */
  archive: () => Promise<void>;
  /** Writes a consistent copy to the unused `path`. Commits can continue meanwhile. */
  copyTo: (path: BackupPath) => Promise<void>;
  /** Atomically takes the contents of the database at `path`. An open `Database` stays valid. */
  replaceWith: (path: BackupPath) => Promise<void>;
};
