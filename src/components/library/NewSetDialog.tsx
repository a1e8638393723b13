import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { findOrCreateFolder } from '@/db/library/find-or-create-folder';
import { listFolders } from '@/db/library/folders';
import { createSet } from '@/db/library/sets';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { LibraryNameDialog } from './LibraryNameDialog';

type Props = { folderId?: string; onClose: () => void };

/** Creates and opens a set. Without `folderId`, it first asks for a folder if there are several. */
export function NewSetDialog({ folderId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const folders = useQuery(listFolders);
  const [chosenFolderId, setChosenFolderId] = useState(folderId);

  function saveSet(name: string): boolean {
    const folder = {
      id: chosenFolderId ?? folders[0]?.id ?? null,
      name: t('importNotes.defaultFolderName'),
    };
    const result = commit((transaction) =>
      createSet(transaction, findOrCreateFolder(transaction, folder), name),
    );
    if (result.isCommitted)
      router.navigate({ pathname: '/sets/[setId]', params: { setId: result.value } });
    return result.isCommitted;
  }

  if (chosenFolderId === undefined && folders.length > 1) {
    return (
      <ChoiceSheet
        title={t('library.set.chooseFolder')}
        choices={folders.map(({ id, name }) => ({ id, title: name }))}
        onSelect={setChosenFolderId}
        onClose={onClose}
      />
    );
  }
  return <LibraryNameDialog kind="set" onSubmit={saveSet} onClose={onClose} />;
}
