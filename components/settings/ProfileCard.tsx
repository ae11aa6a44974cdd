import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, IconTile, Text } from '~/components/ui';
import { useAccount } from '~/hooks/account/useAccount';
import { useProfile } from '~/hooks/account/useProfile';

export function ProfileCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const email = useAccount()?.email;
  const { name, crm } = useProfile();

  return (
    <Card
      onPress={() => router.navigate('/document-header')}
      className="flex-row items-center gap-3">
      <IconTile icon="account-outline" tone="neutral" size={44} />
      <View className="flex-1">
        <Text weight="semibold">{name || t('settings.profile.fallbackTitle')}</Text>
        {email ? (
          <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        ) : null}
        <Text variant="caption" weight="medium" color={crm ? 'textMuted' : 'primaryText'}>
          {crm || t('settings.profile.addDetails')}
        </Text>
      </View>
      <View className="-mx-1.5">
        <Icon name="chevron-right" color="textMuted" />
      </View>
    </Card>
  );
}
