import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { countDueCards } from '@/db/review/due-counts';
import { listSetForecasts } from '@/db/review/review-forecast';
import { useNow, useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { parseDayKey } from '@/lib/time/day-key';

import { DueCalendar } from './DueCalendar';
import { SetForecastRow } from './SetForecastRow';
import { ReviewSettingsButton } from './settings/ReviewSettingsButton';

/** The calendar of due counts, above the sets that are due on the selected day. */
export function ReviewCalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const todayKey = useTodayKey();
  const [chosenDayKey, setChosenDayKey] = useState<string | null>(null);
  const dayKey = chosenDayKey !== null && chosenDayKey > todayKey ? chosenDayKey : todayKey;
  const now = useNow();
  const setForecasts = useQuery(listSetForecasts, dayKey, now);
  const dueNowCount = useQuery(countDueCards, now);
  const dayTitle =
    dayKey === todayKey
      ? t('review.calendar.today')
      : formatDate(parseDayKey(dayKey), 'weekdayMonthDay');

  return (
    <Screen
      header={
        <Header title={t('review.calendar.title')} fallbackHref="/library">
          <ReviewSettingsButton />
        </Header>
      }
      footer={
        dueNowCount > 0 && (
          <Button
            label={t('review.calendar.start', { count: dueNowCount })}
            symbol={icons.bolt}
            onPress={() => router.navigate('/review')}
          />
        )
      }
    >
      <VirtualList
        data={setForecasts}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <DueCalendar
              todayKey={todayKey}
              selectedDayKey={dayKey}
              onSelectDay={setChosenDayKey}
            />
            <SectionCaption title={dayTitle} />
          </View>
        }
        ListEmptyComponent={
          <Notice symbol={icons.checkCircle} message={t('review.calendar.emptyDay')} />
        }
        ListFooterComponent={
          dayKey > todayKey ? (
            <Text variant="footnote" style={styles.footnote}>
              {t('review.calendar.forecastHint')}
            </Text>
          ) : null
        }
        renderItem={({ item, index }) => (
          <RowSurface isFirst={index === 0} isLast={index === setForecasts.length - 1}>
            <SetForecastRow forecast={item} />
          </RowSurface>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md },
  footnote: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
