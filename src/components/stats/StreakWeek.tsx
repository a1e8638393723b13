import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/ui/use-locale';
import { listWeekDayKeys } from '@/lib/stats/periods';
import { parseDayKey } from '@/lib/time/day-key';

import { STREAK_COLOR } from './streak-color';

type Props = { streakDayKeys: string[]; todayKey: string };

/** The days of the current week, filled where they count toward the streak. */
export function StreakWeek({ streakDayKeys, todayKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { weekStartsOn, formatDate } = useLocale();

  return (
    <View style={styles.week}>
      {listWeekDayKeys(todayKey, weekStartsOn).map((dayKey) => {
        const isCounted = streakDayKeys.includes(dayKey);
        const weekday = formatDate(parseDayKey(dayKey), 'weekday');
        return (
          <View
            key={dayKey}
            accessible
            role="img"
            aria-label={t(isCounted ? 'stats.streak.countedDay' : 'stats.streak.uncountedDay', {
              weekday,
            })}
            style={[
              styles.day,
              dayKey === todayKey && styles.today,
              isCounted && styles.countedDay,
            ]}
          >
            <Text
              variant="caption"
              color={isCounted ? colors.onAccent : undefined}
              maxFontSizeMultiplier={1.3}
            >
              {formatDate(parseDayKey(dayKey), 'weekdayInitial')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  day: {
    flex: 1,
    maxWidth: 36,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.sheen,
  },
  today: { borderColor: STREAK_COLOR },
  countedDay: { backgroundColor: STREAK_COLOR },
});
