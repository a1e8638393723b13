import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMenuButton } from '@/components/library/AddMenuButton';
import { EmptyLibrary } from '@/components/library/EmptyLibrary';
import { LibraryBanners } from '@/components/library/LibraryBanners';
import { LibraryList } from '@/components/library/LibraryList';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { icons } from '@/constants/icons';
import { listFolderSummaries } from '@/db/library/library-summary';
import { findContinuation } from '@/db/study/continuation';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';

export default function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const folders = useQuery(listFolderSummaries);
  const hasFolders = folders.length > 0;
  const continuation = useQuery(findContinuation, useTodayKey());
  const canContinue = continuation?.kind === 'resume';
  const banners = <LibraryBanners continuation={canContinue ? continuation : undefined} />;

  return (
    <Screen
      header={
        <Header title={t('library.title')}>
          {hasFolders && (
            <IconButton
              symbol={icons.search}
              label={t('library.search')}
              onPress={() => router.navigate('/search')}
            />
          )}
          <AddMenuButton />
        </Header>
      }
      footer={
        hasFolders && (
          <Button
            label={t('library.importNotes')}
            symbol={icons.paste}
            variant={canContinue ? 'secondary' : 'primary'}
            onPress={() => router.navigate('/import')}
          />
        )
      }
    >
      {hasFolders ? <LibraryList folders={folders} banners={banners} /> : <EmptyLibrary />}
    </Screen>
  );
}
