import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberStepper } from '@/components/ui/inputs/NumberStepper';
import { formatRangeError } from '@/i18n/brew-text';
import { convertRange, type Unit } from '@/lib/brew/units';
import type { Range } from '@/lib/number/range';

const STEP_SIZES: Record<Unit, number> = { g: 0.5, ml: 10, oz: 0.5 };

type Props = {
  label: string;
  quantity: 'coffee' | 'water' | 'yield';
  unit: Unit;
  metricRange: Range;
  text: string;
  onChangeText: (text: string) => void;
  isValid: boolean;
  children?: ReactNode;
};

export function AmountStepper({
  quantity,
  unit,
  metricRange,
  isValid,
  ...stepperProps
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <NumberStepper
      caption={t(`brew.calculator.caption.${quantity}`, {
        unit: t(`brew.calculator.unitName.${unit}`),
      })}
      range={{ ...convertRange(metricRange, unit), step: STEP_SIZES[unit] }}
      error={isValid ? undefined : formatRangeError(metricRange, unit)}
      {...stepperProps}
    />
  );
}
