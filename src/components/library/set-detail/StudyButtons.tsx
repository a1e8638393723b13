import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { icons } from '@/constants/icons';
import { countDueCards } from '@/db/review/due-counts';
import { useIsPro, useRequirePro } from '@/hooks/pro/use-pro';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';

type Props = { setId: string; onStudy: () => void };

export function StudyButtons({ setId, onStudy }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const dueCount = useQuery(countDueCards, useNow(), setId);
  const hasDueCount = isPro && dueCount > 0;
  const reviewLabel = hasDueCount
    ? t('setDetail.reviewDue', { count: dueCount })
    : t('setDetail.review');
  const reviewSymbol = isPro ? icons.bolt : icons.lock;

  return (
    <ButtonRow>
      <Button
        label={reviewLabel}
        aria-label={isPro ? reviewLabel : t('setDetail.reviewLocked')}
        symbol={isCompact && hasDueCount ? undefined : reviewSymbol}
        variant="secondary"
        onPress={() =>
          requirePro('review', () => router.navigate({ pathname: '/review', params: { setId } }))
        }
      />
      <Button label={t('setDetail.study')} onPress={onStudy} />
    </ButtonRow>
  );
}
