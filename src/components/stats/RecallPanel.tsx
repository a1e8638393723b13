import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { ListRow } from '@/components/ui/lists/ListRow';
import { moduleColors, spacing } from '@/constants/theme';
import { getReviewTotals } from '@/db/stats/stats';
import { useQuery } from '@/hooks/runtime/use-query';
import { getPercent } from '@/lib/number/get-percent';

/** The share of review grades other than Again. Renders nothing before the first grade. */
export function RecallPanel(): ReactNode {
  const { t } = useTranslation();
  const { answerCount, correctCount } = useQuery(getReviewTotals);
  if (answerCount === 0) return null;

  const title = t('stats.recall.title');
  const percent = getPercent(correctCount, answerCount);
  return (
    <BlurSurface>
      <ListRow
        title={title}
        subtitle={t('stats.recall.detail', { correctCount, count: answerCount })}
        trailing={<Text variant="heading">{t('common.percent', { percent })}</Text>}
      />
      <View style={styles.progress}>
        <ProgressBar label={title} value={percent} total={100} color={moduleColors.study} />
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
