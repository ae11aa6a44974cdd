import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedAccountCard } from '~/components/signIn/DeletedAccountCard';
import { Banner } from '~/components/ui';
import { usePlatform } from '~/contexts/PlatformContext';
import { useSession } from '~/contexts/SessionContext';
import { REFERRAL_DAY_COUNT } from '~/domain/account/codes';

/** Says why the user was signed out, and which invite the sign-in will claim. */
export function SignInBanners() {
  const { t } = useTranslation();
  const { deviceStore } = usePlatform().adapters;
  const { signOutReason = 'requested' } = useSession();
  const deletedAccountId = deviceStore.get('deletedAccountId');
  const [inviteCode, setInviteCode] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => setInviteCode(deviceStore.get('pendingInviteCode')), [deviceStore])
  );

  return (
    <>
      {deletedAccountId !== null && <DeletedAccountCard accountId={deletedAccountId} />}
      {signOutReason !== 'requested' && (
        <Banner
          tone={signOutReason === 'deleted' ? 'success' : 'warning'}
          title={t(`account.signedOut.${signOutReason}.title`)}
          message={t(`account.signedOut.${signOutReason}.message`)}
        />
      )}
      {inviteCode !== null && (
        <Banner
          tone="primary"
          icon="gift-outline"
          title={t('account.signIn.inviteTitle', { code: inviteCode })}
          message={t('account.signIn.inviteMessage', { count: REFERRAL_DAY_COUNT })}
        />
      )}
    </>
  );
}
