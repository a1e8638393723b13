import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

// SKELETON
export function PacerTile({ isWide }: TileLayoutProps): ReactNode {
  return (
    <ModuleTile
      moduleId="pacer"
      caption="Skeleton caption"
      isWide={isWide}
      onPress={() => router.navigate('/pacer')}
    />
  );
}
