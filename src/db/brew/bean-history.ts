import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { brewLogs, type BrewLog } from '@/db/schema/brew';
import { BREW_METHOD_IDS } from '@/lib/brew/catalog';

import { findLastBrewLog } from './brew-logs';

const DIAL_IN_BREW_COUNT = 20;

function matchBrews(beanId: string, methodId: string): SQL | undefined {
  return and(eq(brewLogs.beanId, beanId), eq(brewLogs.methodId, methodId));
}

/** Returns the methods that have brewed `beanId`, the most recently used first. */
export function listBeanMethodIds(database: Database, beanId: string): string[] {
  // One index lookup per method, where GROUP BY would read every brew of the bean.
  return BREW_METHOD_IDS.flatMap((methodId) => findLastBrewLog(database, methodId, beanId) ?? [])
    .sort((first, second) => second.brewedAt - first.brewedAt)
    .map(({ methodId }) => methodId);
}

/** Returns the `limit` most recent brews, newest first. */
export function listBeanBrews(
  database: Database,
  beanId: string,
  methodId: string,
  limit: number,
): BrewLog[] {
  return database
    .select()
    .from(brewLogs)
    .where(matchBrews(beanId, methodId))
    .orderBy(desc(brewLogs.brewedAt))
    .limit(limit)
    .all();
}

/** Returns the brews on which advice is based: the recent ones, then the top-rated if it is older. */
export function listDialInBrews(
  database: Database,
  beanId: string | null,
  methodId: string,
): BrewLog[] {
  if (beanId === null) return [];
  const recentLogs = listBeanBrews(database, beanId, methodId, DIAL_IN_BREW_COUNT);
  const topRatedLog = database
    .select()
    .from(brewLogs)
    .where(matchBrews(beanId, methodId))
    .orderBy(desc(brewLogs.rating), desc(brewLogs.brewedAt))
    .limit(1)
    .get();
  if (!topRatedLog || recentLogs.some(({ id }) => id === topRatedLog.id)) return recentLogs;
  return [...recentLogs, topRatedLog];
}
