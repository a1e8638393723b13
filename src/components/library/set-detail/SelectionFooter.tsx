import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ReorderBar } from '@/components/library/ReorderBar';
import { SelectionBar } from '@/components/ui/lists/SelectionBar';
import { icons } from '@/constants/icons';
import { reorderCards } from '@/db/library/card-order';
import type { CardSet } from '@/db/schema/library';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useTrashActions } from '@/hooks/trash/use-trash-actions';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import type { ReorderDirection } from '@/lib/library/reorder-ids';

import { MoveCardsSheet } from './MoveCardsSheet';

type Props = {
  set: CardSet;
  selectedIds: ReadonlySet<string>;
  /** Receives the new index of the first selected card. */
  onReordered: (cardIndex: number) => void;
  onEndSelection: () => void;
};

export function SelectionFooter({
  set,
  selectedIds,
  onReordered,
  onEndSelection,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const { trashCards } = useTrashActions();
  const [isMoving, setIsMoving] = useState(false);
  const count = selectedIds.size;

  function reorderSelection(direction: ReorderDirection): void {
    const result = commit((transaction) =>
      reorderCards(transaction, set.id, selectedIds, direction),
    );
    if (!result.isCommitted) return;
    AccessibilityInfo.announceForAccessibility(
      t('setDetail.selection.reordered', { cardNumber: result.value + 1 }),
    );
    onReordered(result.value);
  }

  const deleteSelection = useSingleFlight(() => {
    const isDeleted = trashCards([...selectedIds]);
    if (isDeleted) onEndSelection();
    return isDeleted;
  });

  return (
    <>
      <ReorderBar isDisabled={count === 0} onReorder={reorderSelection} />
      <SelectionBar
        selectedCount={count}
        actions={[
          {
            label: t('setDetail.selection.move', { count }),
            symbol: icons.move,
            onPress: () => setIsMoving(true),
          },
          {
            label: t('setDetail.selection.delete', { count }),
            symbol: icons.trash,
            isDestructive: true,
            onPress: deleteSelection,
          },
        ]}
        onCancel={onEndSelection}
      />
      {isMoving && (
        <MoveCardsSheet
          sourceSet={set}
          cardIds={[...selectedIds]}
          onMoved={onEndSelection}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
