import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { useSetting } from '@/hooks/settings/use-settings';
import { formatLeafAmount, formatTemperature } from '@/i18n/brew-text';
import type { TeaType } from '@/lib/brew/tea';
import { formatElapsed } from '@/lib/time/format-duration';
import { SECOND_MS } from '@/lib/time/units';

type Props = { teaType: TeaType; volumeMl: number | undefined };

export function TeaMetrics({ teaType, volumeMl }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');
  const secondaryUnitSystem = unitSystem === 'oz' ? 'g_ml' : 'oz';

  return (
    <MetricPanel
      metrics={[
        { label: t('brew.tea.leaf'), value: formatLeafAmount(teaType, volumeMl) },
        {
          label: t('brew.tea.secondaryTemperature', {
            temperature: formatTemperature(teaType.tempC, secondaryUnitSystem),
          }),
          value: formatTemperature(teaType.tempC, unitSystem),
        },
        { label: t('brew.tea.steep'), value: formatElapsed(teaType.steepSec * SECOND_MS) },
      ]}
    />
  );
}
