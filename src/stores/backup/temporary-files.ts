import { BackupError } from '@/lib/backup/backup-error';
import { BYTES_PER_MEGABYTE } from '@/lib/limits';
import type { BackupPath } from '@/services/backup-storage/backup-storage';
import type { DatabaseConnection } from '@/services/database-connection/database-connection';
import type { Services } from '@/services/services';

/** Left free for the commits of the app itself. */
const RESERVED_BYTES = 5 * BYTES_PER_MEGABYTE;

/** @throws BackupError unless `requiredBytes` fit on the disk. */
export function assertFreeSpace({ files }: Services, requiredBytes: number): void {
  const missingBytes = requiredBytes + RESERVED_BYTES - files.getFreeSpaceBytes();
  if (missingBytes > 0) throw new BackupError({ cause: 'insufficientSpace', missingBytes });
}

/** Deletes each file whose path starts with `pathPrefix`, which covers a database's journal. */
export async function deleteTemporaryFiles(
  { backupStorage }: Services,
  pathPrefix: BackupPath = 'temporary/',
): Promise<void> {
  for (const { name } of await backupStorage.listFiles('temporary')) {
    const path = `temporary/${name}` as const;
    if (path.startsWith(pathPrefix)) await backupStorage.deleteFile(path);
  }
}

/** Runs `work`, which may create a file at `path`, and leaves no file there. */
export async function runWithTemporaryFile<Result>(
  services: Services,
  path: BackupPath,
  work: () => Promise<Result>,
): Promise<Result> {
  await deleteTemporaryFiles(services, path);
  try {
    return await work();
  } finally {
    await deleteTemporaryFiles(services, path).catch(services.logError);
  }
}

/** Runs `work` on the database at `path`, then closes it. */
export async function runWithDatabase<Result>(
  { backupStorage }: Services,
  path: BackupPath,
  work: (connection: DatabaseConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await backupStorage.openDatabase(path);
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}
