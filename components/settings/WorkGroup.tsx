import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetectionStatusRow } from '~/components/detection/DetectionStatusRow';
import { ListGroup, ListRow } from '~/components/ui';
import { useActiveWorkplaces } from '~/hooks/useWorkplaces';

export function WorkGroup() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <ListGroup title={t('settings.groups.work')}>
      <ListRow
        icon="hospital-building"
        title={t('settings.workplaces')}
        value={t('settings.activeWorkplaces', { count: useActiveWorkplaces().length })}
        onPress={() => router.navigate('/workplaces')}
      />
      <DetectionStatusRow />
      <ListRow
        icon="needle"
        title={t('settings.portfolio')}
        onPress={() => router.navigate('/portfolio')}
      />
    </ListGroup>
  );
}
