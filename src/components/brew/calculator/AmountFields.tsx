import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import type { BrewCalculator } from '@/hooks/brew/use-brew-calculator';
import { isEspresso } from '@/lib/brew/recipe';

import { AmountStepper } from '../AmountStepper';

type Props = { calculator: BrewCalculator };

export function AmountFields({ calculator }: Props): ReactNode {
  const { t } = useTranslation();
  const { template, basis, text, unit } = calculator.draft;
  const liquidQuantity = isEspresso(template.methodId) ? 'yield' : 'water';
  const quantity = basis === 'coffee' ? 'coffee' : liquidQuantity;

  return (
    <>
      <SegmentedControl
        label={t('brew.calculator.basis')}
        options={[
          { label: t('brew.calculator.from.coffee'), value: 'coffee' },
          { label: t(`brew.calculator.from.${liquidQuantity}`), value: 'water' },
        ]}
        value={basis}
        onChange={calculator.changeBasis}
      />
      <AmountStepper
        label={t(`brew.calculator.quantity.${quantity}`)}
        quantity={quantity}
        unit={unit}
        metricRange={calculator.metricRange}
        text={text}
        onChangeText={calculator.changeText}
        isValid={calculator.recipe !== undefined}
      />
    </>
  );
}
