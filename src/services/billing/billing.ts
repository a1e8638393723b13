import type { BillingEntitlement } from '@/lib/pro/entitlement';

export type BillingErrorCode = 'cancelled' | 'offline' | 'refused';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request failed with code ${code}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The app store. Every method rejects with a `BillingError`. */
export type Billing = {
  /** Resolves to the localized price, or to `null` when no product is on sale. */
  getProduct: () => Promise<string | null>;
  buy: () => Promise<BillingEntitlement>;
  restore: () => Promise<BillingEntitlement>;
  getEntitlement: () => Promise<BillingEntitlement>;
};
