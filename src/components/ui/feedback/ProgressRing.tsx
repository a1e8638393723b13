import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, radii, spacing } from '@/constants/theme';
import { clampNumber } from '@/lib/number/clamp-number';

const STROKE_WIDTH = 8;
const DISC_INSET = 18;

type Props = {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  diameter: number;
  color: string;
  /** The readout, which is the text alternative of the ring. */
  children: ReactNode;
};

export function ProgressRing({ progress, diameter, color, children }: Props): ReactNode {
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg aria-hidden width={diameter} height={diameter} style={styles.arcs}>
        <Circle {...circleProps} stroke={colors.border} />
        <Circle
          {...circleProps}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - clampNumber(progress, 0, 1))}
        />
      </Svg>
      <BlurSurface radius={radii.pill} style={styles.disc}>
        {children}
      </BlurSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  arcs: { transform: [{ rotate: '-90deg' }] },
  disc: {
    ...StyleSheet.absoluteFill,
    margin: DISC_INSET,
    padding: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
