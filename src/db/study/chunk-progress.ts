import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards } from '@/db/schema/library';

/** Returns whether the chunk at `chunkIndex` of `setId` has no `unstudied` card. */
export function isChunkFinished(
  database: Database,
  setId: string,
  chunkIndex: number,
  chunkSize: number,
): boolean {
  return database
    .select({ stage: cards.stage })
    .from(cards)
    .where(eq(cards.setId, setId))
    .orderBy(cards.position)
    .limit(chunkSize)
    .offset(chunkIndex * chunkSize)
    .all()
    .every(({ stage }) => stage !== 'unstudied');
}
