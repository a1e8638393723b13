import { useCallback, useState } from 'react';

import { listCardPositions } from '@/db/cards/cards';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { toggleItem } from '@/lib/collection/toggle-item';

export type CardSelection = {
  /** `null` outside multi-select mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Starts multi-select mode if necessary. Its identity is stable. */
  toggleCard: (cardId: string) => void;
  selectAll: () => void;
  /** Starts multi-select mode if necessary. */
  selectNone: () => void;
  endSelection: () => void;
};

export function useCardSelection(setId: string): CardSelection {
  const { database, services } = useRuntime();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const toggleCard = useCallback(
    (cardId: string) => {
      services.haptics.play('selection');
      setSelectedIds((previousIds) => toggleItem(previousIds ?? new Set(), cardId));
    },
    [services],
  );

  return {
    selectedIds,
    toggleCard,
    selectAll: () =>
      setSelectedIds(new Set(listCardPositions(database, setId).map(({ id }) => id))),
    selectNone: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
