import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useToast } from '~/contexts/ToastContext';
import { REFERRAL_DAY_COUNT } from '~/domain/account/codes';
import { useRequest } from '~/hooks/account/useRequest';
import { claimReferral, refreshInvite } from '~/services/account/referrals';

/** Refreshes the stored account, which `useAccount` reads. */
export function useInviteRefresh() {
  const store = useAccountStore();
  return useQuery({ queryKey: ['invite'], queryFn: () => refreshInvite(store).then(() => null) });
}

export function useReferralClaim(onClaimed: () => void) {
  const store = useAccountStore();
  const { t } = useTranslation();
  const { showToast } = useToast();

  return useRequest(
    (code: string) => claimReferral(store, code),
    () => {
      store.adapters.device.playSuccessHaptic();
      showToast({ message: t('account.referrals.claimed', { count: REFERRAL_DAY_COUNT }) });
      onClaimed();
    }
  );
}
