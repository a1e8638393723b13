import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import type { BrewCalculator } from '@/hooks/brew/use-brew-calculator';
import { formatRatio } from '@/i18n/brew-text';
import { getBrewMethod } from '@/lib/brew/methods';
import { getTemplateRatio } from '@/lib/brew/recipes/recipe-template';
import { clampNumber } from '@/lib/number/clamp-number';

import { SliderPanel } from '../forms/SliderPanel';

const RATIO_STEP = 0.1;

type Props = { calculator: BrewCalculator };

export function RatioPanel({ calculator: { draft, changeRatio } }: Props): ReactNode {
  const { t } = useTranslation();
  const { template, ratio } = draft;
  const { ratioMin, ratioMax } = getBrewMethod(template.methodId);
  const defaultRatio = clampNumber(getTemplateRatio(template), ratioMin, ratioMax);

  return (
    <SliderPanel
      label={t('brew.calculator.ratio')}
      value={ratio}
      valueText={formatRatio(ratio)}
      range={{ min: ratioMin, max: ratioMax, step: RATIO_STEP }}
      onPreview={changeRatio}
      onChange={changeRatio}
      footnotes={[t('brew.calculator.stronger'), t('brew.calculator.lighter')]}
      accessory={
        ratio !== defaultRatio && (
          <IconButton
            variant="plain"
            symbol={icons.repeat}
            iconSize={18}
            label={t('brew.calculator.resetRatio', { ratio: formatRatio(defaultRatio) })}
            onPress={() => changeRatio(defaultRatio)}
          />
        )
      }
    />
  );
}
