import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import type { CardSet } from '@/db/schema/library';
import { hasResumeCard } from '@/db/study/resume-point';
import { readChunkBatch, readSelectionBatch } from '@/db/study/study-batches';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { hasManyMisses, listMissedCards } from '@/lib/study/study-session';
import type { StudyState } from '@/stores/study/study-store';

type Props = { set?: CardSet; study: StudyState; onDone: () => void };

/** Starts the next batch, or leaves when there is none. */
function AdvanceButtons({ set, study, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const { batch, session, startBatch } = study;
  const hasNextChunk = useQuery(hasResumeCard, set?.id);
  const variant = hasManyMisses(session) ? 'secondary' : 'primary';
  const doneButton = <Button label={t('common.done')} variant={variant} onPress={onDone} />;

  if (batch.kind === 'selection') {
    const { selection, remainingCardIds } = batch;
    if (remainingCardIds.length === 0) return doneButton;
    return (
      <Button
        label={t('study.summary.nextCards')}
        variant={variant}
        onPress={() =>
          startBatch({ ...readSelectionBatch(database, remainingCardIds, set), selection })
        }
      />
    );
  }
  if (!set || session.cards.length === 0) return doneButton;

  const startResumeChunk = (): void => startBatch(readChunkBatch(database, set));
  if (hasNextChunk) {
    return (
      <Button label={t('study.summary.nextChunk')} variant={variant} onPress={startResumeChunk} />
    );
  }
  return (
    <ButtonRow>
      <Button label={t('study.summary.restart')} variant="secondary" onPress={startResumeChunk} />
      {doneButton}
    </ButtonRow>
  );
}

/** The main action comes last. After many misses it repeats them. */
export function StudySummaryActions(props: Props): ReactNode {
  const { t } = useTranslation();
  const { session, repeatMissedCards } = props.study;
  const missedCount = listMissedCards(session).length;
  const isRepeatPrimary = hasManyMisses(session);
  const repeatButton = missedCount > 0 && (
    <Button
      label={t('study.summary.repeat', { count: missedCount })}
      variant={isRepeatPrimary ? 'primary' : 'secondary'}
      onPress={repeatMissedCards}
    />
  );

  return (
    <>
      {!isRepeatPrimary && repeatButton}
      <AdvanceButtons {...props} />
      {isRepeatPrimary && repeatButton}
    </>
  );
}
