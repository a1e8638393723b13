import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useStepReadout } from '@/hooks/use-step-readout';
import { useViewport } from '@/hooks/use-viewport';
import { joinDetails } from '@/i18n/brew-text';
import type { StepTimer } from '@/lib/brew/step-timer';
import { clampNumber } from '@/lib/number/clamp-number';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

const MIN_DIAMETER = 236;
const MAX_DIAMETER = 420;
const VIEWPORT_HEIGHT_FRACTION = 0.32;
/** The font size times the character count that fills the ring, relative to its diameter. */
const READOUT_SCALE = 1.16;

type Props = { timer: StepTimer; label: string; detail: string; color: string };

export function CountdownRing({ timer, label, detail, color }: Props): ReactNode {
  const { t } = useTranslation();
  const { height, isCompact } = useViewport();
  const { readout, fraction } = useStepReadout(timer);
  const isRunning = isStopwatchRunning(timer.stopwatch);
  const diameter = clampNumber(
    Math.round(height * VIEWPORT_HEIGHT_FRACTION),
    MIN_DIAMETER,
    MAX_DIAMETER,
  );
  const fontSize = Math.round((diameter * READOUT_SCALE) / readout.length);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(label, detail));
  }, [label, detail]);

  return (
    <ProgressRing
      progress={fraction}
      diameter={diameter}
      color={isRunning ? color : colors.textTertiary}
    >
      <Text variant="bodyStrong" color={color} allowFontScaling={false} isCentered>
        {isRunning ? label : t('brew.timer.paused')}
      </Text>
      <Text
        role="timer"
        variant="numeral"
        color={isRunning ? colors.text : colors.textSecondary}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
      >
        {readout}
      </Text>
      <Text variant={isCompact ? 'bodyStrong' : 'heading'} allowFontScaling={false} isCentered>
        {detail}
      </Text>
    </ProgressRing>
  );
}
