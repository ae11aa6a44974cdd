import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Text } from '~/components/ui';
import { MAX_REFERRAL_COUNT, REFERRAL_DAY_COUNT } from '~/domain/account/codes';

export function ReferralProgress({ creditedCount }: { creditedCount: number }) {
  const { t } = useTranslation();
  const label = t('account.referrals.credited');

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight="medium">{label}</Text>
        <Text weight="semibold">
          {t('account.referrals.creditedCount', { count: creditedCount, max: MAX_REFERRAL_COUNT })}
        </Text>
      </View>
      <ProgressBar label={label} value={creditedCount} max={MAX_REFERRAL_COUNT} />
      <Text variant="caption" color="textMuted">
        {creditedCount === 0
          ? t('account.referrals.noneCredited')
          : t('account.referrals.earnedDays', { count: creditedCount * REFERRAL_DAY_COUNT })}
        {creditedCount >= MAX_REFERRAL_COUNT && ` ${t('account.referrals.limitReached')}`}
      </Text>
    </Card>
  );
}
