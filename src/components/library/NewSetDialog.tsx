import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createFolder, listFolders } from '@/db/library/folders';
import { createSet } from '@/db/library/sets';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { FolderChoiceSheet } from './FolderChoiceSheet';
import { LibraryNameDialog } from './LibraryNameDialog';

type Props = { folderId?: string; onClose: () => void };

/** Creates and opens a set. Without `folderId`, it first asks for a folder if there are several. */
export function NewSetDialog({ folderId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const folders = useQuery(listFolders);
  const [chosenFolderId, setChosenFolderId] = useState(folderId);

  function saveSet(name: string): boolean {
    const result = commit((transaction) => {
      const parentId =
        chosenFolderId ??
        folders[0]?.id ??
        createFolder(transaction, t('importNotes.defaultFolderName'));
      return createSet(transaction, parentId, name);
    });
    if (result.isCommitted)
      router.navigate({ pathname: '/sets/[setId]', params: { setId: result.value } });
    return result.isCommitted;
  }

  if (chosenFolderId === undefined && folders.length > 1) {
    return (
      <FolderChoiceSheet
        title={t('library.set.chooseFolder')}
        onSelect={(folder) => setChosenFolderId(folder.id)}
        onClose={onClose}
      />
    );
  }
  return <LibraryNameDialog kind="set" onSubmit={saveSet} onClose={onClose} />;
}
