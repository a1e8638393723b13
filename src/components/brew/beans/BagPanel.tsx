import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, moduleColors, spacing } from '@/constants/theme';
import { sumUsedCoffeeG } from '@/db/brew/beans';
import type { Bean } from '@/db/schema/brew';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';
import { formatAmount, formatRemainingCoffee, formatRoastAge, joinDetails } from '@/i18n/brew-text';
import { getRemainingG } from '@/lib/brew/beans/bag';

import { BAG_ARTWORK } from '../drawings/artwork';
import { LineDrawing } from '../drawings/LineDrawing';

/** `doseG` estimates the number of brews left. */
type Props = { bean: Bean; doseG: number | undefined };

export function BagPanel({
  bean: { id, roaster, roastDate, bagWeightG },
  doseG,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useViewport();
  const todayKey = useTodayKey();
  const usedG = useQuery(sumUsedCoffeeG, id);

  function describeStock(): string {
    if (bagWeightG === null) return t('brew.beans.used', { amount: formatAmount(usedG, 'g') });
    const remainingG = getRemainingG(bagWeightG, usedG);
    const count = doseG ? Math.floor(remainingG / doseG) : 0;
    return joinDetails(
      formatRemainingCoffee(remainingG),
      count > 0 ? t('brew.beans.remainingBrews', { count }) : null,
    );
  }

  return (
    <BlurSurface style={[styles.panel, !isLargeText && styles.row]}>
      <View>
        <LineDrawing artwork={BAG_ARTWORK} size={isCompact ? 64 : 88} />
      </View>
      <View style={[styles.details, !isLargeText && styles.rowDetails]}>
        {roaster !== null && (
          <Text variant="label" numberOfLines={1}>
            {roaster}
          </Text>
        )}
        <Text variant={isCompact ? 'button' : 'bodyStrong'} color={colors.text}>
          {roastDate ? formatRoastAge(roastDate, todayKey) : t('brew.beans.noRoastDate')}
        </Text>
        {bagWeightG !== null && (
          <ProgressBar
            label={t('brew.beans.remainingLabel')}
            value={getRemainingG(bagWeightG, usedG)}
            total={bagWeightG}
            color={moduleColors.brew}
            isContinuous
          />
        )}
        <Text variant="footnote">{describeStock()}</Text>
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.sm },
  details: { gap: spacing.sm },
  rowDetails: { flex: 1 },
});
