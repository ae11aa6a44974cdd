import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KeyAmountCard } from '~/components/money/KeyAmountCard';
import { Badge, Text } from '~/components/ui';
import { useReceivablesSummary } from '~/hooks/home/useHomeSummary';
import { useFormatter } from '~/hooks/useFormatter';

export function ReceivablesCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatCompactAmount, formatShortDate } = useFormatter();
  const { receivableCents, overdueCents, nextDueDate } = useReceivablesSummary();

  return (
    <KeyAmountCard
      label={t('home.receivables.title')}
      cents={receivableCents}
      onPress={() => router.push('/owed')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-1 gap-y-2">
        {overdueCents > 0 && (
          <Badge
            tone="danger"
            icon="alert-circle"
            label={t('home.receivables.overdue', { amount: formatCompactAmount(overdueCents) })}
          />
        )}
        {nextDueDate && (
          <Text variant="label" color="textMuted">
            {t('home.receivables.nextDue', { date: formatShortDate(nextDueDate) })}
          </Text>
        )}
        {receivableCents === 0 && (
          <Text variant="label" color="textMuted">
            {t('home.receivables.none')}
          </Text>
        )}
      </View>
    </KeyAmountCard>
  );
}
