import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionSummary } from '@/components/study/SessionSummary';
import { Icon } from '@/components/ui/content/Icon';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Notice } from '@/components/ui/feedback/Notice';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { icons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { countPendingCards } from '@/db/review/new-card-queue';
import type { NextReview } from '@/db/review/review-forecast';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { calculateGradeTotals } from '@/lib/srs/grade-history';
import { DAILY_NEW_CARD_LIMIT } from '@/lib/srs/new-cards';
import { formatElapsed } from '@/lib/time/format-duration';
import type { ReviewSession } from '@/stores/review/review-session';

import { describeNextReview } from './describe-next-review';

type Props = { setId: string | undefined; session: ReviewSession; nextReview: NextReview };

/** Says when review continues, with the session's summary if any card was graded. */
export function NothingDue({ setId, session, nextReview }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t('review.nothingDue');
  const message = describeNextReview(nextReview, useNow(), useLocale());
  const pendingCount = useQuery(countPendingCards, setId);
  const pendingNotice = pendingCount > 0 && (
    <Notice
      symbol={icons.clock}
      title={t('review.waiting.title', { count: pendingCount })}
      message={t('review.waiting.message', { limit: DAILY_NEW_CARD_LIMIT })}
    />
  );

  const lastRecord = session.history.at(-1);
  if (!lastRecord) {
    return (
      <ScrollContent>
        <EmptyState
          title={title}
          message={message}
          illustration={<Icon symbol={icons.check} size={52} color={moduleColors.study} />}
        />
        {pendingNotice}
      </ScrollContent>
    );
  }

  const { cardsSeen, answerCount, correct } = calculateGradeTotals(session.history);
  const percent = Math.round((100 * correct) / answerCount);
  const metrics = [
    {
      label: t('review.summary.cardsSeen'),
      value: t('review.summary.count', { count: cardsSeen }),
    },
    { label: t('review.summary.correct'), value: t('review.summary.percent', { percent }) },
    {
      label: t('review.summary.time'),
      value: formatElapsed(lastRecord.gradedAt - session.startedAt),
    },
  ];
  return (
    <SessionSummary title={title} message={message} metrics={metrics}>
      {pendingNotice}
    </SessionSummary>
  );
}
