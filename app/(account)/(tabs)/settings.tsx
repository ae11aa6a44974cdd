import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PlanCard } from '~/components/plans/PlanCard';
import { AccountGroup } from '~/components/settings/AccountGroup';
import { DataGroup } from '~/components/settings/DataGroup';
import { InviteGroup } from '~/components/settings/InviteGroup';
import { PreferencesGroup } from '~/components/settings/PreferencesGroup';
import { ProfileCard } from '~/components/settings/ProfileCard';
import { TaxGroup } from '~/components/settings/TaxGroup';
import { WorkGroup } from '~/components/settings/WorkGroup';
import { Screen, Text } from '~/components/ui';
import { usePlatform } from '~/contexts/PlatformContext';

export default function SettingsRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { device } = usePlatform().adapters;

  return (
    <Screen title={t('common.tabs.settings')}>
      <ProfileCard />
      <PlanCard onPress={() => router.navigate('/paywall')} />
      <WorkGroup />
      <InviteGroup />
      <TaxGroup />
      <PreferencesGroup />
      <DataGroup />
      <AccountGroup />
      <Text variant="caption" color="textMuted" className="mt-2 text-center">
        {t('settings.version', { version: device.appVersion })}
      </Text>
    </Screen>
  );
}
