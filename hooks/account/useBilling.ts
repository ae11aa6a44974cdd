import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useToast } from '~/contexts/ToastContext';
import type { ProductId } from '~/domain/account/entitlement';
import { useRequest } from '~/hooks/account/useRequest';
import {
  type BillingOutcome,
  purchaseProduct,
  recordPendingPurchase,
  restorePurchase,
} from '~/services/account/purchases';
import { hasErrorCode, reportUnexpectedError } from '~/services/apiClient';
import { formatRequestError } from '~/utils/formatRequestError';

export function useProducts() {
  const { billing } = useAccountStore().adapters;
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), gcTime: 0 });
}

/** `mutate` takes the product to buy, or `restore`. */
export function useBillingRequest(onEntitled: () => void) {
  const store = useAccountStore();
  const { t } = useTranslation();
  const { showToast } = useToast();

  // Any failure except `invalid_receipt` is retried by the next account sync, without a message.
  function handleRecordingError(error: unknown) {
    reportUnexpectedError(store.adapters, error);
    if (hasErrorCode(error, 'invalid_receipt')) {
      showToast({ message: formatRequestError(error, t), tone: 'error' });
    }
  }

  function handleOutcome(outcome: BillingOutcome) {
    if (outcome !== 'purchased' && outcome !== 'restored') return;
    store.adapters.device.playSuccessHaptic();
    showToast({ message: t(`plans.outcomes.${outcome}`) });
    recordPendingPurchase(store).catch(handleRecordingError);
    onEntitled();
  }

  return useRequest(
    (target: ProductId | 'restore') =>
      target === 'restore' ? restorePurchase(store) : purchaseProduct(store, target),
    handleOutcome
  );
}
