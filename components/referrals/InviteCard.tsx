import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, Skeleton, Text } from '~/components/ui';
import { usePlatform } from '~/contexts/PlatformContext';
import { useToast } from '~/contexts/ToastContext';
import { REFERRAL_DAY_COUNT } from '~/domain/account/codes';
import { useAccount } from '~/hooks/account/useAccount';
import { useInviteRefresh } from '~/hooks/account/useReferrals';
import { formatRequestError } from '~/utils/formatRequestError';

export function InviteCard() {
  const { t } = useTranslation();
  const { device } = usePlatform().adapters;
  const { showToast } = useToast();
  const { inviteCode: code, inviteUrl: url } = useAccount() ?? {};
  const refresh = useInviteRefresh();

  if (!code || !url) {
    if (refresh.isFetching || !refresh.error) return <Skeleton height={200} />;
    return (
      <>
        <Banner
          icon="cloud-off-outline"
          title={t('account.referrals.loadFailed')}
          message={formatRequestError(refresh.error, t)}
        />
        <Button
          label={t('common.actions.retry')}
          icon="refresh"
          onPress={() => refresh.refetch()}
        />
      </>
    );
  }

  const copyLink = async () => {
    await device.copyText(url);
    showToast({ message: t('account.referrals.copied') });
  };
  const shareLink = () =>
    device.shareText(t('account.referrals.shareMessage', { count: REFERRAL_DAY_COUNT, url, code }));

  return (
    <Card tone="primary" className="gap-1">
      <Text variant="label" color="textMuted">
        {t('account.referrals.yourCode')}
      </Text>
      <Text variant="display" selectable numberOfLines={1} adjustsFontSizeToFit>
        {code}
      </Text>
      <Text variant="caption" color="textMuted" selectable>
        {url}
      </Text>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button
          icon="share-variant-outline"
          label={t('account.referrals.share')}
          size="small"
          className="grow"
          onPress={shareLink}
        />
        <Button
          icon="content-copy"
          label={t('account.referrals.copyLink')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={copyLink}
        />
      </View>
    </Card>
  );
}
