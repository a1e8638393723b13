import { SECOND_MS } from '@/lib/time/units';

import { BillingError, type BillingErrorCode } from './billing';

const BILLING_TIMEOUT_MS = 15 * SECOND_MS;

export type BillingFailure = BillingErrorCode | 'timeout';

type BillingResult<Value> = { status: 'answered'; value: Value } | { status: BillingFailure };

/** Waits at most `BILLING_TIMEOUT_MS` for `request`, which keeps running afterward. Never rejects. */
export function settleBillingRequest<Value>(
  request: Promise<Value>,
  logError: (error: unknown) => void,
): Promise<BillingResult<Value>> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve({ status: 'timeout' }), BILLING_TIMEOUT_MS);
    request
      .then((value) => resolve({ status: 'answered', value }))
      .catch((error: unknown) => {
        if (!(error instanceof BillingError)) logError(error);
        resolve({ status: error instanceof BillingError ? error.code : 'refused' });
      })
      .finally(() => clearTimeout(timeout));
  });
}
