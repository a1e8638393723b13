import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { applyOpacity, colors, DISABLED_OPACITY, moduleColors, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/use-viewport';
import { clampNumber } from '@/lib/number/clamp-number';
import type { TimerKind } from '@/lib/timer/timer-preferences';

const MIN_DIAMETER = 200;
const MAX_DIAMETER = 420;
const DIAMETER_TO_HEIGHT_RATIO = 0.34;
const MAX_NUMERAL_TO_DIAMETER_RATIO = 0.28;
/** The font size times the character count that fits inside the ring, per point of diameter. */
const NUMERAL_WIDTH_BUDGET = 1.2;
const MAX_FONT_SCALE = 1.2;

type Props = {
  timerKind: TimerKind;
  progress: number;
  label: string;
  value: string;
  caption: string;
  isPaused: boolean;
  /** Controls under the ring. */
  children?: ReactNode;
};

/** A progress ring sized to the screen, with a numeral that shrinks to fit. */
export function TimerRing({
  timerKind,
  progress,
  label,
  value,
  caption,
  isPaused,
  children,
}: Props): ReactNode {
  const { height } = useViewport();
  const diameter = Math.round(
    clampNumber(height * DIAMETER_TO_HEIGHT_RATIO, MIN_DIAMETER, MAX_DIAMETER),
  );
  const fontSize =
    diameter * Math.min(MAX_NUMERAL_TO_DIAMETER_RATIO, NUMERAL_WIDTH_BUDGET / value.length);
  const color = applyOpacity(moduleColors[timerKind], isPaused ? DISABLED_OPACITY : 1);

  return (
    <View style={styles.container}>
      <ProgressRing progress={progress} diameter={diameter} color={color}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        <Text
          role="timer"
          variant="numeral"
          color={isPaused ? colors.textSecondary : colors.text}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {value}
        </Text>
        <Text
          variant="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
          style={styles.caption}
        >
          {caption}
        </Text>
      </ProgressRing>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  caption: { fontVariant: ['tabular-nums'] },
});
