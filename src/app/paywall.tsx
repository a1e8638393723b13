import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BenefitList } from '@/components/pro/BenefitList';
import { PaywallHeading } from '@/components/pro/PaywallHeading';
import { PurchaseControls } from '@/components/pro/PurchaseControls';
import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { FREE_CARD_LIMIT } from '@/lib/limits';
import { parsePaywallReason } from '@/lib/pro/paywall-reasons';

export default function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const reason = parsePaywallReason(useLocalSearchParams().reason);
  const goBack = useGoBack();
  const { entitlementStore, pendingActionStore, toastStore } = useRuntime();
  const isFocused = useIsScreenFocused();
  const isPro = useIsPro();
  // An owner whose cache has expired is confirmed, not welcomed.
  const [wasOwner] = useState(entitlementStore.getState().entitlement?.isPro);
  const proState = wasOwner ? 'alreadyPro' : 'success';

  const finishPurchase = useEffectEvent(() => {
    // With no feature to continue to, the success state replaces the success toast.
    if (reason === 'general') {
      toastStore.getState().dismissToast();
      return;
    }
    goBack();
    pendingActionStore.getState().runAction();
  });
  useEffect(() => {
    if (isPro && isFocused) finishPurchase();
  }, [isPro, isFocused]);
  // Closing without a purchase drops the action.
  useEffect(() => pendingActionStore.getState().clearAction, [pendingActionStore]);

  return (
    <Screen
      header={
        <IconButton
          symbol={icons.close}
          label={t('common.close')}
          onPress={goBack}
          style={styles.closeButton}
        />
      }
      footer={isPro ? <Button label={t('common.done')} onPress={goBack} /> : <PurchaseControls />}
    >
      <ScrollContent contentStyle={styles.content}>
        {isPro ? (
          <PaywallHeading
            title={t(`paywall.${proState}.title`)}
            message={t(`paywall.${proState}.message`)}
          />
        ) : (
          <PaywallHeading
            title={t('paywall.title')}
            message={t(`paywall.reasons.${reason}`, { limit: FREE_CARD_LIMIT })}
          />
        )}
        <BenefitList />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: 'flex-end', marginTop: spacing.md, marginRight: sizes.screenMargin },
  content: { justifyContent: 'flex-end' },
});
