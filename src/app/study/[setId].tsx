import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StudyScreen } from '@/components/study/StudyScreen';
import { StudySetGuard } from '@/components/study/StudySetGuard';
import { readChunkBatch } from '@/db/study/study-batches';

export default function StudyRoute(): ReactNode {
  const { setId, chunkIndex } = useLocalSearchParams<{ setId: string; chunkIndex?: string }>();
  return (
    <StudySetGuard key={`${setId}/${chunkIndex}`} setId={setId}>
      {(set) => (
        <StudyScreen
          title={set.name}
          set={set}
          readFirstBatch={(database) => readChunkBatch(database, set, Number(chunkIndex))}
        />
      )}
    </StudySetGuard>
  );
}
