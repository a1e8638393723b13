import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getStudyStatus, type StudyStatus } from '@/db/study/study-status';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { formatDailyTarget, formatExamCountdown } from '@/i18n/exam-labels';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

function describeStatus(status: StudyStatus, t: TFunction): string {
  switch (status.kind) {
    case 'exam':
      return `${formatDailyTarget(status.plan)}\n${formatExamCountdown(status.plan.daysUntilExam)}`;
    case 'idle':
      return status.setCount > 0
        ? t('library.tile.setCount', { count: status.setCount })
        : t('library.tile.empty');
  }
}

export function StudyTile({ isWide }: TileLayoutProps): ReactNode {
  const { t } = useTranslation();
  const status = useQuery(getStudyStatus, useTodayKey());
  return (
    <ModuleTile
      moduleId="study"
      caption={describeStatus(status, t)}
      isWide={isWide}
      onPress={() => router.navigate('/library')}
    />
  );
}
