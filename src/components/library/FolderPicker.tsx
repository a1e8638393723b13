import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { icons } from '@/constants/icons';
import { listFolders } from '@/db/library/folders';
import { useQuery } from '@/hooks/runtime/use-query';
import type { DestinationFolder } from '@/lib/import/draft/destination';

import { LibraryNameDialog } from './LibraryNameDialog';

const UNSAVED_FOLDER_ID = 'unsaved';

type Props = {
  title: string;
  selectedFolder?: DestinationFolder;
  /** The picker closes when this returns `true`. */
  onSelect: (folder: DestinationFolder) => boolean;
  onClose: () => void;
};

function getChoiceId(folder: DestinationFolder): string {
  return folder.id ?? UNSAVED_FOLDER_ID;
}

/** Picks a folder, or names a new one for the caller to create. */
export function FolderPicker({ title, selectedFolder, onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const savedFolders = useQuery(listFolders);
  const [isNaming, setIsNaming] = useState(false);
  const folders = selectedFolder?.id === null ? [...savedFolders, selectedFolder] : savedFolders;

  function selectFolder(choiceId: string): void {
    const folder = folders.find((candidate) => getChoiceId(candidate) === choiceId);
    if (folder && onSelect(folder)) onClose();
  }

  if (isNaming) {
    return (
      <LibraryNameDialog
        kind="folder"
        onSubmit={(name) => onSelect({ id: null, name })}
        onClose={onClose}
      />
    );
  }
  return (
    <ChoiceSheet
      title={title}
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
