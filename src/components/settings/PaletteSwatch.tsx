import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Palette } from '@/constants/palettes';

type Props = { palette: Palette };

export function PaletteSwatch({ palette }: Props): ReactNode {
  return (
    <Svg width={36} height={36} viewBox="-10 -10 20 20">
      <Circle r={10} fill={palette.accent} />
      <Path d="M 9.17 -4 A 10 10 0 0 1 -4 9.17 Z" fill={palette.secondary} />
    </Svg>
  );
}
