import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import type { StudyController } from '@/hooks/study/use-study-session';
import { listMissedCards } from '@/lib/study/study-session';

type Props = { controller: StudyController };

export function ChunkSummaryActions({
  controller: { session, repeatMissedCards, startChunk },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { setId, chunkIndex, chunkCount } = session.chunk;
  const goBack = useGoBack({ pathname: '/sets/[setId]', params: { setId } });
  const missedCount = listMissedCards(session).length;

  return (
    <>
      {missedCount > 0 && (
        <Button
          label={t('study.summary.repeat', { count: missedCount })}
          variant="secondary"
          onPress={repeatMissedCards}
        />
      )}
      {chunkIndex + 1 < chunkCount ? (
        <Button label={t('study.summary.nextChunk')} onPress={() => startChunk(chunkIndex + 1)} />
      ) : (
        <ButtonRow>
          <Button
            label={t('study.summary.restart')}
            variant="secondary"
            onPress={() => startChunk(0)}
          />
          <Button label={t('common.done')} onPress={goBack} />
        </ButtonRow>
      )}
    </>
  );
}
