import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReviewList } from '~/components/review/ReviewList';
import { EmptyState, Screen } from '~/components/ui';
import { useReviewCases } from '~/hooks/detection/useReviewCases';

export default function ReviewRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const reviewCases = useReviewCases();
  const isEmpty = reviewCases.length === 0;

  return (
    <Screen title={t('review.title')} leading="back" isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('review.empty.title')}
          message={t('review.empty.message')}
          action={{ label: t('review.empty.action'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <ReviewList reviewCases={reviewCases} />
      )}
    </Screen>
  );
}
