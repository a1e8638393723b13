import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionSummary } from '@/components/study/SessionSummary';
import { StudyHeader } from '@/components/study/StudyHeader';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Screen } from '@/components/ui/layout/Screen';
import type { CardSet } from '@/db/schema/library';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import type { Passage } from '@/lib/memorization/passage';
import { getAccuracyPercent, type Recitation } from '@/lib/memorization/recitation';

import { MissedWordList } from './MissedWordList';

type Props = { set: CardSet; passage: Passage; recitation: Recitation; onRetry: () => void };

export function ReciteSummaryScreen({ set, passage, recitation, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack({ pathname: '/sets/[setId]', params: { setId: set.id } });
  const missedCount = recitation.missedIndexes.length;
  const isPerfect = missedCount === 0;

  return (
    <Screen
      header={<StudyHeader set={set} subtitle={t('memorize.recite.title')} />}
      footer={
        <ButtonRow>
          <Button
            label={t('memorize.recite.retry')}
            variant={isPerfect ? 'secondary' : 'primary'}
            onPress={onRetry}
          />
          <Button
            label={t('common.done')}
            variant={isPerfect ? 'primary' : 'secondary'}
            onPress={goBack}
          />
        </ButtonRow>
      }
    >
      <SessionSummary
        title={t(isPerfect ? 'memorize.recite.perfectTitle' : 'memorize.recite.finishedTitle')}
        message={
          isPerfect
            ? t('memorize.recite.perfectMessage')
            : t('memorize.recite.finishedMessage', { count: missedCount })
        }
        metrics={[
          {
            label: t('memorize.recite.accuracy'),
            value: `${getAccuracyPercent(passage, recitation)}%`,
          },
          { label: t('memorize.recite.words'), value: passage.words.length.toLocaleString('en') },
          { label: t('memorize.recite.missed'), value: missedCount.toLocaleString('en') },
        ]}
      >
        {!isPerfect && (
          <MissedWordList passage={passage} missedIndexes={recitation.missedIndexes} />
        )}
      </SessionSummary>
    </Screen>
  );
}
