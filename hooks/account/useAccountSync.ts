import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { useDialog } from '~/contexts/DialogContext';
import { useToast } from '~/contexts/ToastContext';
import { REFERRAL_DAY_COUNT } from '~/domain/account/codes';
import type { Workplace } from '~/domain/workplaces/workplace';
import { useHasProAccess } from '~/hooks/account/usePlan';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { ReferralOutcome } from '~/services/account/referrals';
import { type AccountSyncResult, syncAccount } from '~/services/account/syncAccount';
import { formatRequestError } from '~/utils/formatRequestError';
import { formatWorkplaceList } from '~/utils/formatWorkplaceList';

function useShowSyncResult() {
  const { t } = useTranslation();
  const router = useRouter();
  const { choose, confirm } = useDialog();
  const { showToast } = useToast();
  const cancelLabel = t('common.actions.close');

  async function showReferralOutcome({ rejection }: ReferralOutcome) {
    if (!rejection) {
      showToast({ message: t('account.referrals.claimed', { count: REFERRAL_DAY_COUNT }) });
      return;
    }
    const message = formatRequestError(rejection, t);
    await choose({
      title: t('account.referrals.rejectedTitle'),
      message,
      choices: [],
      cancelLabel,
    });
  }

  async function showDowngrade(workplaces: Workplace[]) {
    const isConfirmed = await confirm({
      title: t('plans.downgrade.title'),
      message: t('plans.downgrade.message', { names: formatWorkplaceList(workplaces) }),
      confirmLabel: t('plans.downgrade.seePlans'),
      cancelLabel,
    });
    if (isConfirmed) router.navigate('/paywall');
  }

  return async ({ referral, archivedWorkplaces }: AccountSyncResult) => {
    if (referral) await showReferralOutcome(referral);
    if (archivedWorkplaces.length > 0) await showDowngrade(archivedWorkplaces);
  };
}

/** Syncs at launch, on foreground, and when the network or Pro access changes. One at a time. */
export function useAccountSync(): void {
  const store = useAccountStore();
  const isOnline = useIsOnline();
  const hasProAccess = useHasProAccess();
  const showSyncResult = useShowSyncResult();

  const { mutate: startSync } = useMutation({
    scope: { id: 'accountSync' },
    mutationFn: () => syncAccount(store),
    onSuccess(result) {
      // Not returned, because an open dialog must not delay the next sync.
      showSyncResult(result);
    },
  });

  useEffect(() => startSync(), [startSync, isOnline, hasProAccess]);
  useEffect(() => store.adapters.device.onForeground(() => startSync()), [store, startSync]);
}
