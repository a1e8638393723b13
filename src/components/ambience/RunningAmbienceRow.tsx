import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RunningRow } from '@/components/timers/RunningRow';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';
import { describeSounds } from '@/i18n/describe-sounds';
import { listMixSounds } from '@/lib/ambience/mix';

/** The user's own mix. A timer's ambience follows that timer's row. */
export function RunningAmbienceRow(): ReactNode {
  const { t } = useTranslation();
  const { mix, status } = useMixerStore((state) => state.channels.user);
  const pauseMixer = useMixerStore((state) => state.pauseMixer);
  const resumeMixer = useMixerStore((state) => state.resumeMixer);
  const sounds = describeSounds(listMixSounds(mix));
  const isPaused = status !== 'playing';
  const description = isPaused ? t('ambience.row.paused', { sounds }) : sounds;

  return (
    <RunningRow
      moduleId="ambience"
      title={t('common.modules.ambience')}
      status={status === 'failed' ? t('sounds.failure.title') : description}
      isPaused={isPaused}
      href="/ambience"
      onTogglePause={() => (isPaused ? resumeMixer(['user']) : pauseMixer('paused', ['user']))}
    />
  );
}
