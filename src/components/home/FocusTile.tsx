import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

// SKELETON
export function FocusTile({ isWide }: TileLayoutProps): ReactNode {
  return (
    <ModuleTile
      moduleId="focus"
      caption="Skeleton caption"
      isWide={isWide}
      onPress={() => router.navigate('/focus')}
    />
  );
}
