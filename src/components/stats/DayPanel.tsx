import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { Grid } from '@/components/ui/layout/Grid';
import { spacing } from '@/constants/theme';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';
import { parseDayKey } from '@/lib/time/day-key';

import type { DayMetric } from './day-metrics';
import { ModuleDot } from './ModuleDot';

type Props = { dayKey: string; metrics: DayMetric[] };

/** The selected day's metrics. Their colored labels are also the calendar's legend. */
export function DayPanel({ dayKey, metrics }: Props): ReactNode {
  const { formatDate } = useLocale();
  const { isTablet, isLargeText } = useViewport();
  const columnCount = isTablet ? metrics.length : 2;

  return (
    <BlurSurface isPadded>
      <Text role="heading" variant="bodyStrong">
        {formatDate(parseDayKey(dayKey), 'weekdayMonthDay')}
      </Text>
      <Grid columnCount={isLargeText ? 1 : columnCount}>
        {metrics.map(({ moduleId, hasActivity, label, value }) => (
          <View key={moduleId} accessible role="group" aria-label={`${label}: ${value}`}>
            <View style={styles.legendItem}>
              <ModuleDot moduleId={moduleId} diameter={spacing.sm} />
              <Text variant="caption">{label}</Text>
            </View>
            <Text variant={hasActivity ? 'bodyStrong' : 'secondary'} style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Grid>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { marginLeft: spacing.lg },
});
