import { useState } from 'react';

import { sumDeckCounts, type DeckPlan } from '@/lib/import/anki/plan-decks';

export type DeckSelectionState = {
  /** The decks that have new cards. */
  selectableDecks: DeckPlan[];
  selectedDecks: DeckPlan[];
  selectedCardCount: number;
  isSelected: (deck: DeckPlan) => boolean;
  setSelected: (decks: DeckPlan[], isSelected: boolean) => void;
  shouldKeepSchedule: boolean;
  setShouldKeepSchedule: (shouldKeepSchedule: boolean) => void;
};

/** Every deck with new cards starts selected. */
export function useDeckSelection(allDecks: DeckPlan[]): DeckSelectionState {
  const [excludedDecks, setExcludedDecks] = useState<ReadonlySet<DeckPlan>>(new Set());
  const [shouldKeepSchedule, setShouldKeepSchedule] = useState(true);
  const selectableDecks = allDecks.filter(({ newCardCount }) => newCardCount > 0);
  const selectedDecks = selectableDecks.filter((deck) => !excludedDecks.has(deck));

  function setSelected(decks: DeckPlan[], isSelected: boolean): void {
    const nextDecks = new Set(excludedDecks);
    for (const deck of decks) {
      if (isSelected) nextDecks.delete(deck);
      else nextDecks.add(deck);
    }
    setExcludedDecks(nextDecks);
  }

  return {
    selectableDecks,
    selectedDecks,
    selectedCardCount: sumDeckCounts(selectedDecks, 'newCardCount'),
    isSelected: (deck) => !excludedDecks.has(deck),
    setSelected,
    shouldKeepSchedule,
    setShouldKeepSchedule,
  };
}
