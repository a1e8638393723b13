import { groupItems } from '@/lib/collection/group-items';
import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS, DAYS_PER_WEEK } from '@/lib/time/units';

import type { LocalBackupMetadata } from './local-backup-metadata';

const RETAINED_DAY_COUNT = 7;
const RETAINED_WEEK_COUNT = 5;
const RETAINED_RESTORE_COUNT = 7;

/** Each kind has its own directory and retention rule, so that neither evicts the other. */
export type BackupKind = 'automatic' | 'beforeRestore';

/** Ordered newest first. */
type Backups = LocalBackupMetadata[];

/** Only days that have a backup count, so that time alone never evicts one. */
function groupByRecentDay(backups: Backups): Backups[] {
  const days = groupItems(backups, ({ createdAt }) => getDayKey(createdAt));
  return [...days.values()].slice(0, RETAINED_DAY_COUNT);
}

function selectNewestPerKey(
  backups: Backups,
  getKey: (backup: LocalBackupMetadata) => unknown,
): Backups {
  return [...groupItems(backups, getKey).values()].flatMap((group) => group.slice(0, 1));
}

/** A backup made after a restore holds other data, so it does not supersede one made before. */
function selectDailyAndWeekly(backups: Backups): Backups {
  const dailyBackups = groupByRecentDay(backups).flatMap((dayBackups) =>
    selectNewestPerKey(dayBackups, ({ dataVersion }) => dataVersion?.generationId),
  );
  const weeklyBackups = selectNewestPerKey(backups, ({ createdAt }) =>
    Math.floor(createdAt / (DAYS_PER_WEEK * DAY_MS)),
  );
  return [...dailyBackups, ...weeklyBackups.slice(0, RETAINED_WEEK_COUNT)];
}

/** The first copy of a day holds the work that preceded a series of restores. */
function selectRecentAndFirstOfDay(backups: Backups): Backups {
  return [
    ...backups.slice(0, RETAINED_RESTORE_COUNT),
    ...groupByRecentDay(backups).flatMap((dayBackups) => dayBackups.slice(-1)),
  ];
}

/** Returns `backups`, which is ordered newest first, without its newest and its fullest member. */
export function selectEvictableBackups<Item extends LocalBackupMetadata>(backups: Item[]): Item[] {
  const maxCardCount = Math.max(...backups.map(({ cardCount }) => cardCount));
  const fullestBackup = backups.find(({ cardCount }) => cardCount === maxCardCount);
  return backups.slice(1).filter((backup) => backup !== fullestBackup);
}

/**
 * Returns the members of `backups`, which is ordered newest first, to delete. Only a newer backup
 * with cards can evict a backup with cards.
 */
export function selectExpiredBackups<Item extends LocalBackupMetadata>(
  kind: BackupKind,
  backups: Item[],
): Item[] {
  const selectRetained = kind === 'automatic' ? selectDailyAndWeekly : selectRecentAndFirstOfDay;
  const retainedBackups = new Set([
    ...selectRetained(backups),
    ...selectRetained(backups.filter(({ cardCount }) => cardCount > 0)),
  ]);
  return selectEvictableBackups(backups).filter((backup) => !retainedBackups.has(backup));
}
