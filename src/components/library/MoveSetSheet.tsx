import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { createFolder } from '@/db/folders';
import type { CardSet } from '@/db/schema/library';
import { updateSet } from '@/db/sets';
import { useRuntime } from '@/hooks/use-runtime';

import { FolderChoiceSheet } from './FolderChoiceSheet';
import { libraryIcons } from './library-icons';
import { LibraryNameDialog } from './LibraryNameDialog';

type Props = { set: CardSet; onClose: () => void };

export function MoveSetSheet({ set, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  const [isNamingFolder, setIsNamingFolder] = useState(false);

  /** Creates `folder` first when it has no `id`. */
  function moveToFolder(folder: { id?: string; name: string }): boolean {
    const { isCommitted } = commit((transaction) => {
      updateSet(transaction, set.id, {
        folderId: folder.id ?? createFolder(transaction, folder.name),
      });
    });
    if (isCommitted) {
      showToast({ message: t('library.set.moved', { name: folder.name }), tone: 'success' });
      onClose();
    }
    return isCommitted;
  }

  if (isNamingFolder) {
    return (
      <LibraryNameDialog
        kind="folder"
        onSubmit={(name) => moveToFolder({ name })}
        onClose={onClose}
      />
    );
  }
  return (
    <FolderChoiceSheet
      title={t('library.set.move')}
      selectedId={set.folderId}
      onSelect={(folder) => (folder.id === set.folderId ? onClose() : moveToFolder(folder))}
      onClose={onClose}
    >
      <Button
        label={t('library.folder.new')}
        symbol={libraryIcons.addFolder}
        variant="secondary"
        onPress={() => setIsNamingFolder(true)}
      />
    </FolderChoiceSheet>
  );
}
