import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { moduleColors } from '@/constants/theme';

const BOTTOM_Y = 112;
const DOT_ROW_COUNT = 5;

const MUGS = [
  { x: 50, levelY: 62, fillOpacity: 0.5 },
  { x: 150, levelY: 48, fillOpacity: 0.28 },
  { x: 250, levelY: 34, fillOpacity: 0.12 },
];

/** Spreads the same number of dots, the dissolved coffee, over the liquid below `levelY`. */
function buildDotsPath(levelY: number): string {
  const rowHeight = (BOTTOM_Y - levelY) / (DOT_ROW_COUNT + 1);
  return Array.from({ length: DOT_ROW_COUNT }, (_, row) => {
    const dotXs = row % 2 === 0 ? [-14, 0, 14] : [-21, -7, 7, 21];
    return dotXs.map((x) => `M${x} ${levelY + (row + 1) * rowHeight}h0.1`).join('');
  }).join('');
}

/** One dose of coffee in three amounts of water. */
export function RatioDiagram(): ReactNode {
  return MUGS.map(({ x, levelY, fillOpacity }) => (
    <G key={x} transform={`translate(${x - 2} 0)`}>
      <Path
        d={`M-29 ${levelY}V100q0 12 12 12H17q12 0 12-12V${levelY}Z`}
        fill={moduleColors.brew}
        fillOpacity={fillOpacity}
        stroke="none"
      />
      <Path d={buildDotsPath(levelY)} strokeWidth={3.4} />
      <Path d="M-29 24V100q0 12 12 12H17q12 0 12-12V24ZM29 44H34q10 0 10 10V74q0 12-12 12H29" />
      <Path d="M-7 17c-4-5 4-7 0-12M7 17c-4-5 4-7 0-12" strokeWidth={1.2} strokeOpacity={0.6} />
    </G>
  ));
}
