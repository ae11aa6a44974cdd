import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '~/components/ui';

/** For an unknown route, and for a route whose record does not exist. */
export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen leading="back">
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
