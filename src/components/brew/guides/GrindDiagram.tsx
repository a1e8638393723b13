import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { colors, moduleColors } from '@/constants/theme';

const DISH_RADIUS = 44;
/** The distance of each vertex of a particle from its center, relative to the particle spacing. */
const VERTEX_DISTANCES = [0.44, 0.36, 0.46, 0.38, 0.42, 0.33];

function buildParticlePath(
  x: number,
  y: number,
  particleSpacing: number,
  rotation: number,
): string {
  const vertices = VERTEX_DISTANCES.map((distance, index) => {
    const angle = rotation + (2 * Math.PI * index) / VERTEX_DISTANCES.length;
    const radius = distance * particleSpacing;
    return `${(x + radius * Math.cos(angle)).toFixed(1)} ${(y + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${vertices.join('L')}Z`;
}

/** Fills the dish with particles on a hexagonal grid. */
function buildGroundsPath(particleSpacing: number): string {
  const gridRadius = Math.ceil(DISH_RADIUS / particleSpacing) + 1;
  const paths: string[] = [];
  for (let row = -gridRadius; row <= gridRadius; row++) {
    for (let column = -gridRadius; column <= gridRadius; column++) {
      const x = (column + row / 2) * particleSpacing;
      const y = row * particleSpacing * Math.sin(Math.PI / 3);
      const isInsideDish = Math.hypot(x, y) + particleSpacing * 0.6 < DISH_RADIUS;
      if (isInsideDish) paths.push(buildParticlePath(x, y, particleSpacing, paths.length ** 2));
    }
  }
  return paths.join('');
}

const DISHES = [
  { x: 50, path: buildGroundsPath(6.5), strokeWidth: 0.7 },
  { x: 150, path: buildGroundsPath(13), strokeWidth: 1.2 },
  { x: 250, path: buildGroundsPath(26.5), strokeWidth: 1.6 },
];

/** Fine, medium and coarse grounds, magnified. */
export function GrindDiagram(): ReactNode {
  return DISHES.map(({ x, path, strokeWidth }) => (
    <G key={x} transform={`translate(${x} 62)`}>
      <Circle r={DISH_RADIUS} stroke={colors.track} fill={colors.sheen} />
      <Path d={path} strokeWidth={strokeWidth} fill={moduleColors.brew} fillOpacity={0.3} />
    </G>
  ));
}
