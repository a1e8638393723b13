import { useCallback, useEffect, useRef, useState } from 'react';

import type { BackupKind } from '@/lib/backup/retention';
import type { Services } from '@/services/services';
import type { BackupStore } from '@/stores/backup/backup-store';
import { listLocalBackups, type LocalBackup } from '@/stores/backup/local-backups';

export type BackupListing = Record<BackupKind, LocalBackup[]> & {
  status: 'loading' | 'loaded' | 'failed';
};

export type LocalBackups = { listing: BackupListing; reloadListing: () => Promise<void> };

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

/** Lists the backups on the device, and again after each automatic backup of `backupStore`. */
export function useLocalBackups(services: Services, backupStore?: BackupStore): LocalBackups {
  const [listing, setListing] = useState<BackupListing>({ status: 'loading', ...NO_BACKUPS });
  const latestRequestRef = useRef<Promise<BackupListing> | null>(null);
  const reloadListing = useCallback(() => {
    const request = fetchListing(services);
    latestRequestRef.current = request;
    return request.then((nextListing) => {
      // An earlier request can resolve after a later one.
      if (latestRequestRef.current === request) setListing(nextListing);
    });
  }, [services]);

  useEffect(() => {
    void reloadListing();
    return backupStore?.subscribe(({ status }) => {
      if (!status.isSaving) void reloadListing();
    });
  }, [backupStore, reloadListing]);

  return { listing, reloadListing };
}
