import { and, eq, gt, ne, type SQL } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { cards } from '@/db/schema/library';
import type { stagedCards } from '@/db/schema/staging';
import { dayActivities } from '@/db/schema/stats';
import type { trashedCards } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';
import { calculateKnownCounts } from '@/lib/stats/known-history';
import { getDayKey, shiftDayKey } from '@/lib/time/day-key';

import { incrementDayCounts } from './day-activities';

type CardTable = typeof cards | typeof trashedCards | typeof stagedCards;

type KnownHistory = {
  firstDayKey: string;
  /** The count at the end of each day from `firstDayKey`. The last is the current count. */
  knownCounts: number[];
  hasEarlierDays: boolean;
};

const { date, knownCountChange } = dayActivities;

export function countKnownCards(database: Database, table: CardTable, condition?: SQL): number {
  return countRows(database, table, and(eq(table.masteryLevel, 'known'), condition));
}

/** Records known cards that enter or leave the library today, so that past days keep their counts. */
export function recordKnownCountChange(transaction: Transaction, change: number): void {
  if (change === 0) return;
  incrementDayCounts(transaction, getDayKey(transaction.now), { knownCountChange: change });
}

/** Returns the day before the first recorded change. The counts of earlier days are unknown. */
function findHistoryStart(database: Database, todayKey: string): string {
  const firstChange = database
    .select({ date })
    .from(dayActivities)
    .where(ne(knownCountChange, 0))
    .orderBy(date)
    .limit(1)
    .get();
  return firstChange && firstChange.date <= todayKey ? shiftDayKey(firstChange.date, -1) : todayKey;
}

/** Returns the number of known cards over the last `dayCount` days, as far as it is recorded. */
export function getKnownHistory(
  database: Database,
  todayKey: string,
  dayCount: number,
): KnownHistory {
  const historyStartKey = findHistoryStart(database, todayKey);
  const periodStartKey = shiftDayKey(todayKey, -dayCount);
  const hasEarlierDays = historyStartKey < periodStartKey;
  const firstDayKey = hasEarlierDays ? periodStartKey : historyStartKey;
  const changes = database
    .select({ date, knownCountChange })
    .from(dayActivities)
    .where(gt(date, firstDayKey))
    .all();
  const currentCount = countKnownCards(database, cards);
  return {
    firstDayKey,
    knownCounts: calculateKnownCounts(currentCount, changes, firstDayKey, todayKey),
    hasEarlierDays,
  };
}
