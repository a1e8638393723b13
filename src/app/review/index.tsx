import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProGuard } from '@/components/pro/ProGuard';
import { ReviewSessionScreen } from '@/components/review/ReviewSessionScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findSet } from '@/db/library/sets';
import { useQuery } from '@/hooks/runtime/use-query';

/** Reviews the set `setId`, or all sets when the parameter is absent or empty. */
export default function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const setId = String(useLocalSearchParams().setId ?? '');
  const set = useQuery(findSet, setId);
  if (setId !== '' && !set) return <NotFoundScreen />;

  return (
    <ProGuard reason="review">
      <ReviewSessionScreen
        key={setId}
        setId={set?.id}
        title={set?.name ?? t('review.allSetsTitle')}
      />
    </ProGuard>
  );
}
