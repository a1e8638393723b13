import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import type { MenuAction } from '@/components/ui/overlays/ActionSheet';
import { icons } from '@/constants/icons';
import { renameFolder } from '@/db/library/folders';
import type { FolderSummary } from '@/db/library/library-summary';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useTrashActions } from '@/hooks/trash/use-trash-actions';

import { DeleteDialog } from './DeleteDialog';
import { FolderActionSheet } from './FolderActionSheet';
import { LibraryNameDialog } from './LibraryNameDialog';
import { NewSetDialog } from './NewSetDialog';
import type { ReorderTarget } from './ReorderSheet';

type Props = {
  folder: FolderSummary;
  isOnlyFolder: boolean;
  onReorder: (target: ReorderTarget) => void;
};

export function FolderMenuButton({ folder, isOnlyFolder, onReorder }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const { trashFolder } = useTrashActions();
  const [overlay, setOverlay] = useState<'menu' | 'newSet' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const [firstSet, secondSet] = folder.sets;
  const reorderTargets: ReorderTarget[] = [];
  if (firstSet && secondSet) reorderTargets.push({ kind: 'set', id: firstSet.id });
  if (!isOnlyFolder) reorderTargets.push({ kind: 'folder', id: folder.id });

  const actions: MenuAction[] = [
    {
      label: t('library.folder.importHere'),
      symbol: icons.paste,
      onPress: () => router.navigate({ pathname: '/import', params: { folderId: folder.id } }),
    },
    {
      label: t('library.set.new'),
      symbol: icons.addSet,
      onPress: () => setOverlay('newSet'),
    },
    { label: t('library.rename'), symbol: icons.edit, onPress: () => setOverlay('rename') },
    ...reorderTargets.map((target) => ({
      label: t(`library.${target.kind}.reorder`),
      symbol: icons.reorder,
      onPress: () => onReorder(target),
    })),
    {
      label: t('library.folder.delete'),
      symbol: icons.trash,
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        variant="plain"
        symbol={icons.more}
        label={t('library.folder.options', { name: folder.name })}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <FolderActionSheet folder={folder} editActions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'newSet' && <NewSetDialog folderId={folder.id} onClose={closeOverlay} />}
      {overlay === 'rename' && (
        <LibraryNameDialog
          kind="folder"
          initialName={folder.name}
          onSubmit={(name) =>
            commit((transaction) => renameFolder(transaction, folder.id, name)).isCommitted
          }
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteDialog
          name={folder.name}
          message={t('library.folder.deleteMessage', {
            count: folder.sets.length,
            cards: t('common.cardCount', { count: folder.cardCount }),
          })}
          confirmLabel={t('library.folder.delete')}
          onDelete={() => trashFolder(folder.id)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
