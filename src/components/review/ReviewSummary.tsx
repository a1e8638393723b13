import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissedCardList } from '@/components/study/MissedCardList';
import { SessionSummary } from '@/components/study/SessionSummary';
import { Text } from '@/components/ui/content/Text';
import type { GradeRecord } from '@/db/review/review-grades';
import type { GradeSummary } from '@/lib/srs/grade-history';
import { MANY_MISSES_FRACTION } from '@/lib/study/study-session';
import { formatElapsed } from '@/lib/time/format-duration';

/** `MissedCardList` is not virtualized. */
const MAX_LISTED_MISS_COUNT = 20;

type Props = {
  title: string;
  message: string;
  summary: GradeSummary<GradeRecord>;
  /** Further panels above the missed cards. */
  children: ReactNode;
};

export function ReviewSummary({ title, message, summary, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { cardCount, recalledPercent, durationMs, misses } = summary;
  const listedMisses = misses.slice(0, MAX_LISTED_MISS_COUNT);
  const metrics = [
    {
      label: t('review.summary.cardsSeen'),
      value: t('common.number', { value: cardCount }),
    },
    {
      label: t('review.summary.correct'),
      value: t('common.percent', { percent: recalledPercent }),
    },
    { label: t('review.summary.time'), value: formatElapsed(durationMs) },
  ];

  return (
    <SessionSummary
      title={title}
      message={message}
      metrics={metrics}
      isCelebration={misses.length < MANY_MISSES_FRACTION * cardCount}
    >
      {children}
      <MissedCardList cards={listedMisses.map(({ answerRecord }) => answerRecord.previousCard)} />
      {misses.length > listedMisses.length && (
        <Text variant="footnote" isCentered>
          {t('review.summary.moreMisses', { count: misses.length - listedMisses.length })}
        </Text>
      )}
    </SessionSummary>
  );
}
