import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StudyScreen } from '@/components/study/StudyScreen';
import { StudySetGuard } from '@/components/study/StudySetGuard';
import { listExamPlanCardIds } from '@/db/study/exam-plans';
import { readSelectionBatch } from '@/db/study/study-batches';
import { useTodayKey } from '@/hooks/runtime/use-query';

export default function ExamPlanRoute(): ReactNode {
  const { t } = useTranslation();
  const setId = String(useLocalSearchParams().setId);
  const todayKey = useTodayKey();
  return (
    <StudySetGuard key={setId} setId={setId}>
      {(set) => (
        <StudyScreen
          title={set.name}
          set={set}
          selectionLabel={t('study.selection.examPlan')}
          readFirstBatch={(database) =>
            readSelectionBatch(database, listExamPlanCardIds(database, setId, todayKey), set)
          }
        />
      )}
    </StudySetGuard>
  );
}
