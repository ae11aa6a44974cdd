import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountColumns } from '~/components/money/AmountColumns';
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
      <AmountColumns
        columns={[
          { label: t('home.month.expected'), cents: totals.expectedCents },
          { label: t('home.month.received'), cents: totals.receivedCents, color: 'success' },
          { label: t('home.month.pending'), cents: totals.pendingCents },
        ]}
      />
      {noteTexts.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1 border-t border-border pt-3">
          {noteTexts.map((text) => (
            <Text key={text} variant="caption" color="textMuted" className="shrink">
              {text}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}
