import { desc, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { focusBirds, focusSessions } from '@/db/schema/timers';
import { countRows } from '@/db/sql/count-rows';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import { extendSessionDays, resizeSessionDays } from '@/db/timers/session-days';
import type { FocusRound } from '@/lib/focus/focus-session';
import type { PaletteId } from '@/lib/settings/settings';
import { sumSeconds } from '@/lib/timer/seconds-by-day';

import { awardBird } from './focus-birds';

const RECENT_SESSION_COUNT = 50;
const MAX_RECENT_LABEL_COUNT = 6;

export type SavedFocusSession = typeof focusSessions.$inferSelect;
type LabelTotal = { label: string | null; totalSec: number };

function saveFocusRound(transaction: Transaction, round: FocusRound): void {
  const { id, label, plannedMin, isCompleted, intervals } = round;
  const [firstInterval] = intervals;
  const lastInterval = intervals.at(-1);
  if (!firstInterval || !lastInterval) return;

  const secondsByDay = extendSessionDays(transaction, 'focus', round);
  const progress = {
    plannedMin,
    actualSec: sumSeconds(secondsByDay),
    completed: isCompleted,
    secondsByDay,
  };
  transaction.database
    .insert(focusSessions)
    .values({
      id,
      label: label && replaceNulCharacters(label),
      startedAt: firstInterval.startedAt,
      ...progress,
    })
    .onConflictDoUpdate({ target: focusSessions.id, set: progress })
    .run();
  if (isCompleted) awardBird(transaction, id, lastInterval.endedAt);
}

/** Inserts or updates one session per round. Saving a round again counts only its new time. */
export function saveFocusRounds(transaction: Transaction, rounds: FocusRound[]): void {
  rounds.forEach((round) => saveFocusRound(transaction, round));
}

export function correctFocusSession(
  transaction: Transaction,
  session: SavedFocusSession,
  { actualSec, label }: Pick<SavedFocusSession, 'actualSec' | 'label'>,
): void {
  const secondsByDay = resizeSessionDays(transaction, 'focus', {
    ...session,
    durationSec: actualSec,
  });
  transaction.database
    .update(focusSessions)
    .set({ actualSec, secondsByDay, label: label && replaceNulCharacters(label) })
    .where(eq(focusSessions.id, session.id))
    .run();
}

export function deleteFocusSession(transaction: Transaction, session: SavedFocusSession): void {
  resizeSessionDays(transaction, 'focus', { ...session, durationSec: 0 });
  transaction.database.delete(focusSessions).where(eq(focusSessions.id, session.id)).run();
}

export function findFocusSession(
  database: Database,
  sessionId: string,
): SavedFocusSession | undefined {
  return database.select().from(focusSessions).where(eq(focusSessions.id, sessionId)).get();
}

/** Returns the latest `limit` sessions that started before `endTime`, newest first. */
export function listFocusSessions(
  database: Database,
  endTime: number,
  limit: number,
): (SavedFocusSession & { speciesId: PaletteId | null })[] {
  return database
    .select({ ...getTableColumns(focusSessions), speciesId: focusBirds.speciesId })
    .from(focusSessions)
    .leftJoin(focusBirds, eq(focusBirds.id, focusSessions.id))
    .where(lt(focusSessions.startedAt, endTime))
    .orderBy(desc(focusSessions.startedAt))
    .limit(limit)
    .all();
}

export function countFocusSessions(database: Database): number {
  return countRows(database, focusSessions);
}

/** Returns the distinct labels of the latest sessions, newest first. */
export function listRecentLabels(database: Database): string[] {
  const labels = database
    .select({ label: focusSessions.label })
    .from(focusSessions)
    .orderBy(desc(focusSessions.startedAt))
    .limit(RECENT_SESSION_COUNT)
    .all()
    .flatMap(({ label }) => label ?? []);
  return [...new Set(labels)].slice(0, MAX_RECENT_LABEL_COUNT);
}

/** Sums the sessions that started at or after `startTime`, largest total first. */
export function sumFocusByLabel(database: Database, startTime: number): LabelTotal[] {
  const totalSec = sql<number>`sum(${focusSessions.actualSec})`;
  return database
    .select({ label: focusSessions.label, totalSec })
    .from(focusSessions)
    .where(gte(focusSessions.startedAt, startTime))
    .groupBy(sql`${focusSessions.label} collate nocase`)
    .orderBy(desc(totalSec))
    .all();
}
