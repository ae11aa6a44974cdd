import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { AllWorkedCard } from '~/components/review/AllWorkedCard';
import { ReviewCard } from '~/components/review/ReviewCard';
import { EstimateDisclaimer } from '~/components/ui';
import { isPlainMissedShift, type ReviewCase } from '~/domain/detection/reviewCases';
import { useReviewActions } from '~/hooks/detection/useReviewCases';

export function ReviewList({ reviewCases }: { reviewCases: ReviewCase[] }) {
  const { submitAnswer, markAllWorked } = useReviewActions();
  const missedCases = reviewCases.filter(isPlainMissedShift);

  return (
    <FlashList
      data={reviewCases}
      keyExtractor={({ shift }) => shift.id}
      // An undone answer puts its card back above the others, where it must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 4, paddingBottom: 96 }}
      renderItem={({ item }) => (
        <View className="pb-3">
          <ReviewCard reviewCase={item} onAnswer={(answer) => submitAnswer(item, answer)} />
        </View>
      )}
      ListHeaderComponent={
        missedCases.length > 1 ? (
          <AllWorkedCard missedCases={missedCases} onConfirm={markAllWorked} />
        ) : null
      }
      ListFooterComponent={EstimateDisclaimer}
    />
  );
}
