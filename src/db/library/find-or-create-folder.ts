import type { Transaction } from '@/db/database';
import type { DestinationFolder } from '@/lib/import/draft/destination';

import { createFolder, listFolders } from './folders';

/** Returns `id`. Without one, returns the identifier of the folder `name`, created if absent. */
export function findOrCreateFolder(
  transaction: Transaction,
  { id, name }: DestinationFolder,
): string {
  return (
    id ??
    listFolders(transaction.database).find((folder) => folder.name === name)?.id ??
    createFolder(transaction, name)
  );
}
