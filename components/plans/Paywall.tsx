import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaywallHero } from '~/components/plans/PaywallHero';
import { ProductList } from '~/components/plans/ProductList';
import { PurchaseButton } from '~/components/plans/PurchaseButton';
import { Banner, Button, ListGroup, ListRow, Note, Screen } from '~/components/ui';
import { REFERRAL_DAY_COUNT } from '~/domain/account/codes';
import { listOfferedProductIds, type ProductId } from '~/domain/account/entitlement';
import { useBillingRequest, useProducts } from '~/hooks/account/useBilling';
import { useEntitlement } from '~/hooks/account/usePlan';
import { useGoBack } from '~/hooks/useGoBack';

/** A purchase or restore that succeeds closes the screen, so it has no banner. */
const OUTCOME_TONES = {
  purchased: null,
  restored: null,
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  unavailable: 'warning',
  failed: 'danger',
} as const;

export function Paywall() {
  const { t } = useTranslation();
  const router = useRouter();
  const entitlement = useEntitlement();
  const productsQuery = useProducts();
  const request = useBillingRequest(useGoBack());
  const [selectedId, setSelectedId] = useState<ProductId>();

  const products = listOfferedProductIds(entitlement).flatMap(
    (productId) => productsQuery.data?.find(({ id }) => id === productId) ?? []
  );
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  const isRestoring = request.isPending && request.variables === 'restore';
  const outcome = request.isError ? 'failed' : request.data;
  const outcomeTone = outcome && OUTCOME_TONES[outcome];

  const footer = (outcomeTone || selectedProduct) && (
    <>
      {outcomeTone && <Banner tone={outcomeTone} message={t(`plans.outcomes.${outcome}`)} />}
      {selectedProduct && (
        <PurchaseButton
          product={selectedProduct}
          isLoading={request.isPending && !isRestoring}
          disabled={isRestoring}
          onPress={() => request.mutate(selectedProduct.id)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('plans.paywall.title')} leading="close" footer={footer}>
      <PaywallHero />
      {entitlement.plan !== 'max' && (
        <ProductList
          products={products}
          isLoading={productsQuery.isFetching}
          selectedId={selectedProduct?.id}
          onSelect={setSelectedId}
          onRetry={() => productsQuery.refetch()}
        />
      )}
      {entitlement.plan === 'pro' && entitlement.isPurchased && (
        <Note text={t('plans.paywall.manageNote')} />
      )}
      {!entitlement.isPurchased && (
        <ListGroup>
          <ListRow
            icon="gift-outline"
            title={t('plans.paywall.inviteInstead', { count: REFERRAL_DAY_COUNT })}
            subtitle={t('plans.paywall.inviteInsteadHint')}
            onPress={() => router.navigate('/referrals')}
          />
        </ListGroup>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Button
          variant="text"
          size="small"
          label={t('plans.paywall.restore')}
          isLoading={isRestoring}
          disabled={request.isPending && !isRestoring}
          onPress={() => request.mutate('restore')}
        />
        <Button
          variant="text"
          size="small"
          label={t('account.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
      </View>
    </Screen>
  );
}
