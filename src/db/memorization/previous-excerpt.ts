import { and, desc, eq, lt } from 'drizzle-orm';

import { findCard } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import { cards } from '@/db/schema/library';
import { extractEndExcerpt } from '@/lib/memorization/previous-excerpt';

/**
 * Returns the last line of the preceding card when `cardId` has the next `sequenceNumber`, unless
 * its own front already quotes that line, as the front of a speech does.
 */
export function findPreviousExcerpt(database: Database, cardId: string): string | undefined {
  const card = findCard(database, cardId);
  if (card?.kind !== 'basic' || card.sequenceNumber === null) return undefined;

  const previousCard = database
    .select({ back: cards.back, sequenceNumber: cards.sequenceNumber })
    .from(cards)
    .where(
      and(eq(cards.setId, card.setId), lt(cards.position, card.position), eq(cards.kind, 'basic')),
    )
    .orderBy(desc(cards.position))
    .limit(1)
    .get();
  if (previousCard?.sequenceNumber !== card.sequenceNumber - 1) return undefined;

  const excerpt = extractEndExcerpt(previousCard.back);
  return card.front.includes(excerpt) ? undefined : excerpt;
}
