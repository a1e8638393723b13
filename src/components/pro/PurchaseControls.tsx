import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useProduct } from '@/hooks/pro/use-product';
import { usePurchase } from '@/hooks/pro/use-purchase';
import type { PurchaseFailure, PurchaseMethod } from '@/stores/pro/request-purchase';

import { BuyButton } from './BuyButton';
import { FailureNotice } from './FailureNotice';

/** The Paywall's footer for a free user: the last failure, Buy or Retry, and Restore. */
export function PurchaseControls(): ReactNode {
  const { t } = useTranslation();
  const { product, reloadProduct } = useProduct();
  const [purchaseFailure, setPurchaseFailure] = useState<PurchaseFailure | null>(null);
  const { pendingMethod, startPurchase } = usePurchase(setPurchaseFailure);

  const productFailure = product.status === 'failed' ? product.failure : null;
  const failure = purchaseFailure ?? productFailure;
  const shouldRetryProduct = productFailure === 'offline' || productFailure === 'timeout';

  function sendRequest(method: PurchaseMethod): void {
    setPurchaseFailure(null);
    void startPurchase(method);
  }

  function retryProduct(): void {
    setPurchaseFailure(null);
    reloadProduct();
  }

  return (
    <>
      {failure && <FailureNotice failure={failure} />}
      <View style={styles.buttons}>
        {shouldRetryProduct ? (
          <Button label={t('common.retry')} symbol={icons.repeat} onPress={retryProduct} />
        ) : (
          <BuyButton
            product={product}
            isBuying={pendingMethod === 'buy'}
            isDisabled={pendingMethod === 'restore'}
            onPress={() => sendRequest('buy')}
          />
        )}
        <Button
          variant="text"
          label={t(pendingMethod === 'restore' ? 'paywall.restoring' : 'paywall.restore')}
          isLoading={pendingMethod === 'restore'}
          isDisabled={pendingMethod === 'buy'}
          onPress={() => sendRequest('restore')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xs } });
