import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '~/components/ui';
import { REFERRAL_DAY_COUNT } from '~/domain/account/codes';
import { useAccount } from '~/hooks/account/useAccount';

export function InviteGroup() {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();

  return (
    <ListGroup title={t('settings.groups.invites')}>
      <ListRow
        icon="gift-outline"
        title={t('account.referrals.title')}
        subtitle={t('settings.invite.credited', {
          count: account?.creditedReferralCount ?? 0,
          dayCount: REFERRAL_DAY_COUNT,
        })}
        onPress={() => router.navigate('/referrals')}
      />
      {account?.canClaimReferral && (
        <ListRow
          icon="ticket-confirmation-outline"
          title={t('account.referrals.enterCode')}
          onPress={() => router.navigate('/referrals?code=')}
        />
      )}
    </ListGroup>
  );
}
