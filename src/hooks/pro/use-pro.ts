import { router, type Href } from 'expo-router';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { PaywallReason } from '@/lib/pro/paywall-reasons';

export function useIsPro(): boolean {
  return useStore(useRuntime().entitlementStore, (state) => state.isPro);
}

/**
 * Returns `requirePro`, which runs `action` at once for a Pro user. For a free user it opens the
 * Paywall, which closes and runs `action` after a purchase.
 */
export function useRequirePro(): (reason: PaywallReason, action: () => void) => void {
  const { entitlementStore, pendingActionStore } = useRuntime();
  return (reason, action) => {
    if (entitlementStore.getState().isPro) {
      action();
      return;
    }
    pendingActionStore.getState().setAction(action);
    router.navigate({ pathname: '/paywall', params: { reason } });
  };
}

/** Returns `requirePro` for the action of opening `href`. */
export function useOpenProRoute(): (reason: PaywallReason, href: Href) => void {
  const requirePro = useRequirePro();
  return (reason, href) => requirePro(reason, () => router.navigate(href));
}
