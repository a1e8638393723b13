import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countUnstudiedCards } from '@/db/study/study-progress';
import { useQuery } from '@/hooks/runtime/use-query';
import {
  countCorrectCards,
  getResumeCardIndex,
  type StudySession,
} from '@/lib/study/study-session';
import { formatElapsed } from '@/lib/time/format-duration';

import { SessionSummary } from './SessionSummary';

type Props = { session: StudySession };

export function ChunkSummary({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const { setId, chunkIndex, chunkCount, setCardCount } = session.chunk;
  const unstudiedCount = useQuery(countUnstudiedCards, setId);
  const laterChunkCount = chunkCount - chunkIndex - 1;
  const isSetFinished = laterChunkCount === 0 && unstudiedCount === 0;

  function getMessage(): string {
    if (isSetFinished) return t('study.summary.setMessage');
    if (laterChunkCount === 0) return t('study.summary.skipped', { count: unstudiedCount });
    const cards = t('common.cardCount', { count: setCardCount - getResumeCardIndex(session) });
    return t('study.summary.remaining', { count: laterChunkCount, cards });
  }

  return (
    <SessionSummary
      title={
        isSetFinished
          ? t('study.summary.setTitle')
          : t('study.summary.chunkTitle', { chunkNumber: chunkIndex + 1 })
      }
      message={getMessage()}
      metrics={[
        { label: t('study.summary.cardsSeen'), value: String(session.studiedCardIds.size) },
        { label: t('study.correct'), value: String(countCorrectCards(session)) },
        { label: t('study.summary.time'), value: formatElapsed(session.elapsedMs) },
      ]}
    />
  );
}
