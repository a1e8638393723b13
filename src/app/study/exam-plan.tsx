import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SelectionStudyScreen } from '@/components/study/SelectionStudyScreen';
import { useTodayKey } from '@/hooks/runtime/use-query';

export default function ExamPlanRoute(): ReactNode {
  const scopeId = String(useLocalSearchParams().setId);
  const dayKey = useTodayKey();
  return <SelectionStudyScreen key={scopeId} selection={{ kind: 'examPlan', scopeId, dayKey }} />;
}
