import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards, sets, type Card } from '@/db/schema/library';

/** `missCount` is the number of misses among the card's last five answers. */
export type HardCard = Card & { missCount: number; setName: string };

const HARDEST_CARD_COUNT = 5;

/** Returns the weak cards with the most recent misses. Among equals, the last studied is first. */
export function listHardestCards(database: Database): HardCard[] {
  const bits = [0, 1, 2, 3, 4].map((bitIndex) => sql`(${cards.missBitmask} >> ${bitIndex} & 1)`);
  const missCount = sql.join(bits, sql` + `).mapWith(Number);
  return (
    database
      .select({ ...getTableColumns(cards), missCount, setName: sets.name })
      .from(cards)
      .innerJoin(sets, eq(sets.id, cards.setId))
      // The bare `isWeak` repeats the expression of the partial index `cards_by_weakness`.
      .where(and(sql`${cards.isWeak}`, sql`not ${cards.isSuspended}`))
      .orderBy(desc(missCount), desc(cards.lastStudiedDate), cards.position)
      .limit(HARDEST_CARD_COUNT)
      .all()
  );
}
