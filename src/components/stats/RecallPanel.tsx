import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProBadge } from '@/components/pro/ProBadge';
import { Text } from '@/components/ui/content/Text';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { ListRow } from '@/components/ui/lists/ListRow';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { getReviewTotals } from '@/db/stats/stats';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useQuery } from '@/hooks/runtime/use-query';

function RecallContent(): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { answerCount, correctCount } = useQuery(getReviewTotals);
  const rowProps = {
    title: t('stats.recall.title'),
    symbol: icons.bolt,
    symbolColor: moduleColors.study,
  };

  if (!isPro) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('stats.recall.locked')}
        trailing={<ProBadge />}
        hasChevron={false}
        onPress={() => router.navigate({ pathname: '/paywall', params: { reason: 'review' } })}
      />
    );
  }
  if (answerCount === 0) return <ListRow {...rowProps} subtitle={t('stats.recall.empty')} />;

  const percent = Math.round((100 * correctCount) / answerCount);
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={t('stats.recall.detail', { correctCount, count: answerCount })}
        trailing={<Text variant="heading">{t('stats.recall.percent', { percent })}</Text>}
      />
      <View style={styles.progress}>
        <ProgressBar
          label={rowProps.title}
          value={percent}
          total={100}
          color={moduleColors.study}
        />
      </View>
    </>
  );
}

/** The share of review grades other than Again. */
export function RecallPanel(): ReactNode {
  return (
    <BlurSurface>
      <RecallContent />
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
