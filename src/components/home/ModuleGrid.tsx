import type { ComponentType, ReactNode } from 'react';

import { Grid } from '@/components/ui/layout/Grid';
import { useViewport } from '@/hooks/ui/use-viewport';
import { MODULE_IDS, type ModuleId } from '@/lib/settings/settings';

import { AmbienceTile } from './AmbienceTile';
import { BrewTile } from './BrewTile';
import { FocusTile } from './FocusTile';
import type { TileLayoutProps } from './ModuleTile';
import { PacerTile } from './PacerTile';
import { StudyTile } from './StudyTile';

const TILES: Record<ModuleId, ComponentType<TileLayoutProps>> = {
  study: StudyTile,
  pacer: PacerTile,
  focus: FocusTile,
  ambience: AmbienceTile,
  brew: BrewTile,
};

function renderTiles(moduleIds: ModuleId[], isWide: boolean): ReactNode {
  return moduleIds.map((moduleId) => {
    const Tile = TILES[moduleId];
    return <Tile key={moduleId} isWide={isWide} />;
  });
}

type Props = { enabledModules: ModuleId[] };

/** Fills whole rows with square tiles. The remaining tiles share the last row in the wide layout. */
export function ModuleGrid({ enabledModules }: Props): ReactNode {
  const { isTablet, isLargeText } = useViewport();
  const moduleIds = MODULE_IDS.filter((moduleId) => enabledModules.includes(moduleId));
  if (isLargeText) return renderTiles(moduleIds, true);

  const columnCount = isTablet && moduleIds.length !== 4 ? 3 : 2;
  const wideCount = moduleIds.length % columnCount;
  const squareCount = moduleIds.length - wideCount;
  return (
    <>
      {squareCount > 0 && (
        <Grid columnCount={columnCount}>{renderTiles(moduleIds.slice(0, squareCount), false)}</Grid>
      )}
      {wideCount > 0 && (
        <Grid columnCount={wideCount}>{renderTiles(moduleIds.slice(squareCount), true)}</Grid>
      )}
    </>
  );
}
