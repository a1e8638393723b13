import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PanelHeading } from '@/components/ui/content/PanelHeading';
import { Text } from '@/components/ui/content/Text';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, moduleColors, spacing } from '@/constants/theme';
import { sumFocusByLabel } from '@/db/focus/focus-sessions';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { describeDuration } from '@/i18n/timer-text';
import { getDayStart } from '@/lib/time/day-key';

const DAY_COUNT = 30;
const MAX_LABEL_COUNT = 6;

/** The largest labels, then the rest. Renders nothing until a session has a label. */
export function FocusLabelsPanel(): ReactNode {
  const { t } = useTranslation();
  const totals = useQuery(sumFocusByLabel, getDayStart(useTodayKey(), 1 - DAY_COUNT));
  const largestTotals = totals.filter(({ label }) => label !== null).slice(0, MAX_LABEL_COUNT);
  if (largestTotals.length === 0) return null;

  const otherSec = totals
    .filter((total) => !largestTotals.includes(total))
    .reduce((sum, { totalSec }) => sum + totalSec, 0);
  const rows =
    otherSec > 0 ? [...largestTotals, { label: null, totalSec: otherSec }] : largestTotals;
  const maxSec = Math.max(...rows.map(({ totalSec }) => totalSec));
  return (
    <BlurSurface isPadded>
      <PanelHeading
        title={t('focus.stats.labelsTitle')}
        detail={t('focus.stats.labelsPeriod', { dayCount: DAY_COUNT })}
      />
      {rows.map(({ label, totalSec }) => {
        const name = label ?? t('focus.stats.otherLabels');
        return (
          <View key={label ?? ''} style={styles.row}>
            <View style={styles.labels}>
              <Text variant="secondary" color={colors.text} numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <Text variant="caption">{describeDuration(totalSec)}</Text>
            </View>
            <View aria-hidden>
              <ProgressBar
                label={name}
                value={totalSec}
                total={maxSec}
                color={label ? moduleColors.focus : colors.textTertiary}
                isContinuous
              />
            </View>
          </View>
        );
      })}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
});
