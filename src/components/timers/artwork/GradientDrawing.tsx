import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { DrawingPaths } from './DrawingPaths';
import type { Drawing } from './shapes';

type Props = {
  viewBox: { width: number; height: number };
  gradient: readonly [topColor: string, bottomColor: string];
  drawing: Drawing;
};

/** Covers its parent with `drawing` on a vertical gradient, cropped to fit. */
export function GradientDrawing({
  viewBox: { width, height },
  gradient,
  drawing,
}: Props): ReactNode {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMin slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={gradient[0]} />
          <Stop offset="1" stopColor={gradient[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <DrawingPaths drawing={drawing} />
    </Svg>
  );
}
