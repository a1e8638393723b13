import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionSummary } from '@/components/study/SessionSummary';
import { StudyHeader } from '@/components/study/StudyHeader';
import { Screen } from '@/components/ui/layout/Screen';
import type { Database } from '@/db/database';
import { findPlanPage, type PlanPage } from '@/db/memorization/plan-page';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { getAccuracyPercent, PASSING_ACCURACY_PERCENT } from '@/lib/memorization/recitation';

import { MissedWordList } from './MissedWordList';
import { ReciteSummaryActions } from './ReciteSummaryActions';
import type { PassageScreenProps } from '../PassageLoader';

function findLinkedPage(
  database: Database,
  setId: string,
  pageIndex: string | undefined,
  todayKey: string,
): PlanPage | undefined {
  if (pageIndex === undefined) return undefined;
  return findPlanPage(database, setId, Number(pageIndex), todayKey);
}

export function ReciteSummaryScreen({ set, params, session }: PassageScreenProps): ReactNode {
  const { t } = useTranslation();
  const page = useQuery(findLinkedPage, set.id, params.pageIndex, useTodayKey());
  const { passage, recitation } = session;
  const wordCount = passage.words.length;
  const missedCount = recitation.missedIndexes.length;
  const accuracyPercent = getAccuracyPercent(wordCount, missedCount);
  const isPassed = accuracyPercent >= PASSING_ACCURACY_PERCENT;

  function getTitle(): string {
    if (!isPassed) return t('memorize.recite.results.failed');
    if (page && !page.nextStep) return t('memorize.recite.results.complete');
    return t(`memorize.recite.results.${missedCount === 0 ? 'perfect' : 'passed'}`);
  }

  function getMessage(): string {
    if (!isPassed) return t('memorize.recite.failedMessage', { percent: PASSING_ACCURACY_PERCENT });
    if (missedCount === 0) return t('memorize.recite.perfectMessage');
    return t('memorize.recite.passedMessage', { count: missedCount });
  }

  return (
    <Screen
      header={<StudyHeader set={set} subtitle={t('memorize.recite.title')} />}
      footer={
        <ReciteSummaryActions
          params={params}
          page={page}
          isPassed={isPassed}
          onRetry={session.restartRecitation}
        />
      }
    >
      <SessionSummary
        title={getTitle()}
        message={getMessage()}
        isCelebration={isPassed}
        metrics={[
          { label: t('memorize.recite.accuracy'), value: `${accuracyPercent}%` },
          { label: t('memorize.recite.words'), value: wordCount.toLocaleString('en') },
          { label: t('memorize.recite.missed'), value: missedCount.toLocaleString('en') },
        ]}
      >
        {missedCount > 0 && (
          <MissedWordList passage={passage} missedIndexes={recitation.missedIndexes} />
        )}
      </SessionSummary>
    </Screen>
  );
}
