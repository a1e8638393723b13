import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissedCardList } from '@/components/study/MissedCardList';
import { SessionSummary } from '@/components/study/SessionSummary';
import { getPracticeExamHref } from '@/components/study/study-links';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { getMasteryCounts } from '@/db/study/card-filters';
import { useQuery } from '@/hooks/runtime/use-query';
import { getPercent } from '@/lib/number/get-percent';
import { getKnownPercent } from '@/lib/study/mastery';
import { formatElapsed } from '@/lib/time/format-duration';
import type { AdaptiveState } from '@/stores/adaptive/adaptive-state';

type Props = { setId: string; adaptive: AdaptiveState };

export function AdaptiveSummary({ setId, adaptive }: Props): ReactNode {
  const { t } = useTranslation();
  const { cards, missedCardIds, answerCount, correctCount, elapsedMs } = adaptive.session;
  const counts = useQuery(getMasteryCounts, setId);
  const percent = getKnownPercent(counts);

  if (cards.length === 0) {
    return (
      <ScrollContent>
        <EmptyState title={t('study.noCards.title')} message={t('study.noCards.chunk')} />
      </ScrollContent>
    );
  }

  const sessionMetrics =
    answerCount === 0
      ? [{ label: t('adaptive.summary.setKnown'), value: t('common.percent', { percent }) }]
      : [
          {
            label: t('adaptive.summary.accuracy'),
            value: t('common.percent', { percent: getPercent(correctCount, answerCount) }),
          },
          { label: t('study.summary.time'), value: formatElapsed(elapsedMs) },
        ];
  return (
    <SessionSummary
      title={
        percent === 100
          ? t('adaptive.summary.setTitle')
          : t('adaptive.summary.chunkTitle', { chunkNumber: adaptive.chunkIndex + 1 })
      }
      message={t('adaptive.summary.message', { count: counts.new + counts.learning, percent })}
      metrics={[
        { label: t('adaptive.summary.known'), value: String(cards.length) },
        ...sessionMetrics,
      ]}
    >
      <MissedCardList cards={cards.filter(({ id }) => missedCardIds.has(id))} />
    </SessionSummary>
  );
}

export function AdaptiveSummaryActions({
  setId,
  adaptive,
  onDone,
}: Props & { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const counts = useQuery(getMasteryCounts, setId);
  const hasCards = adaptive.session.cards.length > 0;
  const hasUnknownCards = counts.new + counts.learning > 0;

  return (
    <>
      <ButtonRow>
        {hasCards && (
          <Button
            label={t('adaptive.summary.repeat')}
            variant="secondary"
            onPress={adaptive.repeatChunk}
          />
        )}
        <Button label={t('common.done')} variant="secondary" onPress={onDone} />
      </ButtonRow>
      {hasUnknownCards && (
        <Button label={t('study.summary.nextChunk')} onPress={adaptive.startNextChunk} />
      )}
      {!hasUnknownCards && hasCards && (
        <Button
          label={t('adaptive.summary.practiceExam')}
          onPress={() => router.navigate(getPracticeExamHref({ setId }))}
        />
      )}
    </>
  );
}
