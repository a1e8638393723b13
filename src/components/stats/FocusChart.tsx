import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { moduleColors } from '@/constants/theme';
import { readDayTotals } from '@/db/timers/session-days';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { describeDuration } from '@/i18n/timer-text';
import { parseDayKey, shiftDayKey } from '@/lib/time/day-key';
import { sumSeconds } from '@/lib/timer/seconds-by-day';

import { BarChart } from './BarChart';

const DAY_COUNT = 7;

export function FocusChart(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const todayKey = useTodayKey();
  const firstDayKey = shiftDayKey(todayKey, 1 - DAY_COUNT);
  const secondsByDay = useQuery(readDayTotals, 'focus', firstDayKey, todayKey);
  const bars = Array.from({ length: DAY_COUNT }, (_, index) => {
    const dayKey = shiftDayKey(firstDayKey, index);
    const date = parseDayKey(dayKey);
    const seconds = secondsByDay[dayKey] ?? 0;
    return {
      value: secondsToMinutes(seconds),
      axisLabel: formatDate(date, 'weekdayInitial'),
      textAlternative: `${formatDate(date, 'weekday')}: ${describeDuration(seconds)}`,
    };
  });

  return (
    <BarChart
      title={t('focus.stats.chartTitle')}
      summary={t('focus.stats.chartSummary', {
        minutes: secondsToMinutes(sumSeconds(secondsByDay)),
        dayCount: DAY_COUNT,
      })}
      emptyMessage={t('focus.stats.chartEmpty')}
      bars={bars}
      color={moduleColors.focus}
    />
  );
}
