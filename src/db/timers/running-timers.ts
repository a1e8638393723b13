import { eq } from 'drizzle-orm';
import type { GenericSchema, InferOutput } from 'valibot';

import type { Database, Transaction } from '@/db/database';
import { runningTimers } from '@/db/schema/running-timers';
import { parseJson } from '@/lib/json/parse-json';

type RunningTimerKind = typeof runningTimers.$inferSelect.kind;

/** Returns `null` when no timer of `kind` is saved or its state is corrupt. */
export function readRunningTimer<Schema extends GenericSchema>(
  database: Database,
  kind: RunningTimerKind,
  schema: Schema,
): InferOutput<Schema> | null {
  const row = database.select().from(runningTimers).where(eq(runningTimers.kind, kind)).get();
  return parseJson(row?.json, schema) ?? null;
}

export function writeRunningTimer(
  { database }: Transaction,
  kind: RunningTimerKind,
  state: object,
): void {
  const json = JSON.stringify(state);
  database
    .insert(runningTimers)
    .values({ kind, json })
    .onConflictDoUpdate({ target: runningTimers.kind, set: { json } })
    .run();
}

export function deleteRunningTimer({ database }: Transaction, kind: RunningTimerKind): void {
  database.delete(runningTimers).where(eq(runningTimers.kind, kind)).run();
}
