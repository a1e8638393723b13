import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { TaskRow } from '@/components/ui/lists/TaskRow';
import { colors, spacing } from '@/constants/theme';
import { countAllCards } from '@/db/cards/cards';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useRestorePurchases } from '@/hooks/pro/use-restore-purchases';
import { useQuery } from '@/hooks/runtime/use-query';
import { FREE_CARD_LIMIT } from '@/lib/limits';

function openPaywall(): void {
  router.navigate({ pathname: '/paywall', params: { reason: 'general' } });
}

export function PlanSection(): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const cardCount = useQuery(countAllCards);
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const isLimitReached = !isPro && cardCount >= FREE_CARD_LIMIT;
  const usage = isPro
    ? t('settings.pro.unlimitedUsage', { cardCount })
    : t('settings.pro.limitedUsage', { cardCount, limit: FREE_CARD_LIMIT });

  return (
    <ListSection
      title={t('settings.pro.title')}
      footnote={isLimitReached ? t('settings.pro.limitReached') : undefined}
    >
      <ListRow
        title={t(isPro ? 'settings.pro.name' : 'settings.pro.freePlan')}
        value={t(isPro ? 'settings.pro.active' : 'settings.pro.seePro')}
        onPress={openPaywall}
      />
      <View>
        <ListRow title={t('settings.pro.cardsUsed')} value={usage} onPress={openPaywall} />
        {!isPro && (
          <View style={styles.usageBar}>
            <ProgressBar
              label={t('settings.pro.cardsUsed')}
              value={cardCount}
              total={FREE_CARD_LIMIT}
              color={isLimitReached ? colors.warning : undefined}
            />
          </View>
        )}
      </View>
      <TaskRow
        title={t('settings.pro.restore')}
        isLoading={isRestoring}
        onPress={restorePurchases}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  usageBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
