import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '@/hooks/settings/use-settings';
import { formatTemperature, joinDetails } from '@/i18n/brew-text';
import type { BrewMethod } from '@/lib/brew/methods';
import { formatElapsed } from '@/lib/time/format-duration';
import { SECOND_MS } from '@/lib/time/units';

import { BrewerDrawing } from '../drawings/BrewerDrawing';
import { SummaryPanel } from '../SummaryPanel';

type Props = { method: BrewMethod };

export function MethodSummary({ method: { id, flavor, grind, tempC, endSec } }: Props): ReactNode {
  const { t } = useTranslation();
  const unitSystem = useSetting('units');
  const temperature =
    tempC === null ? t('brew.calculator.preheated') : formatTemperature(tempC, unitSystem);

  return (
    <SummaryPanel
      renderDrawing={(size) => <BrewerDrawing methodId={id} size={size} />}
      title={flavor}
      details={[
        t('brew.calculator.grind', { grind }),
        joinDetails(temperature, formatElapsed(endSec * SECOND_MS)),
      ]}
    />
  );
}
