import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { ChipGroup } from '@/components/ui/buttons/ChipGroup';
import type { TeaVolume } from '@/hooks/brew/use-tea-volume';
import type { TeaStyle } from '@/lib/brew/catalog';
import { WATER_RANGE_ML } from '@/lib/brew/ranges';
import { parseDecimal } from '@/lib/number/parse-decimal';

import { AmountStepper } from '../AmountStepper';

const VOLUME_PRESETS = {
  western: [
    { id: 'cup', ml: 250, oz: 8 },
    { id: 'mug', ml: 350, oz: 12 },
    { id: 'pot', ml: 750, oz: 24 },
  ],
  gongfu: [
    { id: 'solo', ml: 60, oz: 2 },
    { id: 'gaiwan', ml: 100, oz: 3.4 },
    { id: 'clayPot', ml: 150, oz: 5 },
  ],
} as const;

type Props = { volume: TeaVolume; teaStyle: TeaStyle };

export function VolumeField({
  volume: { unit, text, volumeMl, changeText },
  teaStyle,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <AmountStepper
      label={t('brew.tea.volume')}
      quantity="water"
      unit={unit}
      metricRange={WATER_RANGE_ML}
      text={text}
      onChangeText={changeText}
      isValid={volumeMl !== undefined}
    >
      <ChipGroup label={t('brew.tea.vessel')}>
        {VOLUME_PRESETS[teaStyle].map((preset) => (
          <Chip
            key={preset.id}
            label={t(`brew.tea.presets.${preset.id}`)}
            isSelected={parseDecimal(text) === preset[unit]}
            onPress={() => changeText(String(preset[unit]))}
          />
        ))}
      </ChipGroup>
    </AmountStepper>
  );
}
