import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { moduleColors } from '@/constants/theme';
import { useLocale } from '@/hooks/ui/use-locale';
import type { DayActivity } from '@/lib/stats/day-activity';
import { sumReadingSecByWeek } from '@/lib/stats/periods';
import { parseDayKey } from '@/lib/time/day-key';

import { BarChart } from './BarChart';

type Props = { dayActivities: DayActivity[]; todayKey: string };

export function ReadingChart({ dayActivities, todayKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { weekStartsOn, formatDate } = useLocale();
  const weeks = sumReadingSecByWeek(dayActivities, todayKey, weekStartsOn);
  const bars = weeks.map(({ startDayKey, total }) => {
    const minutes = secondsToMinutes(total);
    const date = formatDate(parseDayKey(startDayKey), 'monthDay');
    return {
      value: minutes,
      axisLabel: date,
      textAlternative: `${t('stats.readingChart.week', { date })}: ${t('stats.minuteCount', { count: minutes })}`,
    };
  });

  return (
    <BarChart
      title={t('stats.readingChart.title')}
      summary={t('stats.readingChart.summary', { minutes: bars.at(-1)?.value ?? 0 })}
      emptyMessage={t('stats.readingChart.empty')}
      bars={bars}
      color={moduleColors.pacer}
    />
  );
}
