import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ReorderBar } from '@/components/library/ReorderBar';
import { Icon } from '@/components/ui/content/Icon';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { reorderCardsInSteps } from '@/db/cards/card-order';
import type { CardSet } from '@/db/schema/library';
import { getCommonFlags, setCardsStarred, setCardsSuspended } from '@/db/study/card-flags';
import { useAndroidBack } from '@/hooks/navigation/use-android-back';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useTrashActions } from '@/hooks/trash/use-trash-actions';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { visitBatches } from '@/lib/jobs/steps';
import type { ReorderDirection } from '@/lib/library/reorder-ids';
import { commitInSteps } from '@/stores/commit-in-steps';

import { ActionTiles } from './ActionTiles';
import { MoveCardsSheet } from './MoveCardsSheet';

type Props = {
  set: CardSet;
  selectedIds: ReadonlySet<string>;
  /** A filtered list hides the neighbors of a card, so it cannot be reordered. */
  isFiltered: boolean;
  /** Receives the new index of the first selected card. */
  onReordered: (cardIndex: number) => void;
  onEndSelection: () => void;
};

export function SelectionFooter({
  set,
  selectedIds,
  isFiltered,
  onReordered,
  onEndSelection,
}: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { trashCards } = useTrashActions();
  const [isMoving, setIsMoving] = useState(false);
  const cardIds = [...selectedIds];
  const { isStarred, isSuspended } = useQuery(getCommonFlags, cardIds);
  const count = cardIds.length;
  const starKey = isStarred ? 'unstar' : 'star';
  const suspendKey = isSuspended ? 'unsuspend' : 'suspend';
  useAndroidBack(onEndSelection);

  function reorderSelection(direction: ReorderDirection): void {
    commitInSteps(runtime, {
      jobTitle: t('setDetail.selection.jobs.move'),
      write: (transaction) => reorderCardsInSteps(transaction, set.id, cardIds, direction),
      onEnd(result) {
        if (!result.isCommitted) return;
        AccessibilityInfo.announceForAccessibility(
          t('setDetail.selection.reordered', { cardNumber: result.value + 1 }),
        );
        onReordered(result.value);
      },
    });
  }

  function saveFlag(writeFlag: typeof setCardsStarred, isOn: boolean, message: string): void {
    const isAccepted = commitInSteps(runtime, {
      jobTitle: t('setDetail.selection.jobs.update'),
      write: (transaction) => visitBatches(cardIds, (batch) => writeFlag(transaction, batch, isOn)),
      onEnd({ isCommitted }) {
        if (isCommitted) runtime.showToast({ message, tone: 'success' });
      },
    });
    if (isAccepted) onEndSelection();
  }

  const deleteSelection = useSingleFlight(() => {
    const isDeleted = trashCards(cardIds);
    if (isDeleted) onEndSelection();
    return isDeleted;
  });

  const tiles = [
    {
      label: t(`setDetail.selection.${starKey}`, { count }),
      icon: <Icon symbol={icons.star} />,
      onPress: () =>
        saveFlag(setCardsStarred, !isStarred, t(`setDetail.selection.saved.${starKey}`, { count })),
    },
    {
      label: t(`setDetail.selection.${suspendKey}`, { count }),
      icon: <Icon symbol={isSuspended ? icons.playCircle : icons.pauseCircle} />,
      onPress: () =>
        saveFlag(
          setCardsSuspended,
          !isSuspended,
          t(`setDetail.selection.saved.${suspendKey}`, { count }),
        ),
    },
    {
      label: t('setDetail.selection.move', { count }),
      icon: <Icon symbol={icons.move} />,
      onPress: () => setIsMoving(true),
    },
    {
      label: t('setDetail.selection.delete', { count }),
      icon: <Icon symbol={icons.trash} color={colors.dangerText} />,
      color: colors.dangerText,
      onPress: deleteSelection,
    },
  ];

  return (
    <>
      {!isFiltered && <ReorderBar isDisabled={count === 0} onReorder={reorderSelection} />}
      <ActionTiles tiles={tiles} isDisabled={count === 0} />
      {isMoving && (
        <MoveCardsSheet
          sourceSet={set}
          cardIds={cardIds}
          onMoved={onEndSelection}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
