import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExamScreen } from '@/components/practice-exam/ExamScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { findCardScope } from '@/db/library/card-scope';
import { useQuery } from '@/hooks/runtime/use-query';

export default function PracticeExamRoute(): ReactNode {
  const { setId, folderId } = useLocalSearchParams<{ setId?: string; folderId?: string }>();
  const scope = useQuery(findCardScope, String(setId ?? folderId));
  return scope ? <ExamScreen key={scope.id} scope={scope} /> : <NotFoundScreen />;
}
