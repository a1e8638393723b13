import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { reorderFolder } from '@/db/library/folders';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { FolderChoiceSheet } from './FolderChoiceSheet';
import { ReorderBar } from './ReorderBar';

type Props = { initialFolderId: string; onClose: () => void };

export function ReorderFoldersSheet({ initialFolderId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const [folderId, setFolderId] = useState(initialFolderId);

  return (
    <FolderChoiceSheet
      title={t('library.folder.reorder')}
      selectedId={folderId}
      onSelect={(folder) => setFolderId(folder.id)}
      onClose={onClose}
    >
      <ReorderBar
        onReorder={(direction) =>
          commit((transaction) => reorderFolder(transaction, folderId, direction))
        }
      />
      <Button label={t('common.done')} onPress={onClose} />
    </FolderChoiceSheet>
  );
}
