import { useRef, useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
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
  // The second tap of a double tap can arrive before `pendingMethod` renders.
  const isPendingRef = useRef(false);

  async function startPurchase(method: PurchaseMethod): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingMethod(method);
    const failure = await requestPurchase(runtime, method);
    isPendingRef.current = false;
    setPendingMethod(null);
    if (failure) onFailure(failure);
  }

  return { pendingMethod, startPurchase };
}
