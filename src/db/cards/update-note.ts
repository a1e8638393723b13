import { eq } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { cards } from '@/db/schema/library';

import type { CardText } from './cards';
import { buildContentColumns } from './insert-cards';

/** Replaces the text of `cardId`. Its position and review state stay unchanged. */
export function updateCardText(
  { database, now }: Transaction,
  cardId: string,
  cardText: CardText,
): void {
  database
    .update(cards)
    .set({ ...buildContentColumns(cardText), updatedAt: now })
    .where(eq(cards.id, cardId))
    .run();
}
