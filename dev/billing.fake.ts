import type { BillingEntitlement } from '@/lib/pro/entitlement';
import { BillingError, type Billing } from '@/services/billing/billing';
import type { Services } from '@/services/services';

export const BILLING_OUTCOMES = [
  'succeed',
  'cancelled',
  'timeout',
  'refused',
  'offline',
  'unavailable',
] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const SANDBOX_PRODUCT_ID = 'nuthatch.pro.sandbox';
const SANDBOX_PRICE = '$19.99';

export type FakeBilling = Billing & {
  getOutcome: () => BillingOutcome;
  setOutcome: (outcome: BillingOutcome) => void;
  /** Sets whether the store account owns Pro. `false` simulates a lapse. */
  setOwnership: (isOwned: boolean) => void;
  /** Lets the requests that the `timeout` outcome left pending succeed. */
  resolvePendingRequests: () => void;
};

export function createFakeBilling(
  clock: Services['clock'],
  isInitiallyOwned: boolean | Promise<boolean>,
): FakeBilling {
  let outcome: BillingOutcome = 'succeed';
  let ownership = isInitiallyOwned;
  const pendingResolvers: (() => void)[] = [];

  async function connectToStore(): Promise<void> {
    if (outcome === 'offline') throw new BillingError('offline');
    if (outcome === 'unavailable') throw new BillingError('refused');
    if (outcome === 'timeout') await new Promise<void>((resolve) => pendingResolvers.push(resolve));
  }

  async function authorizeAccount(): Promise<void> {
    await connectToStore();
    if (outcome === 'cancelled' || outcome === 'refused') throw new BillingError(outcome);
  }

  async function buildEntitlement(): Promise<BillingEntitlement> {
    const isPro = await ownership;
    return { isPro, productId: isPro ? SANDBOX_PRODUCT_ID : null, verifiedAt: clock.now() };
  }

  return {
    getProduct: () => connectToStore().then(() => SANDBOX_PRICE),
    getEntitlement: () => connectToStore().then(buildEntitlement),
    restore: () => authorizeAccount().then(buildEntitlement),
    async buy() {
      await authorizeAccount();
      ownership = true;
      return buildEntitlement();
    },
    getOutcome: () => outcome,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setOwnership(isOwned) {
      ownership = isOwned;
    },
    resolvePendingRequests: () => pendingResolvers.splice(0).forEach((resolve) => resolve()),
  };
}
