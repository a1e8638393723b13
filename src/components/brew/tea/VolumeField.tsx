import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { ChipGroup } from '@/components/ui/buttons/ChipGroup';
import { WATER_RANGE_ML } from '@/lib/brew/ranges';
import type { VolumeUnit } from '@/lib/brew/units';
import { parseDecimal } from '@/lib/number/parse-decimal';

import { AmountStepper } from '../AmountStepper';

const VOLUME_PRESETS = [
  { id: 'cup', ml: 250, oz: 8 },
  { id: 'mug', ml: 350, oz: 12 },
  { id: 'pot', ml: 750, oz: 24 },
] as const;

type Props = {
  unit: VolumeUnit;
  text: string;
  onChangeText: (text: string) => void;
  isValid: boolean;
};

export function VolumeField(props: Props): ReactNode {
  const { t } = useTranslation();
  const { unit, text, onChangeText } = props;
  return (
    <AmountStepper
      {...props}
      label={t('brew.tea.volume')}
      quantity="water"
      metricRange={WATER_RANGE_ML}
    >
      <ChipGroup label={t('brew.tea.vessel')}>
        {VOLUME_PRESETS.map((preset) => (
          <Chip
            key={preset.id}
            label={t(`brew.tea.presets.${preset.id}`)}
            isSelected={parseDecimal(text) === preset[unit]}
            onPress={() => onChangeText(String(preset[unit]))}
          />
        ))}
      </ChipGroup>
    </AmountStepper>
  );
}
