import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, ListGroup, ListRow, Text, WorkplaceTile } from '~/components/ui';
import { type MonthBalance, type ShiftTotals, sumBalances } from '~/domain/ledger/monthBalance';
import type { Cents } from '~/domain/money';
import { useFormatter } from '~/hooks/useFormatter';

interface TotalProps {
  label: string;
  amountCents: Cents;
  shifts: ShiftTotals;
}

function Total({ label, amountCents, shifts }: TotalProps) {
  const { t } = useTranslation();
  const { formatCompactAmount, formatDuration } = useFormatter();
  return (
    <View accessible className="max-w-full grow">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="section" weight="bold" numberOfLines={1} adjustsFontSizeToFit>
        {formatCompactAmount(amountCents)}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('calendar.totals.shifts', {
          count: shifts.shiftCount,
          duration: formatDuration(shifts.countedMinutes),
        })}
      </Text>
    </View>
  );
}

export function MonthTotals({ balances }: { balances: MonthBalance[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatCompactAmount } = useFormatter();
  const { counted, forecast, unconfirmed, expectedCents, forecastCents } = sumBalances(balances);
  const activeBalances = balances.filter(
    (balance) =>
      balance.expectedCents > 0 || balance.counted.shiftCount + balance.forecast.shiftCount > 0
  );

  function describeCounts(balance: MonthBalance) {
    const [workedCount, plannedCount] = [balance.counted.shiftCount, balance.forecast.shiftCount];
    return [
      (workedCount > 0 || plannedCount === 0) &&
        t('calendar.totals.worked', { count: workedCount }),
      plannedCount > 0 && t('calendar.totals.planned', { count: plannedCount }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <Card tone="primary" className="flex-row flex-wrap gap-3">
        <Total label={t('calendar.totals.expected')} amountCents={expectedCents} shifts={counted} />
        <Total
          label={t('calendar.totals.forecast')}
          amountCents={forecastCents}
          shifts={forecast}
        />
      </Card>
      {unconfirmed.shiftCount > 0 && (
        <Banner
          icon="help-circle-outline"
          title={t('calendar.totals.unconfirmed', { count: unconfirmed.shiftCount })}
          message={t('calendar.totals.unconfirmedAmount', {
            amount: formatCompactAmount(unconfirmed.amountCents),
          })}
          onPress={() => router.push('/review')}
        />
      )}
      {activeBalances.length > 1 && (
        <ListGroup>
          {activeBalances.map((balance) => (
            <ListRow
              key={balance.workplace.id}
              leading={<WorkplaceTile workplace={balance.workplace} />}
              title={balance.workplace.name}
              subtitle={describeCounts(balance)}
              amount={
                balance.expectedCents > 0 ? formatCompactAmount(balance.expectedCents) : undefined
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
