import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthCalendar } from '@/components/ui/inputs/MonthCalendar';
import { spacing } from '@/constants/theme';
import { countBrewsByDay, listDayActivities } from '@/db/stats/stats';
import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useQuery } from '@/hooks/runtime/use-query';
import { getMonthKey } from '@/lib/time/month-grid';

import { buildDayMetrics, describeDayMetrics, type DayMetric } from './day-metrics';
import { DayPanel } from './DayPanel';
import { ModuleDot } from './ModuleDot';

type Props = { firstDayKey: string; todayKey: string };

export function ActivityCalendar({ firstDayKey, todayKey }: Props): ReactNode {
  const isFocused = useIsScreenFocused();
  const [chosenDayKey, setChosenDayKey] = useState<string | null>(null);
  // The tab stays mounted while a restore on another screen replaces the history.
  if (!isFocused && chosenDayKey !== null) setChosenDayKey(null);
  const selectedDayKey = chosenDayKey ?? todayKey;
  const monthKey = getMonthKey(selectedDayKey);
  const currentMonthKey = getMonthKey(todayKey);
  const brewCounts = useQuery(countBrewsByDay, monthKey);
  const dayActivities = useQuery(listDayActivities, `${monthKey}-01`, `${monthKey}-31`);
  const activitiesByDay = new Map(dayActivities.map((activity) => [activity.date, activity]));

  function getMetrics(dayKey: string): DayMetric[] {
    return buildDayMetrics(activitiesByDay.get(dayKey), brewCounts.get(dayKey));
  }

  function renderDots(dayKey: string): ReactNode {
    return (
      <View style={styles.dots}>
        {getMetrics(dayKey).map(
          ({ moduleId, hasActivity }) =>
            hasActivity && <ModuleDot key={moduleId} moduleId={moduleId} diameter={5} />,
        )}
      </View>
    );
  }

  function showMonth(nextMonthKey: string): void {
    setChosenDayKey(nextMonthKey === currentMonthKey ? null : `${nextMonthKey}-01`);
  }

  return (
    <>
      <MonthCalendar
        monthKey={monthKey}
        minDayKey={`${getMonthKey(firstDayKey)}-01`}
        maxDayKey={todayKey}
        onChangeMonth={showMonth}
        todayKey={todayKey}
        selectedDayKey={selectedDayKey}
        onSelectDay={setChosenDayKey}
        renderMarker={renderDots}
        describeDay={(dayKey) => describeDayMetrics(getMetrics(dayKey))}
      />
      <DayPanel dayKey={selectedDayKey} metrics={getMetrics(selectedDayKey)} />
    </>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'flex-start', marginTop: spacing.xxs, gap: spacing.xxs },
});
