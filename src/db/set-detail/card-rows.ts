import type { Database } from '@/db/database';
import { cards, type Card } from '@/db/schema/library';
import { matchSetCards, type CardFilter } from '@/db/study/card-filters';
import type { CardContent } from '@/lib/cards/card-content';

export type ListedCard = CardContent &
  Pick<Card, 'id' | 'masteryLevel' | 'isStarred' | 'isSuspended'>;

/** Returns what a list row shows of the first `limit` cards of `setId` that match `filter`. */
export function listCardRows(
  database: Database,
  setId: string,
  filter: CardFilter,
  limit: number,
): ListedCard[] {
  const { id, masteryLevel, isStarred, isSuspended } = cards;
  const { kind, variant, topic, front, back, frontMedia, backMedia, occlusionBoxes } = cards;
  const content = { kind, variant, topic, front, back, frontMedia, backMedia, occlusionBoxes };
  return database
    .select({ id, masteryLevel, isStarred, isSuspended, ...content })
    .from(cards)
    .where(matchSetCards(setId, filter))
    .orderBy(cards.position)
    .limit(limit)
    .all();
}
