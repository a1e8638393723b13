import { readSnapshot } from '@/db/backup/read-snapshot';
import { serializeBackup } from '@/db/backup/serialize-backup';
import { getDayKey } from '@/lib/time/day-key';

import type { CoreRuntime } from '../core-runtime';

/** Opens the share sheet with a backup. Whether the user saves the file is unknown. */
export async function exportBackup({ database, services }: CoreRuntime): Promise<void> {
  const now = services.clock.now();
  await services.files.shareFile({
    name: `nuthatch-backup-${getDayKey(now)}.json`,
    mimeType: 'application/json',
    text: serializeBackup(readSnapshot(database), now),
  });
}
