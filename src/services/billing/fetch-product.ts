import type { Billing } from './billing';
import { settleBillingRequest } from './settle-billing-request';

export type ProductResult =
  | { status: 'available'; price: string }
  | { status: 'failed'; failure: 'unavailable' | 'offline' | 'timeout' };

/** Fetches Pro's price. Never rejects. */
export async function fetchProduct(
  billing: Billing,
  logError: (error: unknown) => void,
): Promise<ProductResult> {
  const result = await settleBillingRequest(billing.getProduct(), logError);
  if (result.status === 'answered' && result.value !== null)
    return { status: 'available', price: result.value };
  if (result.status === 'offline' || result.status === 'timeout')
    return { status: 'failed', failure: result.status };
  return { status: 'failed', failure: 'unavailable' };
}
