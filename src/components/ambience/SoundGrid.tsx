import type { ReactNode } from 'react';

import { Grid } from '@/components/ui/layout/Grid';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { AMBIENCE_IDS } from '@/lib/ambience/catalog';
import { clampNumber } from '@/lib/number/clamp-number';

import { SCENE_VIEW_BOX } from './artwork/scene-parts';
import { SoundTile } from './SoundTile';

const MIN_TILE_HEIGHT = 158;
const MAX_TILE_HEIGHT = 260;

export function SoundGrid(): ReactNode {
  const { contentWidth, isTablet, isLargeText } = useViewport();
  const maxColumnCount = isTablet ? 3 : 2;
  const columnCount = isLargeText ? maxColumnCount - 1 : maxColumnCount;
  const tileWidth = (contentWidth - (columnCount - 1) * spacing.md) / columnCount;
  const sceneHeight = (tileWidth * SCENE_VIEW_BOX.height) / SCENE_VIEW_BOX.width;

  return (
    <Grid columnCount={columnCount}>
      {AMBIENCE_IDS.map((ambienceId) => (
        <SoundTile
          key={ambienceId}
          ambienceId={ambienceId}
          height={clampNumber(Math.round(sceneHeight), MIN_TILE_HEIGHT, MAX_TILE_HEIGHT)}
        />
      ))}
    </Grid>
  );
}
