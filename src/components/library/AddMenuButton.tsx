import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { ActionSheet, type MenuAction } from '@/components/ui/overlays/ActionSheet';
import { icons } from '@/constants/icons';
import { createFolder } from '@/db/library/folders';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { LibraryNameDialog } from './LibraryNameDialog';
import { NewSetDialog } from './NewSetDialog';

export function AddMenuButton(): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const [overlay, setOverlay] = useState<'menu' | 'newSet' | 'newFolder' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const actions: MenuAction[] = [
    {
      label: t('library.importNotes'),
      symbol: icons.paste,
      onPress: () => router.navigate('/import'),
    },
    {
      label: t('library.set.new'),
      symbol: icons.addSet,
      onPress: () => setOverlay('newSet'),
    },
    {
      label: t('library.folder.new'),
      symbol: icons.addFolder,
      onPress: () => setOverlay('newFolder'),
    },
  ];

  return (
    <>
      <IconButton symbol={icons.add} label={t('library.add')} onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <ActionSheet title={t('library.add')} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'newSet' && <NewSetDialog onClose={closeOverlay} />}
      {overlay === 'newFolder' && (
        <LibraryNameDialog
          kind="folder"
          onSubmit={(name) => commit((transaction) => createFolder(transaction, name)).isCommitted}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
