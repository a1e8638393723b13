import { BillingError, type Billing } from './billing';

function rejectRequest(): Promise<never> {
  return Promise.reject(new BillingError('refused'));
}

/** The `Billing` of a build that is connected to no store. It never grants Pro. */
export const unavailableBilling: Billing = {
  getProduct: () => Promise.resolve(null),
  buy: rejectRequest,
  restore: rejectRequest,
  getEntitlement: rejectRequest,
};
