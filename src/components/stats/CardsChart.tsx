import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { moduleColors } from '@/constants/theme';
import { useLocale } from '@/hooks/ui/use-locale';
import type { DayActivity } from '@/lib/stats/day-activity';
import { sumCardsByDay } from '@/lib/stats/periods';
import { parseDayKey } from '@/lib/time/day-key';

import { BarChart } from './BarChart';

type Props = { dayActivities: DayActivity[]; todayKey: string };

export function CardsChart({ dayActivities, todayKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const days = sumCardsByDay(dayActivities, todayKey);
  const cardCount = days.reduce((sum, day) => sum + day.total, 0);
  const bars = days.map(({ startDayKey, total }) => {
    const date = parseDayKey(startDayKey);
    return {
      value: total,
      axisLabel: formatDate(date, 'weekdayInitial'),
      textAlternative: `${formatDate(date, 'weekday')}: ${t('common.cardCount', { count: total })}`,
    };
  });

  return (
    <BarChart
      title={t('stats.cardsChart.title')}
      summary={t('stats.cardsChart.summary', { cardCount, dayCount: days.length })}
      emptyMessage={t('stats.cardsChart.empty', { dayCount: days.length })}
      bars={bars}
      color={moduleColors.study}
    />
  );
}
