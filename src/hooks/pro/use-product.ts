import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import { fetchProduct, type ProductResult } from '@/services/billing/fetch-product';
import { settleBillingRequest } from '@/services/billing/settle-billing-request';
import type { CoreRuntime } from '@/stores/core-runtime';

export type Product = ProductResult | { status: 'loading' };

/** Also verifies the entitlement, so that an owner whose cache has expired is not offered Buy. */
async function loadProduct({ services, entitlementStore }: CoreRuntime): Promise<ProductResult> {
  const [product] = await Promise.all([
    fetchProduct(services.billing, services.logError),
    settleBillingRequest(entitlementStore.getState().verifyEntitlement(), services.logError),
  ]);
  return product;
}

/** Fetches Pro's price from the store. */
export function useProduct(): { product: Product; reloadProduct: () => void } {
  const runtime = useRuntime();
  const [product, setProduct] = useState<Product>({ status: 'loading' });
  const isLoading = product.status === 'loading';

  useEffect(() => {
    if (isLoading) void loadProduct(runtime).then(setProduct);
  }, [isLoading, runtime]);

  return { product, reloadProduct: () => setProduct({ status: 'loading' }) };
}
