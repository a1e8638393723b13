import { groupItems } from '@/lib/collection/group-items';
import { MAX_FOLDER_NAME_LENGTH, MAX_SET_NAME_LENGTH } from '@/lib/limits';

import { isScheduled } from './convert-schedule';
import type { AnkiCard } from './types';

/** Anki's own name for the deck of a card that has none. */
const DEFAULT_DECK_NAME = 'Default';

export type NoteCards = { noteId: string; cards: AnkiCard[] };

/** A deck with cards of its own, and what importing it would add. */
export type DeckPlan = {
  id: string;
  folderName: string;
  setName: string;
  /** The set that holds most of the deck's cards from earlier imports. */
  existingSetId: string | null;
  cardCount: number;
  newCardCount: number;
  /** How many of the new cards have a review schedule. */
  scheduledCardCount: number;
  /** The cards that are not in the library yet, in study order. */
  newNotes: NoteCards[];
};

/** Cuts the middle, because the names of sibling decks differ at their ends. */
function shortenName(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  const headLength = Math.floor(maxLength / 3);
  const head = name.slice(0, headLength).replace(/[\uD800-\uDBFF]$/, '');
  const tail = name.slice(headLength + 1 - maxLength).replace(/^[\uDC00-\uDFFF]/, '');
  return `${head}…${tail}`;
}

/** Orders studied notes first, then the others as Anki would introduce them. */
function groupByNote(deckCards: AnkiCard[]): NoteCards[] {
  const getPosition = (card: AnkiCard): number => (isScheduled(card) ? -1 : card.due);
  const orderedCards = [...deckCards].sort(
    (first, second) => getPosition(first) - getPosition(second),
  );
  return [...groupItems(orderedCards, ({ noteId }) => noteId)].map(([noteId, cards]) => ({
    noteId,
    cards: cards.sort((first, second) => first.ordinal - second.ordinal),
  }));
}

function findMostFrequentId(ids: string[]): string | null {
  const groups = [...groupItems(ids, (id) => id).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0] ?? null;
}

/** Returns the decks by name. `importedSetIds` maps the key of each imported card to its set. */
export function planDecks(
  cards: AnkiCard[],
  deckPaths: ReadonlyMap<string, string[]>,
  importedSetIds: ReadonlyMap<string, string>,
): DeckPlan[] {
  const plans = [...groupItems(cards, ({ deckId }) => deckId)].map(([id, deckCards]): DeckPlan => {
    const names = (deckPaths.get(id) ?? []).map((name) => name.trim()).filter(Boolean);
    const [topName = DEFAULT_DECK_NAME, ...subdeckNames] = names;
    const newCards = deckCards.filter(({ importKey }) => !importedSetIds.has(importKey));
    return {
      id,
      folderName: shortenName(topName, MAX_FOLDER_NAME_LENGTH),
      setName: shortenName(subdeckNames.join(' › ') || topName, MAX_SET_NAME_LENGTH),
      existingSetId: findMostFrequentId(
        deckCards.flatMap(({ importKey }) => importedSetIds.get(importKey) ?? []),
      ),
      cardCount: deckCards.length,
      newCardCount: newCards.length,
      scheduledCardCount: newCards.filter(isScheduled).length,
      newNotes: groupByNote(newCards),
    };
  });

  const collator = new Intl.Collator('en', { numeric: true });
  return plans.sort(
    (first, second) =>
      collator.compare(first.folderName, second.folderName) ||
      collator.compare(first.setName, second.setName),
  );
}

export function sumDeckCounts(
  decks: readonly DeckPlan[],
  countName: 'cardCount' | 'newCardCount' | 'scheduledCardCount',
): number {
  return decks.reduce((total, deck) => total + deck[countName], 0);
}
