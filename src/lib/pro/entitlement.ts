import * as v from 'valibot';

import { parseJson } from '../json/parse-json';
import { DAY_MS } from '../time/units';

export const ENTITLEMENT_CACHE_KEY = 'entitlement';
const CACHE_LIFETIME_MS = 30 * DAY_MS;

const entitlementSchema = v.object({
  isPro: v.boolean(),
  productId: v.nullable(v.string()),
  verifiedAt: v.number(),
});

/** The store's answer to a purchase, a restore or an entitlement request. */
export type BillingEntitlement = v.InferOutput<typeof entitlementSchema>;
export type Entitlement = BillingEntitlement & { source: 'store' | 'cache' };

/** Returns `null` when `json` is absent or corrupt. */
export function parseCachedEntitlement(json: string | null): Entitlement | null {
  const entitlement = parseJson(json, entitlementSchema);
  return entitlement ? { ...entitlement, source: 'cache' } : null;
}

/**
 * Trusts `entitlement` for 30 days on either side of `verifiedAt`: a clock correction does not
 * revoke Pro, and a clock set far backwards does not extend it.
 */
export function hasProAccess(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.isPro) return false;
  return Math.abs(now - entitlement.verifiedAt) <= CACHE_LIFETIME_MS;
}
