import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClaimCodeSheet } from '~/components/referrals/ClaimCodeSheet';
import { InviteCard } from '~/components/referrals/InviteCard';
import { ReferralProgress } from '~/components/referrals/ReferralProgress';
import { IconHalo, ListGroup, ListRow, Screen, Text } from '~/components/ui';
import { REFERRAL_DAY_COUNT } from '~/domain/account/codes';
import { useAccount } from '~/hooks/account/useAccount';

/** The `code` parameter opens the claim sheet with that code, which may be empty. */
export default function ReferralsRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  const { code } = useLocalSearchParams<{ code?: string }>();

  return (
    <Screen title={t('account.referrals.title')} leading="back">
      <View className="items-center gap-2 pb-3">
        <IconHalo icon="gift-outline" />
        <Text variant="section" role="heading" aria-level={2} className="mt-2 text-center">
          {t('account.referrals.headline', { count: REFERRAL_DAY_COUNT })}
        </Text>
        <Text variant="label" color="textMuted" className="max-w-[300px] text-center">
          {t('account.referrals.explanation')}
        </Text>
      </View>
      <InviteCard />
      <ReferralProgress creditedCount={account?.creditedReferralCount ?? 0} />
      {account?.canClaimReferral && (
        <ListGroup>
          <ListRow
            icon="ticket-confirmation-outline"
            title={t('account.referrals.enterCode')}
            subtitle={t('account.referrals.claimHint')}
            onPress={() => router.setParams({ code: '' })}
          />
        </ListGroup>
      )}
      {code !== undefined && (
        <ClaimCodeSheet
          key={code}
          initialCode={code}
          onClose={() => router.setParams({ code: undefined })}
        />
      )}
    </Screen>
  );
}
