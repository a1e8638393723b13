import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { moduleColors, spacing } from '@/constants/theme';
import type { FocusSession } from '@/lib/focus/focus-session';
import { isInOvertime } from '@/lib/timer/step-timer';

const SEGMENT_WIDTH = 32;

type Props = { session: FocusSession };

/** One segment per round of a cycle. */
export function RoundProgress({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const { plan, kind, roundNumber } = session;
  if (!plan.cycle) return null;

  const { roundCount } = plan.cycle;
  const isRoundRunning = kind === 'round' && !isInOvertime(session);
  return (
    <View style={[styles.container, { width: roundCount * SEGMENT_WIDTH }]}>
      <ProgressBar
        label={t('focus.roundsDone')}
        value={isRoundRunning ? roundNumber - 1 : roundNumber}
        total={roundCount}
        color={moduleColors.focus}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center', marginTop: spacing.sm } });
