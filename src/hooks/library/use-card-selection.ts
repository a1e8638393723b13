import { useState } from 'react';

import { listSetCardIds, type CardFilter } from '@/db/study/card-filters';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { toggleItem } from '@/lib/collection/toggle-item';

export type CardSelection = {
  /** `null` outside multi-select mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Starts multi-select mode if necessary. */
  toggleCard: (cardId: string) => void;
  selectAll: () => void;
  /** Starts multi-select mode if necessary. */
  selectNone: () => void;
  endSelection: () => void;
};

/** `selectAll` selects the cards of `setId` that match `filter`. */
export function useCardSelection(setId: string, filter: CardFilter): CardSelection {
  const { database, services } = useRuntime();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  function toggleCard(cardId: string): void {
    services.haptics.play('selection');
    setSelectedIds((previousIds) => toggleItem(previousIds ?? new Set(), cardId));
  }

  return {
    selectedIds,
    toggleCard,
    selectAll: () => setSelectedIds(new Set(listSetCardIds(database, setId, filter))),
    selectNone: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
