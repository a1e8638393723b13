import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { moduleColors } from '@/constants/theme';

import { ARTWORK_SIZE, type Artwork } from './artwork';

const OUTLINE_WIDTH = 2.2;
const MIN_OUTLINE_WIDTH_POINTS = 1.3;

type Props = { artwork: Artwork; size: number; color?: string };

function joinPaths(paths: Record<string, string>): string {
  return Object.values(paths).join('');
}

export function LineDrawing({ artwork, size, color = moduleColors.brew }: Props): ReactNode {
  const outlineWidth = Math.max(OUTLINE_WIDTH, (MIN_OUTLINE_WIDTH_POINTS * ARTWORK_SIZE) / size);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}>
      <Path d={joinPaths(artwork.fills)} fill={color} fillOpacity={0.3} />
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d={joinPaths(artwork.details)} strokeWidth={outlineWidth * 0.6} strokeOpacity={0.8} />
        <Path d={joinPaths(artwork.outlines)} strokeWidth={outlineWidth} />
      </G>
    </Svg>
  );
}
