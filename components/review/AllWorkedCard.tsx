import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '~/components/ui';
import type { ReviewCase } from '~/domain/detection/reviewCases';
import { sumCents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

interface AllWorkedCardProps {
  missedCases: ReviewCase[];
  onConfirm(): void;
}

export function AllWorkedCard({ missedCases, onConfirm }: AllWorkedCardProps) {
  const { t } = useTranslation();
  const { formatCompactAmount } = useFormatter();
  const totalCents = sumCents(missedCases.map((missedCase) => missedCase.amountCents));

  return (
    <Card tone="primary" className="mb-3 gap-3">
      <View>
        <Text weight="semibold">{t('review.allWorked.title', { count: missedCases.length })}</Text>
        {totalCents > 0 && (
          <Text variant="label" color="textMuted">
            {t('review.allWorked.total', { amount: formatCompactAmount(totalCents) })}
          </Text>
        )}
      </View>
      <Button
        label={t('review.allWorked.action')}
        icon="check-all"
        size="small"
        onPress={onConfirm}
      />
    </Card>
  );
}
