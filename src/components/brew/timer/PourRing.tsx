import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ProgressRing } from '@/components/ui/feedback/ProgressRing';
import { applyOpacity, colors, DISABLED_OPACITY, moduleColors, spacing } from '@/constants/theme';
import { useStepReadout } from '@/hooks/brew/use-step-readout';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useViewport } from '@/hooks/ui/use-viewport';
import { formatAmount, joinDetails } from '@/i18n/brew-text';
import type { CoffeePlan } from '@/lib/brew/coffee-plan';
import { clampNumber } from '@/lib/number/clamp-number';
import type { StepTimer } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

import { describeScaleTarget } from './describe-step';

const MIN_DIAMETER = 250;
const MAX_DIAMETER = 460;
const DIAMETER_TO_HEIGHT_RATIO = 0.36;
const MAX_NUMERAL_TO_DIAMETER_RATIO = 0.21;
/** The font size times the character count that fits inside the ring, per point of diameter. */
const NUMERAL_WIDTH_RATIO = 1.05;
const MAX_LABEL_TO_DIAMETER_RATIO = 0.56;
const MAX_FONT_SCALE = 1.2;

type Props = { timer: StepTimer<CoffeePlan>; label: string };

/** Shows the countdown and the target on the scale at one size. */
export function PourRing({ timer, label }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useViewport();
  const { readout, fraction } = useStepReadout(timer);
  const { caption, weightG, isActive } = describeScaleTarget(timer);
  const weight = formatAmount(weightG, 'g');
  const targetLabel = `${caption} ${weight}`;
  const isPaused = !isStopwatchRunning(timer.stopwatch);
  useAnnouncement(joinDetails(label, targetLabel));

  const diameter = Math.round(
    clampNumber(height * DIAMETER_TO_HEIGHT_RATIO, MIN_DIAMETER, MAX_DIAMETER),
  );
  const characterCount = Math.max(readout.length, weight.length);
  const fontSize =
    diameter * Math.min(MAX_NUMERAL_TO_DIAMETER_RATIO, NUMERAL_WIDTH_RATIO / characterCount);
  const numeralStyle = { fontSize, lineHeight: fontSize * 1.2 };

  return (
    <View style={styles.container}>
      <ProgressRing
        progress={fraction}
        diameter={diameter}
        color={applyOpacity(moduleColors.brew, isPaused ? DISABLED_OPACITY : 1)}
      >
        <Text
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ maxWidth: diameter * MAX_LABEL_TO_DIAMETER_RATIO }}
        >
          {isPaused ? t('brew.timer.paused') : label}
        </Text>
        <Text
          role="timer"
          variant="numeral"
          color={isPaused ? colors.textSecondary : colors.text}
          style={numeralStyle}
        >
          {readout}
        </Text>
        <View accessible role="group" aria-label={targetLabel} style={styles.target}>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </Text>
          <Text
            variant="numeral"
            color={isActive ? moduleColors.brew : colors.textTertiary}
            style={numeralStyle}
          >
            {weight}
          </Text>
        </View>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  target: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
