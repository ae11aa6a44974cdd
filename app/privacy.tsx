import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Screen, Text } from '~/components/ui';
import { useSession } from '~/contexts/SessionContext';
import { useGoBack } from '~/hooks/useGoBack';

const TOPICS = [
  { name: 'location', icon: 'map-marker-radius-outline' },
  { name: 'phone', icon: 'cellphone-lock' },
  { name: 'server', icon: 'cloud-outline' },
  { name: 'crashes', icon: 'bug-outline' },
  { name: 'control', icon: 'account-key-outline' },
] as const;

export default function PrivacyRoute() {
  const { t } = useTranslation();
  const goBack = useGoBack(useSession().accountId === null ? '/sign-in' : '/');

  return (
    <Screen title={t('account.privacy.title')} leading="back" onLeadingPress={goBack}>
      <Text color="textMuted">{t('account.privacy.intro')}</Text>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name} className="gap-2">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} size={36} />
            <Text weight="semibold" role="heading" aria-level={2} className="flex-1">
              {t(`account.privacy.${name}.title`)}
            </Text>
          </View>
          <Text variant="label">{t(`account.privacy.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
