import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { passageProgress } from '@/db/schema/memorization';
import { createPlaceholders } from '@/db/sql/create-placeholders';
import { matchIds } from '@/db/sql/match-ids';
import { prepareOnce } from '@/db/sql/prepare-once';
import type { Part } from '@/lib/memorization/parts';
import {
  createProgress,
  getPassageKey,
  type PassageKey,
  type PassageProgress,
} from '@/lib/memorization/progress';

type ProgressRow = typeof passageProgress.$inferSelect;

const { firstCardId, lastCardId } = passageProgress;

function listPartCardIds(parts: readonly Part[]): string[] {
  return parts.map(({ card }) => card.id);
}

const getProgressQuery = prepareOnce((database) =>
  database
    .select()
    .from(passageProgress)
    .where(
      and(
        eq(firstCardId, sql.placeholder('firstCardId')),
        eq(lastCardId, sql.placeholder('lastCardId')),
      ),
    )
    .prepare(),
);

/** Returns empty progress when none is stored for `key`, or when the text has changed. */
export function readProgress(database: Database, key: PassageKey): PassageProgress {
  const progress = getProgressQuery(database).get(key);
  return progress?.checksum === key.checksum ? progress : createProgress(key);
}

/** Returns the progress of every passage that starts at one of `parts`. */
export function listProgress(database: Database, parts: readonly Part[]): PassageProgress[] {
  return database
    .select()
    .from(passageProgress)
    .where(matchIds(firstCardId, listPartCardIds(parts)))
    .all();
}

/** Returns one miss count per word of `parts`. */
export function readMissCounts(database: Database, parts: readonly Part[]): number[] {
  const { checksum, missCounts } = passageProgress;
  const rows = database
    .select({ cardId: firstCardId, checksum, missCounts })
    .from(passageProgress)
    .where(and(matchIds(firstCardId, listPartCardIds(parts)), eq(firstCardId, lastCardId)))
    .all();
  const rowsByCardId = new Map(rows.map((row) => [row.cardId, row]));
  return parts.flatMap((part) => {
    const row = rowsByCardId.get(part.card.id);
    const counts = row?.checksum === getPassageKey([part]).checksum ? row.missCounts : [];
    return Array.from({ length: part.wordCount }, (_, index) => counts[index] ?? 0);
  });
}

const getUpsertStatement = prepareOnce((database) => {
  const keys = Object.keys(getTableColumns(passageProgress)) as (keyof ProgressRow)[];
  const row = createPlaceholders(passageProgress, keys);
  return database
    .insert(passageProgress)
    .values(row)
    .onConflictDoUpdate({ target: [firstCardId, lastCardId], set: row })
    .prepare();
});

export function saveProgress({ database, now }: Transaction, progress: PassageProgress): void {
  getUpsertStatement(database).run({ ...progress, updatedAt: now });
}

export function markPartsFailed({ database }: Transaction, parts: readonly Part[]): void {
  database
    .update(passageProgress)
    .set({ isPassed: false })
    .where(and(matchIds(firstCardId, listPartCardIds(parts)), eq(firstCardId, lastCardId)))
    .run();
}

export function deleteProgress({ database }: Transaction, parts: readonly Part[]): void {
  database
    .delete(passageProgress)
    .where(matchIds(firstCardId, listPartCardIds(parts)))
    .run();
}
