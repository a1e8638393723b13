import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { useMixerStore, useSleepTimerStore } from '@/hooks/timers/use-timer-stores';
import { describeSounds } from '@/i18n/describe-sounds';
import { getMixerStatus, getSelectedMix, listChannelIds } from '@/lib/ambience/channels';
import { isSameMix, listMixSounds } from '@/lib/ambience/mix';
import type { NamedMix } from '@/lib/ambience/named-mixes';
import { MINUTE_MS } from '@/lib/time/units';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';
import type { SleepCountdown } from '@/stores/ambience/sleep-timer-store';

function SleepReadout({ plannedMin, stopwatch }: SleepCountdown): ReactNode {
  const { t } = useTranslation();
  const minutes = Math.max(1, Math.ceil(plannedMin - useElapsedMs(stopwatch) / MINUTE_MS));
  return <Text variant="caption">{t('ambience.sleepTimer.remaining', { minutes })}</Text>;
}

type Props = { mixes: NamedMix[] };

/** Names what is playing, or else what is paused, with the controls that act on it. */
export function MixerBar({ mixes }: Props): ReactNode {
  const { t } = useTranslation();
  const channels = useMixerStore((state) => state.channels);
  const pauseMixer = useMixerStore((state) => state.pauseMixer);
  const resumeMixer = useMixerStore((state) => state.resumeMixer);
  const clearChannels = useMixerStore((state) => state.clearChannels);
  const countdown = useSleepTimerStore((state) => state.countdown);
  const status = getMixerStatus(channels);
  const channelIds = listChannelIds(channels, status);
  const mix = getSelectedMix(channels, channelIds);
  const ambienceIds = listMixSounds(mix);
  const mixName = mixes.find(({ volumes }) => isSameMix(volumes, mix))?.name;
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
          {mixName ?? describeSounds(ambienceIds)}
        </Text>
        {countdown && isStopwatchRunning(countdown.stopwatch) ? (
          <SleepReadout {...countdown} />
        ) : (
          <Text variant="caption">
            {isPlaying && mixName ? describeSounds(ambienceIds) : t(`ambience.statuses.${status}`)}
          </Text>
        )}
      </View>
      <IconButton
        symbol={icons.stop}
        label={t('ambience.turnAllOff')}
        onPress={() => clearChannels()}
      />
      <IconButton
        symbol={isPlaying ? icons.pause : icons.play}
        label={t(isPlaying ? 'ambience.pauseAll' : 'ambience.resumeAll')}
        variant="primary"
        onPress={() => (isPlaying ? pauseMixer() : resumeMixer(channelIds))}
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
