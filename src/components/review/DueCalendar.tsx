import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { MonthCalendar } from '@/components/ui/inputs/MonthCalendar';
import { applyOpacity, moduleColors, radii, spacing } from '@/constants/theme';
import { getMonthForecast, sumForecast } from '@/db/review/review-forecast';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import { getMonthKey } from '@/lib/time/month-grid';

const MAX_MARKER_COUNT = 999;

type Props = { todayKey: string; selectedDayKey: string; onSelectDay: (dayKey: string) => void };

/** The month of `selectedDayKey`, with the number of cards to review under each day. */
export function DueCalendar({ todayKey, selectedDayKey, onSelectDay }: Props): ReactNode {
  const { t } = useTranslation();
  const currentMonthKey = getMonthKey(todayKey);
  const selectedMonthKey = getMonthKey(selectedDayKey);
  const forecasts = useQuery(getMonthForecast, selectedMonthKey, useNow());

  function describeDay(dayKey: string): string {
    const { dueCount = 0, laterCount = 0, newCount = 0 } = forecasts.get(dayKey) ?? {};
    return [
      t('review.dueCount', { count: dueCount }),
      laterCount > 0 && t('review.calendar.badges.laterCount', { count: laterCount }),
      newCount > 0 && t('review.calendar.badges.newCount', { count: newCount }),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function renderCardCount(dayKey: string): ReactNode {
    const forecast = forecasts.get(dayKey);
    const cardCount = forecast ? sumForecast(forecast) : 0;
    if (cardCount === 0) return null;
    return (
      <View style={styles.marker}>
        <Text
          variant="label"
          color={moduleColors.study}
          maxFontSizeMultiplier={1}
          isCentered
          style={styles.cardCount}
        >
          {cardCount > MAX_MARKER_COUNT ? `${MAX_MARKER_COUNT}+` : cardCount}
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
      renderMarker={renderCardCount}
      describeDay={describeDay}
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
  cardCount: { letterSpacing: 0 },
});
