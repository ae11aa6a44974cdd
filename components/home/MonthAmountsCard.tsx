import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Text } from '~/components/ui';
import type { BalanceTotals } from '~/domain/ledger/monthBalance';
import type { Cents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

interface MonthAmountsCardProps {
  totals: BalanceTotals;
  netCents: Cents | null;
  onPress(): void;
}

export function MonthAmountsCard({ totals, netCents, onPress }: MonthAmountsCardProps) {
  const { t } = useTranslation();
  const { formatCompactAmount } = useFormatter();
  const columns = [
    { key: 'expected', cents: totals.expectedCents, color: 'text' },
    { key: 'received', cents: totals.receivedCents, color: 'success' },
    { key: 'pending', cents: totals.pendingCents, color: 'text' },
  ] as const;
  // These explain why the columns do not simply add up.
  const notes = [
    { key: 'net', cents: netCents },
    { key: 'withheld', cents: totals.withheldCents },
    { key: 'writtenOff', cents: totals.writtenOffCents },
    { key: 'overpaid', cents: totals.overpaidCents },
    { key: 'unconfirmed', cents: totals.unconfirmed.amountCents },
  ] as const;
  const noteTexts = notes.flatMap(({ key, cents }) =>
    cents ? t(`home.month.notes.${key}`, { amount: formatCompactAmount(cents) }) : []
  );

  return (
    <Card className="gap-3" onPress={onPress}>
      <View aria-hidden>
        <ProgressBar
          value={totals.expectedCents - totals.pendingCents}
          max={totals.expectedCents}
          label={t('home.month.received')}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        {columns.map(({ key, cents, color }) => (
          <View key={key}>
            <Text variant="caption" color="textMuted">
              {t(`home.month.${key}`)}
            </Text>
            <Text weight="bold" color={color}>
              {formatCompactAmount(cents)}
            </Text>
          </View>
        ))}
      </View>
      {noteTexts.length > 0 && (
        <Text variant="caption" color="textMuted">
          {noteTexts.join(' · ')}
        </Text>
      )}
    </Card>
  );
}
