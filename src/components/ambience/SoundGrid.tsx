import type { ReactNode } from 'react';

import { Grid } from '@/components/ui/layout/Grid';
import { useViewport } from '@/hooks/ui/use-viewport';
import { AMBIENCE_IDS } from '@/lib/ambience/catalog';

import { SoundTile } from './SoundTile';

export function SoundGrid(): ReactNode {
  const { isTablet, isLargeText } = useViewport();
  const maxColumnCount = isTablet ? 3 : 2;

  return (
    <Grid columnCount={isLargeText ? maxColumnCount - 1 : maxColumnCount}>
      {AMBIENCE_IDS.map((ambienceId) => (
        <SoundTile key={ambienceId} ambienceId={ambienceId} />
      ))}
    </Grid>
  );
}
