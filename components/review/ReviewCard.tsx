import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReviewCardHeader } from '~/components/review/ReviewCardHeader';
import { Button, Card, Note, Text } from '~/components/ui';
import type { ButtonVariant } from '~/components/ui/Button';
import type { ReviewAnswer, ReviewCase } from '~/domain/detection/reviewCases';
import { useFormatter } from '~/hooks/useFormatter';
import { useWorkplaces } from '~/hooks/useWorkplaces';
import { createReviewText } from '~/utils/createReviewText';

const MAIN_ANSWER_COUNT = 2;

function OverlapNote({ workplaceId }: { workplaceId: string }) {
  const { t } = useTranslation();
  const workplace = useWorkplaces().find(({ id }) => id === workplaceId);
  return (
    <Note icon="alert-outline" text={t('review.overlapNote', { workplace: workplace?.name })} />
  );
}

interface ReviewCardProps {
  reviewCase: ReviewCase;
  onAnswer(answer: ReviewAnswer): void;
}

export function ReviewCard({ reviewCase, onAnswer }: ReviewCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { getQuestion, getAnswerLabel } = createReviewText(reviewCase, t, useFormatter());
  const { shift, workplace, answers, overlappingShift } = reviewCase;
  const otherAnswers = answers.slice(MAIN_ANSWER_COUNT);
  const canEditTimes = answers.includes('setEnd') && !workplace.archived;

  const renderAnswer = (answer: ReviewAnswer, variant: ButtonVariant) => (
    <Button
      key={answer}
      label={getAnswerLabel(answer)}
      variant={variant}
      size="small"
      onPress={() => onAnswer(answer)}
      className={variant === 'text' ? '' : 'min-w-[40%] max-w-full grow'}
    />
  );

  return (
    <Card className="gap-3">
      <ReviewCardHeader reviewCase={reviewCase} />
      <Text>{getQuestion()}</Text>
      {overlappingShift && <OverlapNote workplaceId={overlappingShift.workplaceId} />}
      <View className="flex-row flex-wrap gap-2">
        {answers
          .slice(0, MAIN_ANSWER_COUNT)
          .map((answer, index) => renderAnswer(answer, index === 0 ? 'primary' : 'secondary'))}
      </View>
      {(otherAnswers.length > 0 || canEditTimes) && (
        <View className="-my-2 flex-row flex-wrap justify-center gap-x-4">
          {otherAnswers.map((answer) => renderAnswer(answer, 'text'))}
          {canEditTimes && (
            <Button
              label={t('review.editTimes')}
              variant="text"
              size="small"
              onPress={() => router.push(`/shifts/${shift.id}/edit`)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
