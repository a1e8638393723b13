import { Redirect, useUnstableGlobalHref } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsPro } from '@/hooks/use-pro';
import type { PaywallReason } from '@/lib/pro/paywall-reasons';

type Props = { reason: PaywallReason; children: ReactNode };

function PaywallRedirect({ reason }: Pick<Props, 'reason'>): ReactNode {
  const nextHref = useUnstableGlobalHref();
  return <Redirect href={{ pathname: '/paywall', params: { reason, nextHref } }} />;
}

/** Replaces a Pro route with the Paywall for a free user. A purchase continues to the route. */
export function ProGuard({ reason, children }: Props): ReactNode {
  return useIsPro() ? children : <PaywallRedirect reason={reason} />;
}
