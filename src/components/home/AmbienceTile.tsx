import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

// SKELETON
export function AmbienceTile({ isWide }: TileLayoutProps): ReactNode {
  return (
    <ModuleTile
      moduleId="ambience"
      caption="Skeleton caption"
      isWide={isWide}
      onPress={() => router.navigate('/ambience')}
    />
  );
}
