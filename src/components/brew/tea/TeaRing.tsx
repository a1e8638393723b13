import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimerRing } from '@/components/timers/TimerRing';
import { Chip } from '@/components/ui/buttons/Chip';
import { spacing } from '@/constants/theme';
import { useStepReadout } from '@/hooks/brew/use-step-readout';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { joinDetails } from '@/i18n/brew-text';
import { getTeaType } from '@/lib/brew/tea';
import type { TeaPlan } from '@/lib/brew/tea-plan';
import { SECOND_MS } from '@/lib/time/units';
import { isInOvertime, type StepTimer } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

const ADJUSTMENT_SEC = 5;

type Props = { timer: StepTimer<TeaPlan>; label: string; detail: string };

/** The countdown of one infusion, above the buttons that shorten and extend it. */
export function TeaRing({ timer, label, detail }: Props): ReactNode {
  const { t } = useTranslation();
  const { adjustStep } = useRuntime().teaTimerStore.getState();
  const { readout, fraction } = useStepReadout(timer);
  const isPaused = !isStopwatchRunning(timer.stopwatch);
  useAnnouncement(joinDetails(label, detail));

  function renderAdjustment(action: 'shorten' | 'extend', changeSec: number): ReactNode {
    return (
      <Chip
        label={t(`brew.tea.${action}`, { seconds: ADJUSTMENT_SEC })}
        aria-label={t(`brew.tea.${action}Label`, { seconds: ADJUSTMENT_SEC })}
        isRepeatable
        onPress={() => adjustStep(timer.stepIndex, changeSec * SECOND_MS)}
      />
    );
  }

  return (
    <TimerRing
      color={getTeaType(timer.plan.teaId).color}
      progress={fraction}
      label={isPaused ? t('brew.timer.paused') : label}
      value={readout}
      caption={detail}
      isPaused={isPaused}
      hasLargeLabels
    >
      {!isInOvertime(timer) && (
        <View style={styles.adjustments}>
          {renderAdjustment('shorten', -ADJUSTMENT_SEC)}
          {renderAdjustment('extend', ADJUSTMENT_SEC)}
        </View>
      )}
    </TimerRing>
  );
}

const styles = StyleSheet.create({ adjustments: { flexDirection: 'row', gap: spacing.lg } });
