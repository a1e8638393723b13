import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrewLog } from '@/db/schema/brew';
import { useSetting } from '@/hooks/settings/use-settings';
import { useLocale } from '@/hooks/ui/use-locale';
import { formatAmount, formatDose, joinDetails } from '@/i18n/brew-text';
import { getLiquidUnit } from '@/lib/brew/recipe';
import { parseDayKey } from '@/lib/time/day-key';

import { BrewerDrawing } from '../drawings/BrewerDrawing';
import { SummaryPanel } from '../SummaryPanel';

type Props = { log: BrewLog };

export function BrewLogSummary({ log }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const unit = getLiquidUnit(log.methodId, useSetting('units'));

  return (
    <SummaryPanel
      renderDrawing={(size) => <BrewerDrawing methodId={log.methodId} size={size} />}
      title={formatDose(log)}
      details={[
        t('brew.log.yield', { amount: formatAmount(log.yieldMl, unit) }),
        joinDetails(formatDate(parseDayKey(log.dayKey), 'date'), formatDate(log.brewedAt, 'time')),
      ]}
    />
  );
}
