import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Slider } from '@/components/ui/inputs/Slider';
import { moduleColors } from '@/constants/theme';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';
import type { AmbienceId } from '@/lib/ambience/catalog';
import { getSelectedMix } from '@/lib/ambience/channels';
import { getVolume } from '@/lib/ambience/mix';

const MAX_PERCENT = 100;

type Props = { ambienceId: AmbienceId };

export function VolumeSlider({ ambienceId }: Props): ReactNode {
  const { t } = useTranslation();
  const volume = useMixerStore((state) => getVolume(getSelectedMix(state.channels), ambienceId));
  const previewVolume = useMixerStore((state) => state.previewVolume);
  const saveVolume = useMixerStore((state) => state.saveVolume);

  return (
    <Slider
      label={t('ambience.volume', { name: t(`sounds.names.${ambienceId}`) })}
      value={volume * MAX_PERCENT}
      min={0}
      max={MAX_PERCENT}
      step={2}
      color={moduleColors.ambience}
      onChange={(percent) => previewVolume(ambienceId, percent / MAX_PERCENT)}
      onChangeEnd={(percent) => saveVolume(ambienceId, percent / MAX_PERCENT)}
    />
  );
}
