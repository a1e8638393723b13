import type { NoteContent } from '@/lib/cards/card-content';

import type { ConvertedNote } from '../types';

function isFrontEqualToBack(
  { front, frontMedia }: NoteContent,
  { back, backMedia }: NoteContent,
): boolean {
  const hasFront = front !== '' || frontMedia.length > 0;
  return hasFront && front === back && frontMedia.join() === backMedia.join();
}

/** Makes siblings of two single cards whose sides are each other's opposites. */
export function mergeReverseCards(notes: ConvertedNote[]): ConvertedNote[] {
  const mergedNotes: ConvertedNote[] = [];
  for (const note of notes) {
    const forwardNote = mergedNotes.find(
      ({ content, cards }) =>
        cards.length === 1 &&
        isFrontEqualToBack(content, note.content) &&
        isFrontEqualToBack(note.content, content),
    );
    const [card] = note.cards;
    if (forwardNote && card) forwardNote.cards.push({ ...card, kind: 'reverse' });
    else mergedNotes.push(note);
  }
  return mergedNotes;
}
