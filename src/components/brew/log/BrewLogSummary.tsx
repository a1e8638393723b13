import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrewLog } from '@/db/schema/brew';
import { useSetting } from '@/hooks/settings/use-settings';
import { useLocale } from '@/hooks/ui/use-locale';
import { formatAmount, formatDoseAndTime, joinDetails } from '@/i18n/brew-text';
import { getLiquidUnit } from '@/lib/brew/recipe';
import { parseDayKey } from '@/lib/time/day-key';

import { BrewerDrawing } from '../drawings/BrewerDrawing';
import { SummaryPanel } from '../SummaryPanel';

type Props = { log: BrewLog };

export function BrewLogSummary({ log }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const unit = getLiquidUnit(log.methodId, useSetting('units'));

  return (
    <SummaryPanel
      renderDrawing={(size) => <BrewerDrawing methodId={log.methodId} size={size} />}
      title={formatDoseAndTime(log)}
      details={[
        log.recipeName,
        t('brew.log.yield', { amount: formatAmount(log.yieldMl, unit) }),
        joinDetails(
          locale.formatDate(parseDayKey(log.dayKey), 'date'),
          locale.formatDate(log.brewedAt, 'time'),
        ),
      ]}
    />
  );
}
