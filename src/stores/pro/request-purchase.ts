import { i18n } from '@/i18n/i18n';
import { fetchProduct } from '@/services/billing/fetch-product';
import {
  settleBillingRequest,
  type BillingFailure,
} from '@/services/billing/settle-billing-request';
import type { CoreRuntime } from '@/stores/core-runtime';

export type PurchaseMethod = 'buy' | 'restore';
export type PurchaseFailure =
  Exclude<BillingFailure, 'cancelled'> | 'nothingToRestore' | 'unavailable';

/** Applies the store's answer whenever it arrives, and returns whether it grants Pro. */
async function fetchEntitlement(
  { services, entitlementStore, showToast }: CoreRuntime,
  method: PurchaseMethod,
): Promise<boolean> {
  const entitlementAtRequest = entitlementStore.getState().entitlement;
  const billingEntitlement = await services.billing[method]();
  const { entitlement, applyEntitlement } = entitlementStore.getState();

  // A slow restore must not revoke a purchase that completed during the request.
  if (billingEntitlement.isPro || entitlement === entitlementAtRequest)
    applyEntitlement(billingEntitlement);
  if (billingEntitlement.isPro) {
    services.haptics.play('success');
    showToast({ message: i18n.t(`paywall.successToasts.${method}`), tone: 'success' });
  }
  return billingEntitlement.isPro;
}

/** A store that is not connected also rejects with `refused`, but it offers no product. */
async function classifyRejection({ services }: CoreRuntime): Promise<PurchaseFailure> {
  const product = await fetchProduct(services.billing, services.logError);
  return product.status === 'failed' && product.failure === 'unavailable'
    ? 'unavailable'
    : 'refused';
}

/**
 * Buys or restores Pro. Resolves to the failure to present, or to `null` after a success or a
 * cancellation. A success that arrives after the timeout still unlocks Pro. Never rejects.
 */
export async function requestPurchase(
  core: CoreRuntime,
  method: PurchaseMethod,
): Promise<PurchaseFailure | null> {
  const result = await settleBillingRequest(fetchEntitlement(core, method), core.services.logError);
  if (result.status === 'cancelled') return null;
  if (result.status === 'refused') return classifyRejection(core);
  if (result.status !== 'answered') return result.status;
  if (result.value) return null;
  return method === 'restore' ? 'nothingToRestore' : 'refused';
}
