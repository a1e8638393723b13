import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { moduleIcons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

type Props = { timerKind: SessionTimerKind; title: string; message: string };

/** Summarizes the current values at the top of a setup form. */
export function TimerIntro({ timerKind, title, message }: Props): ReactNode {
  return (
    <BlurSurface isPadded style={styles.panel}>
      <IconBadge symbol={moduleIcons[timerKind]} color={moduleColors[timerKind]} />
      <View style={styles.labels}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="footnote">{message}</Text>
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1, gap: spacing.xxs },
});
