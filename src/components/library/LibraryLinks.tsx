import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProBadge } from '@/components/pro/ProBadge';
import { ListRow } from '@/components/ui/lists/ListRow';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { icons } from '@/constants/icons';
import { countTrashEntries } from '@/db/trash/trash-entries';
import { useIsPro, useOpenProRoute } from '@/hooks/pro/use-pro';
import { useQuery } from '@/hooks/runtime/use-query';

type Props = { isLibraryEmpty: boolean };

/** The rows below the folders. An empty library shows only the trash, and only if it has entries. */
export function LibraryLinks({ isLibraryEmpty }: Props): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const openProRoute = useOpenProRoute();
  const trashCount = useQuery(countTrashEntries);
  if (isLibraryEmpty && trashCount === 0) return null;

  return (
    <>
      {!isLibraryEmpty && (
        <RowSurface isFirst isLast={false}>
          <ListRow
            title={t('library.reviewCalendar')}
            symbol={icons.calendar}
            trailing={!isPro && <ProBadge />}
            accessibilityHint={isPro ? undefined : t('common.pro')}
            onPress={() => openProRoute('review', '/review/calendar')}
          />
        </RowSurface>
      )}
      <RowSurface isFirst={isLibraryEmpty} isLast>
        <ListRow
          title={t('library.trash')}
          symbol={icons.trash}
          value={trashCount > 0 ? String(trashCount) : undefined}
          onPress={() => router.navigate('/trash')}
        />
      </RowSurface>
    </>
  );
}
