import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '~/components/ui';
import { useReviewCount } from '~/hooks/detection/useReviewCases';

export function ReviewBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useReviewCount();
  if (count === 0) return null;

  return (
    <Banner
      icon="help-circle-outline"
      title={t('review.banner', { count })}
      onPress={() => router.push('/review')}
    />
  );
}
