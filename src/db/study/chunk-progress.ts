import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards } from '@/db/schema/library';
import { prepareOnce } from '@/db/sql/prepare-once';
import { countMasteryLevels, type MasteryCounts } from '@/lib/study/mastery';

const getChunkLevelsQuery = prepareOnce((database) =>
  database
    .select({ masteryLevel: cards.masteryLevel, isSuspended: cards.isSuspended })
    .from(cards)
    .where(eq(cards.setId, sql.placeholder('setId')))
    .orderBy(cards.position)
    .limit(sql.placeholder('chunkSize'))
    .offset(sql.placeholder('startIndex'))
    .prepare(),
);

/** Suspended cards are not counted. */
export function getChunkMasteryCounts(
  database: Database,
  setId: string,
  chunkIndex: number,
  chunkSize: number,
): MasteryCounts {
  const startIndex = chunkIndex * chunkSize;
  const rows = getChunkLevelsQuery(database).all({ setId, chunkSize, startIndex });
  return countMasteryLevels(rows.filter((row) => !row.isSuspended));
}
