import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/runtime/use-runtime';

import { usePurchase } from './use-purchase';

type RestorePurchases = { isRestoring: boolean; restorePurchases: () => void };

/** Restores Pro outside the Paywall, and reports the outcome in a toast. */
export function useRestorePurchases(): RestorePurchases {
  const { t } = useTranslation();
  const { showToast } = useRuntime();
  const { pendingMethod, startPurchase } = usePurchase((failure) => {
    const title = t(`paywall.failures.${failure}.title`);
    const message = t(`paywall.failures.${failure}.message`);
    showToast({ message: t('paywall.failureToast', { title, message }), tone: 'error' });
  });

  return {
    isRestoring: pendingMethod !== null,
    restorePurchases: () => void startPurchase('restore'),
  };
}
