import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductOption } from '~/components/plans/ProductOption';
import { Banner, Skeleton } from '~/components/ui';
import type { ProductId } from '~/domain/account/entitlement';
import type { Product } from '~/types/billing';

interface ProductListProps {
  products: Product[];
  isLoading: boolean;
  selectedId: ProductId | undefined;
  onSelect(productId: ProductId): void;
  onRetry(): void;
}

export function ProductList({ products, isLoading, selectedId, ...handlers }: ProductListProps) {
  const { t } = useTranslation();

  if (isLoading) return <Skeleton count={3} />;
  if (products.length === 0) {
    return (
      <Banner
        icon="store-off-outline"
        title={t('plans.paywall.unavailableTitle')}
        message={t('plans.paywall.unavailableMessage')}
        actionLabel={t('common.actions.retry')}
        onPress={handlers.onRetry}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('plans.paywall.choose')} className="gap-2">
      {products.map((product) => (
        <ProductOption
          key={product.id}
          product={product}
          isSelected={product.id === selectedId}
          onSelect={() => handlers.onSelect(product.id)}
        />
      ))}
    </View>
  );
}
