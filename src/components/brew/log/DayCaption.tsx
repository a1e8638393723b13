import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { parseDayKey, shiftDayKey } from '@/lib/time/day-key';

type Props = { dayKey: string };

export function DayCaption({ dayKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const todayKey = useTodayKey();

  function formatDay(): string {
    if (dayKey === todayKey) return t('brew.log.today');
    if (dayKey === shiftDayKey(todayKey, -1)) return t('brew.log.yesterday');
    const day = parseDayKey(dayKey);
    return formatDate(day, isSameYear(day, parseDayKey(todayKey)) ? 'weekdayMonthDay' : 'date');
  }

  return <SectionCaption title={formatDay()} />;
}
