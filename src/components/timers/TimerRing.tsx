import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ProgressRing } from '@/components/ui/feedback/ProgressRing';
import { applyOpacity, colors, DISABLED_OPACITY, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { clampNumber } from '@/lib/number/clamp-number';

const MIN_DIAMETER = 220;
const MAX_DIAMETER = 420;
const DIAMETER_TO_HEIGHT_RATIO = 0.32;
const MAX_NUMERAL_TO_DIAMETER_RATIO = 0.28;
/** The font size times the character count that fits inside the ring, per point of diameter. */
const NUMERAL_WIDTH_RATIO = 1.2;
const MAX_FONT_SCALE = 1.2;

type Props = {
  color: string;
  progress: number;
  label: string;
  value: string;
  caption: string;
  isPaused: boolean;
  /** For a phone that is read from a distance. */
  hasLargeLabels?: boolean;
  /** Controls under the ring. */
  children?: ReactNode;
};

/** A progress ring sized to the screen, with a numeral that shrinks to fit. */
export function TimerRing({
  color,
  progress,
  label,
  value,
  caption,
  isPaused,
  hasLargeLabels,
  children,
}: Props): ReactNode {
  const { height, isCompact } = useViewport();
  const diameter = Math.round(
    clampNumber(height * DIAMETER_TO_HEIGHT_RATIO, MIN_DIAMETER, MAX_DIAMETER),
  );
  const fontSize =
    diameter * Math.min(MAX_NUMERAL_TO_DIAMETER_RATIO, NUMERAL_WIDTH_RATIO / value.length);
  const largeCaptionVariant = isCompact ? 'bodyStrong' : 'heading';
  const ringColor = applyOpacity(color, isPaused ? DISABLED_OPACITY : 1);

  return (
    <View style={styles.container}>
      <ProgressRing progress={progress} diameter={diameter} color={ringColor}>
        <Text
          variant={hasLargeLabels ? 'bodyStrong' : 'label'}
          color={hasLargeLabels ? color : undefined}
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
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
          variant={hasLargeLabels ? largeCaptionVariant : 'secondary'}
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
