import type { Drawing } from '@/components/timers/artwork/shapes';

export const SCENE_VIEW_BOX = { width: 170, height: 170 };

/** The lower part stays dark and plain, because the tile's name and controls cover it. */
export type SoundScene = { gradient: [topColor: string, bottomColor: string]; drawing: Drawing };

// The increments of the R2 sequence, which spreads points evenly without a visible grid.
const SCATTER_STEP_X = 0.7548777;
const SCATTER_STEP_Y = 0.5698403;

/** Returns one path with `count` copies spread over the top `height` of the scene. */
export function scatterPath(
  buildPath: (x: number, y: number) => string,
  { count, height, seed }: { count: number; height: number; seed: number },
): string {
  return Array.from({ length: count }, (_, index) => {
    const x = ((seed + index) * SCATTER_STEP_X) % 1;
    const y = ((seed + index) * SCATTER_STEP_Y) % 1;
    return buildPath(Math.round(x * SCENE_VIEW_BOX.width), Math.round(y * height));
  }).join('');
}

/** Returns a wavy line at `y` that starts at `startX` and crosses the scene. */
export function buildWave(
  startX: number,
  y: number,
  wavelength: number,
  amplitude: number,
): string {
  const halfLength = wavelength / 2;
  const repeatCount = Math.ceil((SCENE_VIEW_BOX.width - startX) / halfLength);
  return `M${startX} ${y}q${halfLength / 2} ${-2 * amplitude} ${halfLength} 0${`t${halfLength} 0`.repeat(repeatCount)}`;
}

/** Closes a left-to-right `linePath` along the bottom of the scene. */
export function closeAtBottom(linePath: string): string {
  return `${linePath}V${SCENE_VIEW_BOX.height}H0Z`;
}

/** Returns a conifer whose tip is at `x`, `y`. */
export function buildPine(x: number, y: number, height: number): string {
  const tiers = [0, 1, 2, 3].map((tierIndex) => {
    const halfWidth = height * (0.12 + 0.05 * tierIndex);
    const tierHeight = height * (0.3 + 0.05 * tierIndex);
    const top = y + height * 0.18 * tierIndex;
    const bottom = top + tierHeight;
    return `M${x} ${top}Q${x + halfWidth / 3} ${bottom - tierHeight / 3} ${x + halfWidth} ${bottom}H${x - halfWidth}Q${x - halfWidth / 3} ${bottom - tierHeight / 3} ${x} ${top}Z`;
  });
  return tiers.join('');
}
