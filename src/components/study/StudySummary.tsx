import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { getMasteryCounts } from '@/db/study/card-filters';
import { useQuery } from '@/hooks/runtime/use-query';
import { getKnownPercent, type MasteryCounts } from '@/lib/study/mastery';
import {
  countCorrectCards,
  countUnmarkedCards,
  hasManyMisses,
  isMostlyCorrect,
  listMissedCards,
} from '@/lib/study/study-session';
import { formatElapsed } from '@/lib/time/format-duration';
import type { StudyState } from '@/stores/study/study-store';

import { MissedCardList } from './MissedCardList';
import { SessionSummary } from './SessionSummary';

function getTitle({ batch, session }: StudyState, counts: MasteryCounts, t: TFunction): string {
  if (hasManyMisses(session)) {
    return t('study.summary.missedTitle', { count: listMissedCards(session).length });
  }
  if (batch.kind === 'selection') return t('study.summary.selectionTitle');
  if (getKnownPercent(counts) === 100) return t('study.summary.setTitle');
  return t('study.summary.chunkTitle', { chunkNumber: batch.chunkIndex + 1 });
}

function getMessage({ batch, session }: StudyState, counts: MasteryCounts, t: TFunction): string {
  if (hasManyMisses(session)) return t('study.summary.missedMessage');
  if (session.marks.size > 0 && !isMostlyCorrect(session)) {
    return t('study.summary.unmarkedMessage', { count: countUnmarkedCards(session) });
  }
  if (batch.kind === 'selection') {
    return t('study.summary.selectionMessage', { count: batch.remainingCardIds.length });
  }
  if (counts.known === 0) return t('study.summary.noneKnownMessage');
  const percent = getKnownPercent(counts);
  if (percent === 100) return t('study.summary.setMessage');
  return t('study.summary.chunkMessage', { count: counts.new, percent });
}

type Props = { study: StudyState };

export function StudySummary({ study }: Props): ReactNode {
  const { t } = useTranslation();
  const { batch, session } = study;
  const counts = useQuery(getMasteryCounts, batch.setId ?? '');
  const missedCards = listMissedCards(session);

  if (session.cards.length === 0) {
    return (
      <ScrollContent>
        <EmptyState title={t('study.noCards.title')} message={t(`study.noCards.${batch.kind}`)} />
      </ScrollContent>
    );
  }

  const cardMetrics =
    session.marks.size === 0
      ? [{ label: t('study.summary.cardsSeen'), value: String(session.cards.length) }]
      : [
          { label: t('study.correct'), value: String(countCorrectCards(session)) },
          { label: t('study.summary.missed'), value: String(missedCards.length) },
        ];
  return (
    <SessionSummary
      title={getTitle(study, counts, t)}
      message={getMessage(study, counts, t)}
      isCelebration={isMostlyCorrect(session)}
      metrics={[
        ...cardMetrics,
        { label: t('study.summary.time'), value: formatElapsed(session.elapsedMs) },
      ]}
    >
      <MissedCardList cards={missedCards} />
    </SessionSummary>
  );
}
