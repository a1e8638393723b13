import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import {
  useMixerStore,
  useSelectedSounds,
  useSleepTimerStore,
} from '@/hooks/timers/use-timer-stores';
import { describeSounds } from '@/i18n/describe-sounds';
import { MINUTE_MS } from '@/lib/time/units';
import type { Countdown } from '@/lib/timer/countdown';

function SleepReadout({ plannedMin, stopwatch }: Countdown): ReactNode {
  const { t } = useTranslation();
  const minutes = Math.max(1, Math.ceil(plannedMin - useElapsedMs(stopwatch) / MINUTE_MS));
  return <Text variant="caption">{t('ambience.sleepTimer.remaining', { minutes })}</Text>;
}

/** Names what is playing, with the controls that act on every sound. */
export function MixerBar(): ReactNode {
  const { t } = useTranslation();
  const ambienceIds = useSelectedSounds();
  const status = useMixerStore((state) => state.status);
  const pauseMixer = useMixerStore((state) => state.pauseMixer);
  const resumeMixer = useMixerStore((state) => state.resumeMixer);
  const disableAllSounds = useMixerStore((state) => state.disableAllSounds);
  const countdown = useSleepTimerStore((state) => state.countdown);
  const isPlaying = status === 'playing';

  if (ambienceIds.length === 0) {
    return (
      <BlurSurface radius={radii.card} style={styles.bar}>
        <View style={styles.labels}>
          <Text variant="button" color={colors.text}>
            {t('ambience.emptyTitle')}
          </Text>
          <Text variant="caption">{t('ambience.emptyMessage')}</Text>
        </View>
      </BlurSurface>
    );
  }
  return (
    <BlurSurface radius={radii.card} style={styles.bar}>
      <View style={styles.labels}>
        <Text variant="button" color={colors.text} numberOfLines={1}>
          {describeSounds(ambienceIds)}
        </Text>
        {isPlaying && countdown ? (
          <SleepReadout {...countdown} />
        ) : (
          <Text variant="caption">{t(`ambience.statuses.${status}`)}</Text>
        )}
      </View>
      <IconButton symbol={icons.stop} label={t('ambience.turnAllOff')} onPress={disableAllSounds} />
      <IconButton
        symbol={isPlaying ? icons.pause : icons.play}
        label={t(isPlaying ? 'ambience.pauseAll' : 'ambience.resumeAll')}
        variant="primary"
        onPress={isPlaying ? pauseMixer : resumeMixer}
      />
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.xl,
  },
  labels: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
