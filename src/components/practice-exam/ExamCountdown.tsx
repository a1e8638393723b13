import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { useKeepAwake } from '@/hooks/timers/use-keep-awake';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { formatCountdown } from '@/lib/time/format-duration';
import { MINUTE_MS } from '@/lib/time/units';
import { startStopwatch } from '@/lib/timer/stopwatch';

type Props = { startedAt: number; endsAt: number; onTimeout: () => void };

/** A span of text with the time until `endsAt`, which also passes while the app is suspended. */
export function ExamCountdown({ startedAt, endsAt, onTimeout }: Props): ReactNode {
  const { t } = useTranslation();
  const remainingMs = endsAt - startedAt - useElapsedMs(startStopwatch(startedAt));
  const isExpired = remainingMs <= 0;
  const isLastMinute = remainingMs <= MINUTE_MS;
  useKeepAwake(true);
  useAnnouncement(isLastMinute ? t('practiceExam.lastMinute') : undefined);

  useEffect(() => {
    if (isExpired) onTimeout();
  }, [isExpired, onTimeout]);

  return (
    <NativeText style={[styles.time, isLastMinute && styles.lastMinute]}>
      {t('practiceExam.timeLeft', { time: formatCountdown(remainingMs) })}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
  lastMinute: { color: colors.warning },
});
