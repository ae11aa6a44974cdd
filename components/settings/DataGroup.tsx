import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '~/components/ui';
import { useProfile } from '~/hooks/account/useProfile';
import { useInstantFormatter } from '~/hooks/useInstantFormatter';

export function DataGroup() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useInstantFormatter();
  const { lastExportAt } = useProfile();

  return (
    <ListGroup title={t('settings.groups.data')}>
      <ListRow
        icon="database-export-outline"
        title={t('settings.backup')}
        subtitle={
          lastExportAt === null
            ? t('settings.neverExported')
            : t('settings.lastExport', { date: formatDate(lastExportAt) })
        }
        onPress={() => router.navigate('/backup')}
      />
      <ListRow
        icon="shield-lock-outline"
        title={t('account.privacy.title')}
        onPress={() => router.navigate('/privacy')}
      />
    </ListGroup>
  );
}
