import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { colors, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';

import { StreakChip } from './StreakChip';

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { isCompact } = useViewport();
  const now = useNow();

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="secondary" color={colors.text}>
          {formatDate(now, 'weekdayMonthDay')}
        </Text>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {t(`home.greeting.${getDayPeriod(now)}`)}
        </Text>
      </View>
      <StreakChip />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  labels: { flexShrink: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
