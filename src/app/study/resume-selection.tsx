import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SelectionStudyScreen } from '@/components/study/SelectionStudyScreen';
import { findSelectionResumePoint } from '@/db/study/study-selections';
import { useTodayKey } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';

export default function ResumeSelectionRoute(): ReactNode {
  const { database } = useRuntime();
  const todayKey = useTodayKey();
  // Read once, because the session removes its resume point when it ends.
  const [resumePoint] = useState(() => findSelectionResumePoint(database, todayKey));
  if (!resumePoint) return <NotFoundScreen />;
  return <SelectionStudyScreen selection={resumePoint.selection} resumePoint={resumePoint} />;
}
