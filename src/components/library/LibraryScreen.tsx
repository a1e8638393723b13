import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { icons } from '@/constants/icons';
import { listFolders } from '@/db/library/folders';
import { findContinuation } from '@/db/study/continuation';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';

import { AddMenuButton } from './AddMenuButton';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryBanners } from './LibraryBanners';
import { LibraryList } from './LibraryList';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const hasFolders = useQuery(listFolders).length > 0;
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
      {hasFolders ? (
        <DeferredContent>
          <LibraryList banners={banners} />
        </DeferredContent>
      ) : (
        <EmptyLibrary />
      )}
    </Screen>
  );
}
