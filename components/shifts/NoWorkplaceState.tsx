import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/ui';

export function NoWorkplaceState() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="hospital-building"
      title={t('shifts.noWorkplace.title')}
      message={t('shifts.noWorkplace.message')}
      action={{
        label: t('shifts.noWorkplace.action'),
        onPress: () => router.push('/workplaces/new'),
      }}
    />
  );
}
