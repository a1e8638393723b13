type Sibling = { noteId: string | null };

function areSiblings(card: Sibling, otherCard: Sibling | undefined): boolean {
  return card.noteId !== null && card.noteId === otherCard?.noteId;
}

/** Returns the first card of every note, then every second card, and so on. */
function sortBySiblingIndex<Card extends Sibling>(cards: readonly Card[]): Card[] {
  const siblingCounts = new Map<string | null, number>();
  return cards
    .map((card) => {
      const siblingIndex = siblingCounts.get(card.noteId) ?? 0;
      if (card.noteId !== null) siblingCounts.set(card.noteId, siblingIndex + 1);
      return { card, siblingIndex };
    })
    .sort((first, second) => first.siblingIndex - second.siblingIndex)
    .map(({ card }) => card);
}

/** Reorders `cards` so that no two cards of one note are adjacent where another can part them. */
export function separateSiblings<Card extends Sibling>(cards: readonly Card[]): Card[] {
  const orderedCards: Card[] = [];
  for (const card of sortBySiblingIndex(cards)) {
    const isBesideSibling = (index: number): boolean =>
      areSiblings(card, orderedCards[index - 1]) || areSiblings(card, orderedCards[index]);
    let insertIndex = orderedCards.length;
    while (insertIndex >= 0 && isBesideSibling(insertIndex)) insertIndex -= 1;
    orderedCards.splice(insertIndex < 0 ? orderedCards.length : insertIndex, 0, card);
  }
  return orderedCards;
}
