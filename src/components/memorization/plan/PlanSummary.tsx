import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MasteryRing } from '@/components/study/mastery/MasteryRing';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { countWordsByMastery, type Plan } from '@/lib/memorization/plan';
import { getKnownPercent, sumMasteryCounts } from '@/lib/study/mastery';

type Props = { title: string; plan: Plan };

export function PlanSummary({ title, plan }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const counts = countWordsByMastery(plan);

  return (
    <BlurSurface style={[styles.panel, !isLargeText && styles.widePanel]}>
      <MasteryRing counts={counts} diameter={68}>
        <Text variant="button" maxFontSizeMultiplier={1}>
          {t('common.percent', { percent: getKnownPercent(counts) })}
        </Text>
      </MasteryRing>
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2} isCentered={isLargeText}>
          {title}
        </Text>
        <Text variant="footnote" isCentered={isLargeText}>
          {t('memorize.plan.knownWords', {
            knownCount: counts.known,
            count: sumMasteryCounts(counts),
          })}
        </Text>
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  widePanel: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexShrink: 1, gap: spacing.xxs },
});
