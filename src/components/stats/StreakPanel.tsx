import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Grid } from '@/components/ui/layout/Grid';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { DayActivity } from '@/lib/stats/day-activity';
import { calculateBestStreak, calculateStreak, selectStreakDayKeys } from '@/lib/stats/streak';

import { STREAK_COLOR } from './streak-color';
import { StreakWeek } from './StreakWeek';

type Props = { dayActivities: DayActivity[]; todayKey: string };

export function StreakPanel({ dayActivities, todayKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useViewport();
  const dayCount = calculateStreak(dayActivities, todayKey);
  const bestDayCount = calculateBestStreak(dayActivities);
  const streakDayKeys = selectStreakDayKeys(dayActivities);

  return (
    <BlurSurface isPadded>
      <Grid columnCount={isTablet ? 2 : 1}>
        <View style={styles.header}>
          <IconBadge symbol={icons.flame} color={STREAK_COLOR} />
          <View style={styles.labels}>
            <Text role="heading" variant="heading">
              {dayCount > 0 ? t('stats.streak.title', { dayCount }) : t('stats.streak.start')}
            </Text>
            {bestDayCount > 0 && (
              <Text variant="caption">{t('stats.streak.best', { count: bestDayCount })}</Text>
            )}
          </View>
        </View>
        <StreakWeek streakDayKeys={streakDayKeys} todayKey={todayKey} />
      </Grid>
      {!streakDayKeys.includes(todayKey) && (
        <Text variant="footnote">{t('stats.streak.hint')}</Text>
      )}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
