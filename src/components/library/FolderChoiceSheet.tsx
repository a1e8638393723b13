import type { ReactNode } from 'react';

import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { listFolders } from '@/db/library/folders';
import type { Folder } from '@/db/schema/library';
import { useQuery } from '@/hooks/runtime/use-query';

type Props = {
  title: string;
  selectedId?: string;
  onSelect: (folder: Folder) => void;
  onClose: () => void;
  children?: ReactNode;
};

export function FolderChoiceSheet({ onSelect, ...sheetProps }: Props): ReactNode {
  const folders = useQuery(listFolders);

  function selectFolder(folderId: string): void {
    const folder = folders.find(({ id }) => id === folderId);
    if (folder) onSelect(folder);
  }

  return (
    <ChoiceSheet
      choices={folders.map(({ id, name }) => ({ id, title: name }))}
      onSelect={selectFolder}
      {...sheetProps}
    />
  );
}
