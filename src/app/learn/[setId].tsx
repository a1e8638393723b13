import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AdaptiveScreen } from '@/components/adaptive/AdaptiveScreen';
import { StudySetGuard } from '@/components/study/StudySetGuard';

export default function AdaptiveRoute(): ReactNode {
  const { setId, chunkIndex } = useLocalSearchParams<{ setId: string; chunkIndex?: string }>();
  return (
    <StudySetGuard key={`${setId}/${chunkIndex}`} setId={setId}>
      {(set) => <AdaptiveScreen set={set} firstChunkIndex={Number(chunkIndex)} />}
    </StudySetGuard>
  );
}
