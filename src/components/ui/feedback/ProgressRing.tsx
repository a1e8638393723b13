import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, masteryColors, radii, spacing } from '@/constants/theme';
import { clampNumber } from '@/lib/number/clamp-number';

const MAX_STROKE_WIDTH = 8;
const STROKE_WIDTH_RATIO = 0.09;
const DISC_INSET = 18;

type Props = {
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  /** A second, amber share from 0 to 1 that follows `progress`. */
  secondaryProgress?: number;
  diameter: number;
  color: string;
  /** For a small ring on a panel or in a row: flat ends and no glass disc. */
  isInline?: boolean;
  /** The readout, which is the text alternative of the ring. */
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  secondaryProgress = 0,
  diameter,
  color,
  isInline = false,
  children,
}: Props): ReactNode {
  const strokeWidth = Math.min(MAX_STROKE_WIDTH, Math.round(diameter * STROKE_WIDTH_RATIO));
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  function renderArc(endProgress: number, arcColor: string): ReactNode {
    return (
      <Circle
        {...circleProps}
        stroke={arcColor}
        strokeLinecap={isInline ? 'butt' : 'round'}
        strokeDasharray={[circumference, circumference]}
        strokeDashoffset={circumference * (1 - clampNumber(endProgress, 0, 1))}
      />
    );
  }

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg aria-hidden width={diameter} height={diameter} style={styles.arcs}>
        <Circle {...circleProps} stroke={colors.border} />
        {secondaryProgress > 0 && renderArc(progress + secondaryProgress, masteryColors.learning)}
        {progress > 0 && renderArc(progress, color)}
      </Svg>
      {isInline ? (
        <View style={styles.readout}>{children}</View>
      ) : (
        <BlurSurface radius={radii.pill} style={[styles.readout, styles.disc]}>
          {children}
        </BlurSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  arcs: { transform: [{ rotate: '-90deg' }] },
  readout: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  disc: { margin: DISC_INSET, padding: spacing.sm },
});
