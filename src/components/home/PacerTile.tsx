import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findLastPage } from '@/db/pacer/reading-sessions';
import { useNavigate } from '@/hooks/navigation/use-navigate';
import { useSelectedBook } from '@/hooks/pacer/use-selected-book';
import { useQuery } from '@/hooks/runtime/use-query';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

export function PacerTile({ isWide }: TileLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const lastPage = useQuery(findLastPage);
  const book = useSelectedBook();

  function getCaption(): string {
    if (book) return t('pacer.tile.bookPage', { page: book.currentPage, title: book.title });
    if (lastPage === null) return t('pacer.tile.firstUse');
    return t('pacer.tile.lastPage', { page: lastPage });
  }

  return (
    <ModuleTile
      moduleId="pacer"
      caption={getCaption()}
      isWide={isWide}
      onPress={() => navigate('/pacer')}
    />
  );
}
