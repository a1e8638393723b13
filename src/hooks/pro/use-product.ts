import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import { settleBillingRequest } from '@/services/billing/settle-billing-request';
import type { Services } from '@/services/services';

export type Product =
  | { status: 'loading' }
  | { status: 'available'; price: string }
  | { status: 'failed'; failure: 'unavailable' | 'offline' | 'timeout' };

async function fetchProduct({ billing, logError }: Services): Promise<Product> {
  const result = await settleBillingRequest(billing.getProduct(), logError);
  if (result.status === 'answered' && result.value !== null)
    return { status: 'available', price: result.value };
  if (result.status === 'offline' || result.status === 'timeout')
    return { status: 'failed', failure: result.status };
  return { status: 'failed', failure: 'unavailable' };
}

/** Fetches Pro's price from the store. */
export function useProduct(): { product: Product; reloadProduct: () => void } {
  const { services } = useRuntime();
  const [product, setProduct] = useState<Product>({ status: 'loading' });
  const isLoading = product.status === 'loading';

  useEffect(() => {
    if (isLoading) void fetchProduct(services).then(setProduct);
  }, [isLoading, services]);

  return { product, reloadProduct: () => setProduct({ status: 'loading' }) };
}
