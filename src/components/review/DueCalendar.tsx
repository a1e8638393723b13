import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { MonthCalendar } from '@/components/ui/inputs/MonthCalendar';
import { applyOpacity, moduleColors, radii, spacing } from '@/constants/theme';
import { countDueCardsByDay } from '@/db/review/review-forecast';
import { useQuery } from '@/hooks/runtime/use-query';
import { getMonthKey } from '@/lib/time/month-grid';

const MAX_MARKER_COUNT = 999;

type Props = { todayKey: string; selectedDayKey: string; onSelectDay: (dayKey: string) => void };

/** The month of `selectedDayKey`, with the number of due cards under each day. */
export function DueCalendar({ todayKey, selectedDayKey, onSelectDay }: Props): ReactNode {
  const { t } = useTranslation();
  const currentMonthKey = getMonthKey(todayKey);
  const selectedMonthKey = getMonthKey(selectedDayKey);
  const dueCounts = useQuery(countDueCardsByDay, selectedMonthKey, todayKey);

  function renderDueCount(dayKey: string): ReactNode {
    const dueCount = dueCounts.get(dayKey);
    if (!dueCount) return null;
    return (
      <View style={styles.marker}>
        <Text
          variant="label"
          color={moduleColors.study}
          maxFontSizeMultiplier={1}
          isCentered
          style={styles.dueCount}
        >
          {dueCount > MAX_MARKER_COUNT ? `${MAX_MARKER_COUNT}+` : dueCount}
        </Text>
      </View>
    );
  }

  return (
    <MonthCalendar
      monthKey={selectedMonthKey}
      minDayKey={todayKey}
      onChangeMonth={(monthKey) =>
        onSelectDay(monthKey === currentMonthKey ? todayKey : `${monthKey}-01`)
      }
      todayKey={todayKey}
      selectedDayKey={selectedDayKey}
      onSelectDay={onSelectDay}
      renderMarker={renderDueCount}
      describeDay={(dayKey) => t('review.dueCount', { count: dueCounts.get(dayKey) ?? 0 })}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: spacing.xl,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(moduleColors.study, 0.16),
  },
  dueCount: { letterSpacing: 0 },
});
