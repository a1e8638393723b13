import { secondsToMinutes } from 'date-fns/secondsToMinutes';

import { i18n } from '@/i18n/i18n';
import type { ModuleId } from '@/lib/settings/settings';
import type { DayActivity } from '@/lib/stats/day-activity';

/** One module's activity on one day. */
export type DayMetric = { moduleId: ModuleId; hasActivity: boolean; label: string; value: string };

function buildMetric(
  moduleId: ModuleId,
  amount: number,
  formatAmount: (amount: number) => string,
): DayMetric {
  const hasActivity = amount > 0;
  return {
    moduleId,
    hasActivity,
    label: i18n.t(`common.modules.${moduleId}`),
    value: hasActivity ? formatAmount(amount) : i18n.t('stats.calendar.none'),
  };
}

function formatMinutes(durationSec: number): string {
  const count = secondsToMinutes(durationSec);
  return count === 0
    ? i18n.t('stats.calendar.underOneMinute')
    : i18n.t('stats.minuteCount', { count });
}

export function buildDayMetrics(
  activity: DayActivity | undefined,
  brewCount: number = 0,
): DayMetric[] {
  const { cardsStudied = 0, readingSec = 0, focusSec = 0 } = activity ?? {};
  return [
    buildMetric('study', cardsStudied, (count) => i18n.t('common.cardCount', { count })),
    buildMetric('pacer', readingSec, formatMinutes),
    buildMetric('focus', focusSec, formatMinutes),
    buildMetric('brew', brewCount, (count) => i18n.t('stats.calendar.brewCount', { count })),
  ];
}

/** Returns the text alternative of a calendar day's dots. */
export function describeDayMetrics(metrics: DayMetric[]): string {
  const descriptions = metrics
    .filter((metric) => metric.hasActivity)
    .map(({ label, value }) => `${label}: ${value}`);
  return descriptions.length > 0 ? descriptions.join(', ') : i18n.t('stats.calendar.noActivity');
}
