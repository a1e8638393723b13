import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { parseDayKey, shiftDayKey } from '@/lib/time/day-key';

import { SectionCaption } from './SectionCaption';

type Props = { dayKey: string };

export function DayCaption({ dayKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const todayKey = useTodayKey();

  function formatDay(): string {
    if (dayKey === todayKey) return t('common.today');
    if (dayKey === shiftDayKey(todayKey, -1)) return t('common.yesterday');
    const day = parseDayKey(dayKey);
    return formatDate(day, isSameYear(day, parseDayKey(todayKey)) ? 'weekdayMonthDay' : 'date');
  }

  return <SectionCaption title={formatDay()} />;
}
