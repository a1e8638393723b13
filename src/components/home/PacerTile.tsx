import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findLastPage } from '@/db/pacer/reading-sessions';
import { useSelectedBook } from '@/hooks/pacer/use-selected-book';
import { useQuery } from '@/hooks/runtime/use-query';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

export function PacerTile({ isWide }: TileLayoutProps): ReactNode {
  const { t } = useTranslation();
  const lastPage = useQuery(findLastPage);
  const page = useSelectedBook()?.currentPage ?? lastPage;
  return (
    <ModuleTile
      moduleId="pacer"
      caption={page === null ? t('pacer.tile.firstUse') : t('pacer.tile.lastPage', { page })}
      isWide={isWide}
      onPress={() => router.navigate('/pacer')}
    />
  );
}
