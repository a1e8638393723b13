import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StudyScreen } from '@/components/study/StudyScreen';
import { StudySetGuard } from '@/components/study/StudySetGuard';

/** From iOS 26 the back swipe starts anywhere by default, and would take the swipe to Previous. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function StudyRoute(): ReactNode {
  const { setId, chunkIndex } = useLocalSearchParams<{ setId: string; chunkIndex?: string }>();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StudySetGuard key={`${setId}/${chunkIndex}`} setId={setId}>
        {(set) => <StudyScreen set={set} initialChunkIndex={Number(chunkIndex)} />}
      </StudySetGuard>
    </>
  );
}
