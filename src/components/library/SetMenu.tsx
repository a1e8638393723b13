import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type MenuAction } from '@/components/ui/overlays/ActionSheet';
import { icons } from '@/constants/icons';
import type { SetSummary } from '@/db/library/library-summary';
import { updateSet } from '@/db/library/sets';
import { useShareSet } from '@/hooks/library/use-share-set';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useTrashActions } from '@/hooks/trash/use-trash-actions';

import { DeleteDialog } from './DeleteDialog';
import { LibraryNameDialog } from './LibraryNameDialog';
import { MoveSetSheet } from './MoveSetSheet';

type Props = {
  set: SetSummary;
  /** Listed before the actions that every set menu has. */
  leadingActions?: MenuAction[];
  onDeleted?: () => void;
  renderTrigger: (openMenu: () => void) => ReactNode;
};

/** Renames, moves, shares or deletes `set`, from its Library row or its own screen. */
export function SetMenu({ set, leadingActions = [], onDeleted, renderTrigger }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const { trashSet } = useTrashActions();
  const shareSet = useShareSet(set);
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'move' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const actions: MenuAction[] = [
    ...leadingActions,
    { label: t('library.rename'), symbol: icons.edit, onPress: () => setOverlay('rename') },
    { label: t('library.set.move'), symbol: icons.move, onPress: () => setOverlay('move') },
    ...(set.cardCount > 0
      ? [{ label: t('setDetail.menu.share'), symbol: icons.share, onPress: shareSet }]
      : []),
    {
      label: t('library.set.delete'),
      symbol: icons.trash,
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  function deleteSet(): boolean {
    const isDeleted = trashSet(set.id);
    if (isDeleted) onDeleted?.();
    return isDeleted;
  }

  return (
    <>
      {renderTrigger(() => setOverlay('menu'))}
      {overlay === 'menu' && (
        <ActionSheet title={set.name} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'rename' && (
        <LibraryNameDialog
          kind="set"
          initialName={set.name}
          onSubmit={(name) =>
            commit((transaction) => updateSet(transaction, set.id, { name })).isCommitted
          }
          onClose={closeOverlay}
        />
      )}
      {overlay === 'move' && <MoveSetSheet set={set} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <DeleteDialog
          name={set.name}
          message={t('library.set.deleteMessage', { count: set.cardCount })}
          confirmLabel={t('library.set.delete')}
          onDelete={deleteSet}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
