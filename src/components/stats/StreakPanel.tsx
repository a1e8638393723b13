import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Grid } from '@/components/ui/layout/Grid';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { getBestStreak, getCurrentStreak } from '@/db/stats/stats';
import { useQuery } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';
import { isStreakDay, type DayActivity } from '@/lib/stats/day-activity';

import { STREAK_COLOR } from './streak-color';
import { StreakWeek } from './StreakWeek';

type Props = { dayActivities: DayActivity[]; todayKey: string };

export function StreakPanel({ dayActivities, todayKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useViewport();
  const dayCount = useQuery(getCurrentStreak, todayKey);
  const bestDayCount = useQuery(getBestStreak);
  const streakDayKeys = dayActivities.filter(isStreakDay).map(({ date }) => date);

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
