import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { PaywallReason } from '@/lib/pro/paywall-reasons';

export function useIsPro(): boolean {
  return useStore(useRuntime().entitlementStore, (state) => state.isPro);
}

/**
 * Returns `requirePro`, which runs `action` at once for a Pro user. For a free user it opens the
 * Paywall, and runs `action` on return if the user has Pro by then. The caller must stay mounted.
 */
export function useRequirePro(): (reason: PaywallReason, action: () => void) => void {
  const { entitlementStore } = useRuntime();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (entitlementStore.getState().isPro) pendingAction?.();
    }, [entitlementStore]),
  );

  return (reason, action) => {
    if (entitlementStore.getState().isPro) {
      action();
      return;
    }
    pendingActionRef.current = action;
    router.navigate({ pathname: '/paywall', params: { reason } });
  };
}

/**
 * Returns `openProRoute`, which opens `href` for a Pro user. For a free user it opens the Paywall,
 * which continues to `href` after a purchase, whether or not the caller is still mounted.
 */
export function useOpenProRoute(): (reason: PaywallReason, href: string) => void {
  const isPro = useIsPro();
  return (reason, href) =>
    router.navigate(isPro ? href : { pathname: '/paywall', params: { reason, nextHref: href } });
}
