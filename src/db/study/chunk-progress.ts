import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards } from '@/db/schema/library';
import { countMasteryLevels, type MasteryCounts } from '@/lib/study/mastery';

/** Suspended cards are not counted. */
export function getChunkMasteryCounts(
  database: Database,
  setId: string,
  chunkIndex: number,
  chunkSize: number,
): MasteryCounts {
  const rows = database
    .select({ masteryLevel: cards.masteryLevel, isSuspended: cards.isSuspended })
    .from(cards)
    .where(eq(cards.setId, setId))
    .orderBy(cards.position)
    .limit(chunkSize)
    .offset(chunkIndex * chunkSize)
    .all();
  return countMasteryLevels(rows.filter((row) => !row.isSuspended));
}
