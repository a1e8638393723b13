import type { Href } from 'expo-router';
import { useStore } from 'zustand';

import { useNavigate } from '@/hooks/navigation/use-navigate';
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
  const navigate = useNavigate();
  return (reason, action) => {
    if (entitlementStore.getState().isPro) {
      action();
      return;
    }
    pendingActionStore.getState().setAction(action);
    navigate({ pathname: '/paywall', params: { reason } });
  };
}

/** Returns `requirePro` for the action of opening `href`. */
export function useOpenProRoute(): (reason: PaywallReason, href: Href) => void {
  const requirePro = useRequirePro();
  const navigate = useNavigate();
  return (reason, href) => requirePro(reason, () => navigate(href));
}
