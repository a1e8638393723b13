import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { masteryColors } from '@/constants/theme';
import type { StudyState } from '@/stores/study/study-store';

function getMarkColor(isCorrect: boolean | undefined): string {
  if (isCorrect === undefined) return masteryColors.new;
  return isCorrect ? masteryColors.known : masteryColors.learning;
}

type Props = {
  title: string;
  selectionLabel?: string;
  study: StudyState;
  onClose: () => void;
  children: ReactNode;
};

/** Shows the position in the round, with each passed card in the color of its mark. */
export function StudyProgressHeader({
  title,
  selectionLabel,
  study,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { batch, session } = study;
  const { queue, cardIndex, marks, isRepeatRound } = session;
  const batchLabel =
    batch.kind === 'chunk'
      ? t('study.chunkPosition', {
          chunkNumber: batch.chunkIndex + 1,
          chunkCount: batch.chunkCount,
        })
      : selectionLabel;
  const labels = [isRepeatRound ? t('study.selection.missed') : batchLabel];
  if (cardIndex < queue.length) {
    labels.push(t('study.cardPosition', { cardNumber: cardIndex + 1, cardCount: queue.length }));
  }
  const progress = {
    label: t('study.progress'),
    value: cardIndex + 1,
    total: queue.length,
    segmentColors: queue.slice(0, cardIndex).map(({ id }) => getMarkColor(marks.get(id))),
  };

  return (
    <SessionHeader
      title={title}
      subtitle={labels.join(' · ')}
      progress={queue.length > 0 ? progress : undefined}
      onClose={onClose}
    >
      {children}
    </SessionHeader>
  );
}
