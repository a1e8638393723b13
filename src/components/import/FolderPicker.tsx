import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryNameDialog } from '@/components/library/LibraryNameDialog';
import { Button } from '@/components/ui/Button';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { icons } from '@/constants/icons';
import { listFolders } from '@/db/folders';
import { useQuery } from '@/hooks/use-query';
import type { DestinationFolder } from '@/lib/import-draft/destination';

const UNSAVED_FOLDER_ID = 'unsaved';

type Props = {
  selectedFolder?: DestinationFolder;
  onSelect: (folder: DestinationFolder) => void;
  onClose: () => void;
};

function getChoiceId(folder: DestinationFolder): string {
  return folder.id ?? UNSAVED_FOLDER_ID;
}

/** Picks the folder of a new set. A new folder is only named here; the save creates it. */
export function FolderPicker({ selectedFolder, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const savedFolders = useQuery(listFolders);
  const [isNaming, setIsNaming] = useState(false);
  const folders = selectedFolder?.id === null ? [...savedFolders, selectedFolder] : savedFolders;

  function selectFolder(choiceId: string): void {
    const folder = folders.find((candidate) => getChoiceId(candidate) === choiceId);
    if (folder) onSelect(folder);
    onClose();
  }

  function selectNewFolder(name: string): boolean {
    onSelect({ id: null, name });
    return true;
  }

  if (isNaming) {
    return <LibraryNameDialog kind="folder" onSubmit={selectNewFolder} onClose={onClose} />;
  }
  return (
    <ChoiceSheet
      title={t('importNotes.destination.folderTitle')}
      choices={folders.map((folder) => ({ id: getChoiceId(folder), title: folder.name }))}
      selectedId={selectedFolder && getChoiceId(selectedFolder)}
      onSelect={selectFolder}
      onClose={onClose}
    >
      <Button
        label={t('library.folder.new')}
        variant="secondary"
        symbol={icons.add}
        onPress={() => setIsNaming(true)}
      />
    </ChoiceSheet>
  );
}
