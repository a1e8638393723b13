import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { useSetting } from '@/hooks/settings/use-settings';
import { formatLeafAmount, formatTemperature } from '@/i18n/brew-text';
import type { TeaProfile } from '@/lib/brew/tea-profile';
import { formatElapsed } from '@/lib/time/format-duration';
import { SECOND_MS } from '@/lib/time/units';

type Props = { profile: TeaProfile; volumeMl: number | undefined };

export function TeaMetrics({ profile, volumeMl }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');
  const secondaryUnitSystem = unitSystem === 'oz' ? 'g_ml' : 'oz';

  return (
    <MetricPanel
      metrics={[
        { label: t('brew.tea.leaf'), value: formatLeafAmount(profile, volumeMl) },
        {
          label: t('brew.tea.secondaryTemperature', {
            temperature: formatTemperature(profile.tempC, secondaryUnitSystem),
          }),
          value: formatTemperature(profile.tempC, unitSystem),
        },
        { label: t('brew.tea.steep'), value: formatElapsed(profile.steepSec * SECOND_MS) },
      ]}
    />
  );
}
