import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { colors, moduleColors } from '@/constants/theme';

const CURVES = [
  { color: colors.success, path: 'M6 112C20 112 24 30 50 30C88 30 110 104 294 112' },
  { color: colors.dangerText, path: 'M6 112C190 112 205 34 294 24' },
  { color: moduleColors.brew, path: 'M6 112C100 112 108 16 150 16S200 112 294 112' },
];

/** How prominent sourness, sweetness and bitterness are as extraction rises. */
export function ExtractionDiagram(): ReactNode {
  return (
    <>
      <Rect x={106} y={4} width={88} height={108} rx={10} fill={colors.sheen} stroke="none" />
      {CURVES.map(({ color, path }) => (
        <G key={path}>
          <Path d={`${path}V112Z`} fill={color} fillOpacity={0.14} stroke="none" />
          <Path d={path} stroke={color} />
        </G>
      ))}
      <Path d="M6 112H296M291 107L296 112L291 117" stroke={colors.textSecondary} />
    </>
  );
}
