import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

// SKELETON
export function StudyTile({ isWide }: TileLayoutProps): ReactNode {
  return (
    <ModuleTile
      moduleId="study"
      caption="Skeleton caption"
      isWide={isWide}
      onPress={() => router.navigate('/library')}
    />
  );
}
