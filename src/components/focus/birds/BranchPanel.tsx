import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PanelHeading } from '@/components/ui/content/PanelHeading';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { spacing } from '@/constants/theme';
import { useWeekBirds } from '@/hooks/focus/use-week-birds';
import { useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';
import { parseDayKey } from '@/lib/time/day-key';

import { BirdBranches } from './BirdBranches';

type Props = {
  /** Any day of the week to show. Defaults to today. */
  dayKey?: string;
  newBirdId?: string;
};

export function BranchPanel({ dayKey, newBirdId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { contentWidth } = useViewport();
  const todayKey = useTodayKey();
  const { birds, dayKeys } = useWeekBirds(dayKey ?? todayKey);
  const isCurrentWeek = dayKeys.includes(todayKey);
  const date = formatDate(parseDayKey(dayKeys[0] ?? todayKey), 'monthDay');

  return (
    <BlurSurface style={styles.panel}>
      <View style={styles.labels}>
        <PanelHeading
          title={isCurrentWeek ? t('focus.birds.thisWeek') : t('focus.birds.weekOf', { date })}
          detail={birds.length > 0 ? t('focus.birds.count', { count: birds.length }) : undefined}
        />
        {birds.length === 0 && (
          <Text variant="footnote" style={styles.emptyMessage}>
            {t(isCurrentWeek ? 'focus.birds.empty' : 'focus.birds.emptyPastWeek')}
          </Text>
        )}
      </View>
      <BirdBranches birds={birds} width={contentWidth} minRowLength={6} newBirdId={newBirdId} />
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.lg, paddingBottom: spacing.sm, gap: spacing.xs },
  labels: { paddingHorizontal: spacing.lg, gap: spacing.xxs },
  // The message takes some of the room that the birds will fill.
  emptyMessage: { marginBottom: -spacing.xxl },
});
