import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Sheet } from '@/components/ui/overlays/Sheet';
import type { TeaSelection } from '@/hooks/brew/use-tea-selection';
import { useSetting } from '@/hooks/settings/use-settings';
import { formatAmount, formatLeafAmount, formatSeconds, formatTemperature } from '@/i18n/brew-text';
import type { TeaStyle } from '@/lib/brew/catalog';
import {
  LEAF_RANGE_G_PER_100ML,
  STEEP_RANGE_SEC,
  TEA_TEMPERATURE_RANGE_C,
} from '@/lib/brew/ranges';
import type { TeaParameters } from '@/lib/brew/tea-profile';
import type { NumberRange } from '@/lib/number/step-number';

import { SliderPanel } from '../forms/SliderPanel';

const STEEP_RANGES_SEC: Record<TeaStyle, NumberRange> = {
  western: { ...STEEP_RANGE_SEC, step: 5 },
  gongfu: { min: STEEP_RANGE_SEC.min, max: 90, step: 1 },
};

type Props = { selection: TeaSelection; volumeMl: number | undefined; onClose: () => void };

export function TeaAdjustmentSheet({ selection, volumeMl, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');
  /** The value of the slider that is being dragged, which is saved on release. */
  const [preview, setPreview] = useState<Partial<TeaParameters>>({});
  const { gramsPer100ml, tempC, steepSec, style } = selection.profile;
  const parameters = { gramsPer100ml, tempC, steepSec, ...preview };

  function bindSlider(
    name: keyof TeaParameters,
  ): Pick<ComponentProps<typeof SliderPanel>, 'value' | 'onPreview' | 'onChange'> {
    return {
      value: parameters[name],
      onPreview: (value) => setPreview({ [name]: value }),
      onChange(value) {
        selection.adjustTea({ ...parameters, [name]: value });
        setPreview({});
      },
    };
  }

  return (
    <Sheet title={t('brew.tea.adjustTitle')} onClose={onClose}>
      <SliderPanel
        {...bindSlider('gramsPer100ml')}
        label={t('brew.tea.leaf')}
        valueText={formatLeafAmount(parameters, volumeMl)}
        range={{ ...LEAF_RANGE_G_PER_100ML, step: 0.1 }}
        footnotes={[
          t('brew.tea.leafStrength', { amount: formatAmount(parameters.gramsPer100ml, 'g') }),
        ]}
      />
      <SliderPanel
        {...bindSlider('tempC')}
        label={t('brew.tea.temperature')}
        valueText={formatTemperature(parameters.tempC, unitSystem)}
        range={{ ...TEA_TEMPERATURE_RANGE_C, step: 1 }}
      />
      <SliderPanel
        {...bindSlider('steepSec')}
        label={t('brew.tea.firstSteep')}
        valueText={formatSeconds(parameters.steepSec)}
        range={STEEP_RANGES_SEC[style]}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('brew.tea.reset')}
          isDisabled={!selection.isAdjusted}
          onPress={() => selection.adjustTea(null)}
        />
        <Button label={t('common.done')} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
