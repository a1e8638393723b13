import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthCalendar } from '@/components/ui/inputs/MonthCalendar';
import { moduleColors, radii, spacing } from '@/constants/theme';
import { readDayTotals } from '@/db/timers/session-days';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import type { HistoryRange } from '@/hooks/timers/use-history-range';
import { describeDuration } from '@/i18n/timer-text';
import { shiftDayKey } from '@/lib/time/day-key';
import { getMonthKey, shiftMonthKey } from '@/lib/time/month-grid';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

function getLastDayKey(monthKey: string): string {
  return shiftDayKey(`${shiftMonthKey(monthKey, 1)}-01`, -1);
}

type Props = { timerKind: SessionTimerKind; range: HistoryRange };

export function HistoryCalendar({ timerKind, range: { lastDayKey, selectDay } }: Props): ReactNode {
  const todayKey = useTodayKey();
  const monthKey = getMonthKey(lastDayKey);
  const secondsByDay = useQuery(
    readDayTotals,
    timerKind,
    `${monthKey}-01`,
    getLastDayKey(monthKey),
  );

  return (
    <MonthCalendar
      monthKey={monthKey}
      maxDayKey={todayKey}
      onChangeMonth={(nextMonthKey) => selectDay(getLastDayKey(nextMonthKey))}
      todayKey={todayKey}
      selectedDayKey={lastDayKey}
      onSelectDay={selectDay}
      renderMarker={(dayKey) =>
        dayKey in secondsByDay && (
          <View style={[styles.dot, { backgroundColor: moduleColors[timerKind] }]} />
        )
      }
      describeDay={(dayKey) => describeDuration(secondsByDay[dayKey] ?? 0)}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 5, height: 5, marginTop: spacing.xxs, borderRadius: radii.pill },
});
