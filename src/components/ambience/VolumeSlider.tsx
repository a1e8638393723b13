import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Slider } from '@/components/ui/inputs/Slider';
import { moduleColors } from '@/constants/theme';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';
import type { AmbienceId } from '@/lib/ambience/catalog';
import { getVolume } from '@/lib/ambience/mix';

const MAX_PERCENT = 100;

type Props = { ambienceId: AmbienceId; isDisabled: boolean };

export function VolumeSlider({ ambienceId, isDisabled }: Props): ReactNode {
  const { t } = useTranslation();
  const volume = useMixerStore((state) => getVolume(state.volumes, ambienceId));
  const previewVolume = useMixerStore((state) => state.previewVolume);
  const saveVolumes = useMixerStore((state) => state.saveVolumes);

  return (
    <Slider
      label={t('ambience.volume', { name: t(`sounds.names.${ambienceId}`) })}
      value={volume * MAX_PERCENT}
      min={0}
      max={MAX_PERCENT}
      step={2}
      color={moduleColors.ambience}
      isDisabled={isDisabled}
      onChange={(percent) => previewVolume(ambienceId, percent / MAX_PERCENT)}
      onChangeEnd={(percent) => saveVolumes({ [ambienceId]: percent / MAX_PERCENT })}
    />
  );
}
