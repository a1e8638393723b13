import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeReviewStatus } from '@/components/review/describe-review-status';
import { ActionBanner } from '@/components/study/ActionBanner';
import { ContinueBanner } from '@/components/study/ContinueBanner';
import { icons } from '@/constants/icons';
import { getReviewStatus } from '@/db/review/review-status';
import { findContinuation } from '@/db/study/continuation';
import { useNavigate } from '@/hooks/navigation/use-navigate';
import { useIsPro, useOpenProRoute } from '@/hooks/pro/use-pro';
import { useNow, useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';

/** Continues a set, or invites an import when there is no card to study. */
function NextStudyBanner({ isPrimary }: { isPrimary: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const continuation = useQuery(findContinuation, useTodayKey());
  if (continuation) return <ContinueBanner continuation={continuation} isPrimary={isPrimary} />;
  return (
    <ActionBanner
      symbol={icons.paste}
      title={t('home.importBanner.title')}
      caption={t('home.importBanner.caption')}
      isPrimary={isPrimary}
      onPress={() => navigate('/import')}
    />
  );
}

/** The review of all sets leads while cards are due. Otherwise Continue does. */
export function StudyBanners(): ReactNode {
  const { t } = useTranslation();
  const openProRoute = useOpenProRoute();
  const locale = useLocale();
  const now = useNow();
  const status = useQuery(getReviewStatus, now, useIsPro());
  const isDue = status.kind === 'due';

  return (
    <>
      {!isDue && <NextStudyBanner isPrimary />}
      <ActionBanner
        symbol={icons.bolt}
        title={t('review.allSetsTitle')}
        caption={describeReviewStatus(status, now, locale)}
        isPrimary={isDue}
        isLocked={status.kind === 'locked'}
        onPress={() => openProRoute('review', '/review')}
      />
      {isDue && <NextStudyBanner isPrimary={false} />}
    </>
  );
}
