import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '~/components/ui';

export function FirstWorkplacePrompt() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <EmptyState
        icon="hospital-building"
        title={t('home.firstWorkplace.title')}
        message={t('home.firstWorkplace.message')}
        action={{
          label: t('home.firstWorkplace.action'),
          icon: 'plus',
          onPress: () => router.push('/workplaces/new'),
        }}
      />
      <Button
        variant="text"
        size="small"
        label={t('home.firstWorkplace.restore')}
        onPress={() => router.push('/backup')}
      />
    </>
  );
}
