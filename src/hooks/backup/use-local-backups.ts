import { useCallback, useEffect, useState } from 'react';

import type { BackupKind } from '@/services/backup-storage/backup-storage';
import type { Services } from '@/services/services';
import { listLocalBackups, type LocalBackup } from '@/stores/backup/local-backups';

export type BackupListing = Record<BackupKind, LocalBackup[]> & {
  status: 'loading' | 'loaded' | 'failed';
};

const NO_BACKUPS = { automatic: [], beforeRestore: [] };

async function fetchListing({ backupStorage, logError }: Services): Promise<BackupListing> {
  try {
    return {
      status: 'loaded',
      automatic: await listLocalBackups(backupStorage, 'automatic'),
      beforeRestore: await listLocalBackups(backupStorage, 'beforeRestore'),
    };
  } catch (error) {
    logError(error);
    return { status: 'failed', ...NO_BACKUPS };
  }
}

/** Lists the backups on the device, and again on each return from the background. */
export function useLocalBackups(services: Services): {
  listing: BackupListing;
  reloadListing: () => Promise<void>;
} {
  const [listing, setListing] = useState<BackupListing>({ status: 'loading', ...NO_BACKUPS });
  const reloadListing = useCallback(() => fetchListing(services).then(setListing), [services]);

  useEffect(() => {
    void reloadListing();
    return services.device.subscribeToForeground((isForeground) => {
      if (isForeground) void reloadListing();
    });
  }, [reloadListing, services]);

  return { listing, reloadListing };
}
