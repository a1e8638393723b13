import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

// SKELETON
export function BrewTile({ isWide }: TileLayoutProps): ReactNode {
  return (
    <ModuleTile
      moduleId="brew"
      caption="Skeleton caption"
      isWide={isWide}
      onPress={() => router.navigate('/brew')}
    />
  );
}
