import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, Icon, Text } from '~/components/ui';
import { useEntitlement } from '~/hooks/account/usePlan';

const ERASED_ITEMS = ['account', 'records', 'device'] as const;

export function DeletionSummary() {
  const { t } = useTranslation();
  const router = useRouter();
  const { plan, isPurchased } = useEntitlement();

  return (
    <>
      <Card className="gap-2.5">
        <Text weight="semibold" role="heading" aria-level={2}>
          {t('account.deletion.erasedTitle')}
        </Text>
        {ERASED_ITEMS.map((item) => (
          <View key={item} className="flex-row gap-2.5">
            <Icon name="close-circle-outline" size={20} color="danger" />
            <Text variant="label" className="flex-1">
              {t(`account.deletion.erased.${item}`)}
            </Text>
          </View>
        ))}
        <Text variant="label" weight="semibold" color="danger">
          {t('account.deletion.warning')}
        </Text>
      </Card>
      {plan === 'pro' && isPurchased && <Banner message={t('account.deletion.subscriptionNote')} />}
      <Button
        variant="secondary"
        icon="tray-arrow-up"
        label={t('account.deletion.exportFirst')}
        onPress={() => router.navigate('/backup')}
      />
    </>
  );
}
