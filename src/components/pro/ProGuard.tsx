import { router, useFocusEffect, useUnstableGlobalHref } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { UnsavedWorkContext } from '@/hooks/navigation/use-unsaved-work';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useRegistrationCount } from '@/hooks/ui/use-registration-count';
import type { PaywallReason } from '@/lib/pro/paywall-reasons';

type Props = { reason: PaywallReason; children: ReactNode };

function PaywallRedirect({ reason }: Pick<Props, 'reason'>): ReactNode {
  const { pendingActionStore } = useRuntime();
  const guardedHref = useUnstableGlobalHref();
  useFocusEffect(
    useCallback(() => {
      pendingActionStore.getState().setAction(() => router.navigate(guardedHref));
      const paywallHref = { pathname: '/paywall', params: { reason } };
      if (router.canDismiss()) {
        // Each guarded screen below this one would open the Paywall again when it closes.
        router.dismissTo('/');
        router.push(paywallHref);
      } else {
        router.replace(paywallHref);
      }
    }, [reason, guardedHref, pendingActionStore]),
  );
  return null;
}

/**
 * Replaces a Pro route with the Paywall for a free user. A purchase continues to the route. After a
 * lapse the route stays for as long as it has an enabled leave guard or an open overlay.
 */
export function ProGuard({ reason, children }: Props): ReactNode {
  const isPro = useIsPro();
  const [unsavedWorkCount, registerWork] = useRegistrationCount();
  if (!isPro && unsavedWorkCount === 0) return <PaywallRedirect reason={reason} />;
  return <UnsavedWorkContext value={registerWork}>{children}</UnsavedWorkContext>;
}
