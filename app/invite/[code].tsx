import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '~/components/ui';
import { usePlatform } from '~/contexts/PlatformContext';
import { useSession } from '~/contexts/SessionContext';
import { parseInviteCode } from '~/domain/account/codes';

/** Keeps the link's code for the next sign-in, or offers it to the account that is signed in. */
export default function InviteLinkRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { deviceStore } = usePlatform().adapters;
  const isSignedIn = useSession().accountId !== null;
  const code = parseInviteCode(useLocalSearchParams<{ code?: string }>().code ?? '');

  useEffect(() => {
    if (code === null) return;
    if (!isSignedIn) deviceStore.set('pendingInviteCode', code);
    // dismissTo returns to the mounted layout, where replace would mount a second one.
    router.dismissTo(isSignedIn ? `/referrals?code=${code}` : '/sign-in');
  }, [code, isSignedIn, deviceStore, router]);

  if (code !== null) return <Screen />;
  return (
    <Screen>
      <EmptyState
        icon="link-variant-off"
        tone="warning"
        title={t('account.referrals.invalidLinkTitle')}
        message={t('account.referrals.invalidLinkMessage')}
        action={{
          label: t('common.actions.continue'),
          onPress: () => router.dismissTo(isSignedIn ? '/' : '/sign-in'),
        }}
      />
    </Screen>
  );
}
