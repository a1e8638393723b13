import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getStudyStatus, type StudyStatus } from '@/db/study/study-status';
import { useNavigate } from '@/hooks/navigation/use-navigate';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { formatDailyWork, formatExamCountdown } from '@/i18n/exam-labels';
import { getNextExamTask, type ExamPlan } from '@/lib/study/exam-plan';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

function describePlan(plan: ExamPlan, t: TFunction): string {
  const name = plan.setName;
  switch (getNextExamTask(plan)) {
    case 'cards':
      return t('library.tile.cards', { count: plan.newCount + plan.revisionCount, name });
    case 'practiceExam':
      return t('library.tile.practiceExam', { name });
    case null:
      return `${formatDailyWork(plan)}\n${formatExamCountdown(plan.daysUntilExam)}`;
  }
}

function describeStatus(status: StudyStatus, t: TFunction): string {
  switch (status.kind) {
    case 'exam':
      return describePlan(status.plan, t);
    case 'idle':
      return status.setCount > 0
        ? t('library.tile.setCount', { count: status.setCount })
        : t('library.tile.empty');
  }
}

export function StudyTile({ isWide }: TileLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const status = useQuery(getStudyStatus, useTodayKey());
  return (
    <ModuleTile
      moduleId="study"
      caption={describeStatus(status, t)}
      isWide={isWide}
      onPress={() => navigate('/library')}
    />
  );
}
