import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Badge, Card, Icon, Text } from '~/components/ui';
import { useReceivablesSummary } from '~/hooks/home/useHomeSummary';
import { useFormatter } from '~/hooks/useFormatter';

export function ReceivablesCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatCompactAmount, formatShortDate } = useFormatter();
  const { receivableCents, overdueCents, nextDueDate } = useReceivablesSummary();

  return (
    <Card tone="primary" className="gap-1" onPress={() => router.push('/owed')}>
      <View className="-mr-1.5 flex-row items-center justify-between gap-2">
        <Text variant="label" color="textMuted" className="shrink">
          {t('home.receivables.title')}
        </Text>
        <Icon name="chevron-right" />
      </View>
      <Amount cents={receivableCents} />
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2">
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
    </Card>
  );
}
