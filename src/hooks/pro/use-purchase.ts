import { useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import {
  requestPurchase,
  type PurchaseFailure,
  type PurchaseMethod,
} from '@/stores/pro/request-purchase';

type Purchase = {
  pendingMethod: PurchaseMethod | null;
  /** Does nothing while a request is pending. */
  startPurchase: (method: PurchaseMethod) => Promise<void>;
};

export function usePurchase(onFailure: (failure: PurchaseFailure) => void): Purchase {
  const runtime = useRuntime();
  const [pendingMethod, setPendingMethod] = useState<PurchaseMethod | null>(null);

  const startPurchase = useSingleFlight(async (method: PurchaseMethod) => {
    setPendingMethod(method);
    const failure = await requestPurchase(runtime, method);
    setPendingMethod(null);
    if (failure) onFailure(failure);
  });

  return { pendingMethod, startPurchase };
}
