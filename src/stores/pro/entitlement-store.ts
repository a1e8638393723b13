import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  ENTITLEMENT_CACHE_KEY,
  hasProAccess,
  parseCachedEntitlement,
  type Entitlement,
  type BillingEntitlement,
} from '@/lib/pro/entitlement';
import { BillingError } from '@/services/billing/billing';
import type { Services } from '@/services/services';

type EntitlementState = {
  entitlement: Entitlement | null;
  /** The one entitlement check for the card limit, review, brewing and premium sounds. */
  isPro: boolean;
  /** Replaces the entitlement and its cache with the store's answer. */
  applyEntitlement: (billingEntitlement: BillingEntitlement) => void;
  /** Revokes Pro when the cache has expired. */
  checkExpiry: () => void;
  /** Asks the store. When the store cannot answer, the cache stays in effect. */
  verifyEntitlement: () => Promise<void>;
};

export type EntitlementStore = StoreApi<EntitlementState>;

export async function readCachedEntitlement({
  keyValueStorage,
  logError,
}: Pick<Services, 'keyValueStorage' | 'logError'>): Promise<Entitlement | null> {
  try {
    return parseCachedEntitlement(await keyValueStorage.getItem(ENTITLEMENT_CACHE_KEY));
  } catch (error) {
    logError(error);
    return null;
  }
}

export function createEntitlementStore(
  services: Services,
  cachedEntitlement: Entitlement | null,
): EntitlementStore {
  const { billing, clock, keyValueStorage, logError } = services;

  return createStore<EntitlementState>((set, get) => ({
    entitlement: cachedEntitlement,
    isPro: hasProAccess(cachedEntitlement, clock.now()),
    applyEntitlement(billingEntitlement) {
      set({
        entitlement: { ...billingEntitlement, source: 'store' },
        isPro: billingEntitlement.isPro,
      });
      keyValueStorage
        .setItem(ENTITLEMENT_CACHE_KEY, JSON.stringify(billingEntitlement))
        .catch(logError);
    },
    checkExpiry: () => set({ isPro: hasProAccess(get().entitlement, clock.now()) }),
    async verifyEntitlement() {
      const entitlementAtRequest = get().entitlement;
      try {
        const billingEntitlement = await billing.getEntitlement();
        // A purchase that completed during the request is newer than this response.
        if (get().entitlement === entitlementAtRequest) get().applyEntitlement(billingEntitlement);
      } catch (error) {
        if (!(error instanceof BillingError)) logError(error);
      }
    },
  }));
}
