import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findOrCreateFolder } from '@/db/library/find-or-create-folder';
import { findFolder } from '@/db/library/folders';
import { moveSet } from '@/db/library/sets';
import type { CardSet } from '@/db/schema/library';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { DestinationFolder } from '@/lib/import/draft/destination';

import { FolderPicker } from './FolderPicker';

type Props = { set: CardSet; onClose: () => void };

export function MoveSetSheet({ set, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  const currentFolder = useQuery(findFolder, set.folderId);

  function moveToFolder(folder: DestinationFolder): boolean {
    if (folder.id === set.folderId) return true;
    const { isCommitted } = commit((transaction) =>
      moveSet(transaction, set.id, findOrCreateFolder(transaction, folder)),
    );
    if (isCommitted) {
      showToast({ message: t('library.set.moved', { name: folder.name }), tone: 'success' });
    }
    return isCommitted;
  }

  return (
    <FolderPicker
      title={t('library.set.move')}
      selectedFolder={currentFolder}
      onSelect={moveToFolder}
      onClose={onClose}
    />
  );
}
