import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '~/components/ui';

export function ShiftNotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen leading="back">
      <EmptyState
        icon="calendar-question"
        title={t('shifts.notFound.title')}
        message={t('shifts.notFound.message')}
        action={{
          label: t('shifts.notFound.action'),
          onPress: () => router.dismissTo('/calendar'),
        }}
      />
    </Screen>
  );
}
