import { and, eq, gt, gte, lt, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { folders, sets, srsStates } from '@/db/schema/library';
import { readSetting } from '@/db/settings/settings';
import { countRows } from '@/db/sql/count-rows';
import { matchIds } from '@/db/sql/match-ids';
import { forecastNewCards } from '@/lib/srs/new-cards';
import { countDaysBetween, getDayKey, getDayStart, shiftDayKey } from '@/lib/time/day-key';
import { getMonthKey } from '@/lib/time/month-grid';

import { countStatesBySet, matchDueCards, matchReviewScope } from './due-counts';
import { listPendingCounts } from './new-card-queue';

/** The cards of one day. */
type Forecast = {
  /** For today, the cards that are due now, overdue ones included. */
  dueCount: number;
  /** The cards that fall due later today. It is 0 for other days. */
  laterCount: number;
  /** The pending cards that enter review on the day. It is 0 for today. */
  newCount: number;
};

export type SetForecast = Forecast & { id: string; name: string; folderName: string };

export function sumForecast({ dueCount, laterCount, newCount }: Forecast): number {
  return dueCount + laterCount + newCount;
}

/** `dayKey` must not precede the day of `now`. */
function matchDueOnDay(dayKey: string, now: number): SQL | undefined {
  if (dayKey === getDayKey(now)) return matchDueCards(now);
  return and(
    matchReviewScope(),
    gte(srsStates.dueAt, getDayStart(dayKey)),
    lt(srsStates.dueAt, getDayStart(dayKey, 1)),
  );
}

function matchDueLaterToday(now: number): SQL | undefined {
  return and(
    matchReviewScope(),
    gt(srsStates.dueAt, now),
    lt(srsStates.dueAt, getDayStart(getDayKey(now), 1)),
  );
}

/** Returns a function that maps each set to the number of its cards that enter on `dayKey`. */
function createNewCardForecaster(
  database: Database,
  todayKey: string,
): (dayKey: string) => Map<string, number> {
  const pendingCounts = listPendingCounts(database);
  const { newCardLimit } = readSetting(database, 'review');
  return (dayKey) =>
    forecastNewCards(pendingCounts, newCardLimit, countDaysBetween(todayKey, dayKey));
}

/** Maps each day of `monthKey`, from the day of `now` onward, to its forecast. */
export function getMonthForecast(
  database: Database,
  monthKey: string,
  now: number,
): Map<string, Forecast> {
  const todayKey = getDayKey(now);
  const getNewCounts = createNewCardForecaster(database, todayKey);
  const forecasts = new Map<string, Forecast>();
  for (
    let dayKey = `${monthKey}-01`;
    getMonthKey(dayKey) === monthKey;
    dayKey = shiftDayKey(dayKey, 1)
  ) {
    if (dayKey < todayKey) continue;
    forecasts.set(dayKey, {
      dueCount: countRows(database, srsStates, matchDueOnDay(dayKey, now)),
      laterCount: dayKey === todayKey ? countRows(database, srsStates, matchDueLaterToday(now)) : 0,
      newCount: [...getNewCounts(dayKey).values()].reduce((total, count) => total + count, 0),
    });
  }
  return forecasts;
}

/** Returns the sets that have cards on `dayKey`, the largest total first. */
export function listSetForecasts(database: Database, dayKey: string, now: number): SetForecast[] {
  const todayKey = getDayKey(now);
  if (dayKey < todayKey) return [];

  const dueCounts = countStatesBySet(database, matchDueOnDay(dayKey, now));
  const laterCounts =
    dayKey === todayKey
      ? countStatesBySet(database, matchDueLaterToday(now))
      : new Map<string, number>();
  const newCounts = createNewCardForecaster(database, todayKey)(dayKey);
  return database
    .select({ id: sets.id, name: sets.name, folderName: folders.name })
    .from(sets)
    .innerJoin(folders, eq(folders.id, sets.folderId))
    .where(matchIds(sets.id, [...dueCounts.keys(), ...laterCounts.keys(), ...newCounts.keys()]))
    .orderBy(sets.name)
    .all()
    .map((set) => ({
      ...set,
      dueCount: dueCounts.get(set.id) ?? 0,
      laterCount: laterCounts.get(set.id) ?? 0,
      newCount: newCounts.get(set.id) ?? 0,
    }))
    .sort((first, second) => sumForecast(second) - sumForecast(first));
}
