import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import type { Product } from '@/hooks/pro/use-product';

type Props = { product: Product; isBuying: boolean; isDisabled: boolean; onPress: () => void };

export function BuyButton({ product, isBuying, isDisabled, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  if (product.status === 'loading')
    return <Button label={t('paywall.loadingPrice')} isLoading onPress={onPress} />;
  if (product.status === 'failed')
    return <Button label={t('paywall.notOnSale')} isDisabled onPress={onPress} />;
  if (isBuying) return <Button label={t('paywall.buying')} isLoading onPress={onPress} />;
  return (
    <Button
      label={t('paywall.buy', { price: product.price })}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
