import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StudyScreen } from '@/components/study/StudyScreen';
import { StudySetGuard } from '@/components/study/StudySetGuard';

export default function StudyRoute(): ReactNode {
  const { setId, chunkIndex } = useLocalSearchParams<{ setId: string; chunkIndex?: string }>();
  return (
    <StudySetGuard key={`${setId}/${chunkIndex}`} setId={setId}>
      {(set) => <StudyScreen set={set} initialChunkIndex={Number(chunkIndex)} />}
    </StudySetGuard>
  );
}
