import { and, eq, gt } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards } from '@/db/schema/library';
import type { NoteContent } from '@/lib/cards/card-content';

const PAGE_CARD_COUNT = 200;

/** Yields the notes of `setId` in position order, one page at a time. Siblings are one note. */
export function* readSetNotePages(database: Database, setId: string): Generator<NoteContent[]> {
  const { position, noteId, topic, front, back, frontMedia, backMedia, occlusionBoxes } = cards;
  const seenNoteIds = new Set<string>();
  let lastPosition = Number.MIN_SAFE_INTEGER;

  while (true) {
    const rows = database
      .select({ position, noteId, topic, front, back, frontMedia, backMedia, occlusionBoxes })
      .from(cards)
      .where(and(eq(cards.setId, setId), gt(position, lastPosition)))
      .orderBy(position)
      .limit(PAGE_CARD_COUNT)
      .all();
    if (rows.length === 0) return;

    const notes: NoteContent[] = [];
    for (const row of rows) {
      if (row.noteId === null || !seenNoteIds.has(row.noteId)) notes.push(row);
      if (row.noteId !== null) seenNoteIds.add(row.noteId);
      lastPosition = row.position;
    }
    yield notes;
  }
}
