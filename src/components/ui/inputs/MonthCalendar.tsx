import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';
import { clampNumber } from '@/lib/number/clamp-number';
import { parseDayKey } from '@/lib/time/day-key';
import { buildMonthGrid, getMonthKey, shiftMonthKey } from '@/lib/time/month-grid';

import { CalendarDay } from './CalendarDay';

type Props = {
  monthKey: string;
  /** Days outside these bounds are dimmed and cannot be selected. */
  minDayKey?: string;
  maxDayKey?: string;
  onChangeMonth: (monthKey: string) => void;
  todayKey: string;
  selectedDayKey: string;
  onSelectDay: (dayKey: string) => void;
  /** Returns the dots or the count under a day's number, at most 16 points high. */
  renderMarker: (dayKey: string) => ReactNode;
  /** Returns the text alternative of a day's marker. */
  describeDay: (dayKey: string) => string;
};

export function MonthCalendar({
  monthKey,
  minDayKey = '0000-01-01',
  maxDayKey = '9999-12-31',
  onChangeMonth,
  todayKey,
  selectedDayKey,
  onSelectDay,
  renderMarker,
  describeDay,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { weekStartsOn, formatDate } = useLocale();
  const weeks = buildMonthGrid(monthKey, weekStartsOn);
  const { contentWidth } = useViewport();
  const marginOverlap = clampNumber(
    (sizes.minCalendarWidth - contentWidth) / 2,
    0,
    sizes.screenMargin,
  );

  return (
    <BlurSurface style={[styles.panel, { marginHorizontal: -marginOverlap }]}>
      <View style={[styles.row, styles.header]}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {formatDate(parseDayKey(`${monthKey}-01`), 'monthYear')}
        </Text>
        <IconButton
          variant="plain"
          symbol={icons.chevronLeft}
          iconSize={16}
          label={t('common.previousMonth')}
          isDisabled={monthKey <= getMonthKey(minDayKey)}
          isRepeatable
          onPress={() => onChangeMonth(shiftMonthKey(monthKey, -1))}
        />
        <IconButton
          variant="plain"
          symbol={icons.chevronRight}
          iconSize={16}
          label={t('common.nextMonth')}
          isDisabled={monthKey >= getMonthKey(maxDayKey)}
          isRepeatable
          onPress={() => onChangeMonth(shiftMonthKey(monthKey, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((dayKey) => (
          <Text
            key={dayKey}
            variant="label"
            maxFontSizeMultiplier={1.4}
            isCentered
            style={[styles.cell, styles.weekday]}
          >
            {formatDate(parseDayKey(dayKey), 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((dayKeys) => (
        <View key={dayKeys[0]} style={styles.row}>
          {dayKeys.map((dayKey) => (
            <View key={dayKey} style={styles.cell}>
              {getMonthKey(dayKey) === monthKey && (
                <CalendarDay
                  dayOfMonth={parseDayKey(dayKey).getDate()}
                  label={`${formatDate(parseDayKey(dayKey), 'monthDay')}, ${describeDay(dayKey)}`}
                  isToday={dayKey === todayKey}
                  isSelected={dayKey === selectedDayKey}
                  isDisabled={dayKey < minDayKey || dayKey > maxDayKey}
                  marker={renderMarker(dayKey)}
                  onPress={() => onSelectDay(dayKey)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.sm },
  header: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: spacing.md },
  cell: { flex: 1 },
  weekday: { marginVertical: spacing.sm },
});
