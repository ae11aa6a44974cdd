import { useRouter } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountColumns } from '~/components/money/AmountColumns';
import { BalanceCard } from '~/components/money/BalanceCard';
import { BalanceRows } from '~/components/money/BalanceRows';
import { HistoryChart } from '~/components/money/HistoryChart';
import { KeyAmountCard } from '~/components/money/KeyAmountCard';
import { SettlementList } from '~/components/money/SettlementList';
import { Banner, ListGroup, ListRow, Sheet, Text } from '~/components/ui';
import type { Month } from '~/domain/dates';
import { useMonthBalances } from '~/hooks/money/useBalances';
import { useFormatter } from '~/hooks/useFormatter';

/** The Expected × Received segment of the Money tab. */
export function BalancesSegment({ month }: { month: Month }) {
  const { t } = useTranslation();
  const { formatAmount, formatCompactAmount, formatMonthTitle } = useFormatter();
  const router = useRouter();
  const { rows, totals } = useMonthBalances(month);
  // The chart labels its own months, so it can follow a month change in a background render.
  const chartMonth = useDeferredValue(month);
  const [openSheet, setOpenSheet] = useState<'pending' | 'forecast' | null>(null);
  const balances = rows.map((row) => row.balance);
  const closeSheet = () => setOpenSheet(null);

  const isForecastOnly =
    totals.forecastCents > 0 && balances.every(({ status }) => status === 'empty');
  const optionalColumns = [
    { label: t('money.withheld'), cents: totals.withheldCents },
    { label: t('money.writtenOff'), cents: totals.writtenOffCents },
    { label: t('money.overpaid'), cents: totals.overpaidCents },
  ].filter((column) => column.cents > 0);

  return (
    <>
      {isForecastOnly ? (
        <KeyAmountCard
          label={t('money.forecast.title')}
          cents={totals.forecastCents}
          onPress={() => setOpenSheet('forecast')}>
          <Text variant="caption" color="textMuted">
            {t('money.forecast.note')}
          </Text>
        </KeyAmountCard>
      ) : (
        <KeyAmountCard
          label={t('money.month.pending')}
          cents={totals.pendingCents}
          onPress={() => setOpenSheet('pending')}>
          <AmountColumns
            columns={[
              { label: t('money.expected'), cents: totals.expectedCents },
              { label: t('money.received'), cents: totals.receivedCents, color: 'success' },
              ...optionalColumns,
            ]}
          />
        </KeyAmountCard>
      )}
      {rows.map((row) => (
        <BalanceCard key={row.balance.workplace.id} {...row} />
      ))}
      {totals.unconfirmed.shiftCount > 0 && (
        <Banner
          icon="help-circle-outline"
          title={t('money.month.unconfirmed', {
            count: totals.unconfirmed.shiftCount,
            amount: formatCompactAmount(totals.unconfirmed.amountCents),
          })}
          message={t('money.month.unconfirmedNote')}
          onPress={() => router.push('/review')}
        />
      )}
      <ListGroup>
        {totals.forecastCents > 0 && !isForecastOnly && (
          <ListRow
            icon="calendar-clock-outline"
            title={t('money.forecast.title')}
            amount={formatAmount(totals.forecastCents)}
            onPress={() => setOpenSheet('forecast')}
          />
        )}
        <ListRow
          icon="cash-clock"
          title={t('money.owed.total')}
          onPress={() => router.push('/owed')}
        />
        <ListRow
          icon="chart-box-outline"
          title={t('money.year.title')}
          subtitle={t('money.year.subtitle')}
          onPress={() => router.push({ pathname: '/year', params: { month } })}
        />
      </ListGroup>
      <HistoryChart lastMonth={chartMonth} />

      {openSheet === 'pending' && (
        <Sheet
          title={t('money.month.pending')}
          subtitle={formatMonthTitle(month)}
          onClose={closeSheet}>
          <SettlementList totals={totals} />
          <BalanceRows
            title={t('money.month.expectedByWorkplace')}
            balances={balances.filter((balance) => balance.status !== 'empty')}
            describeBalance={(row) => ({ title: row.workplace.name, cents: row.expectedCents })}
            onOpen={closeSheet}
          />
        </Sheet>
      )}
      {openSheet === 'forecast' && (
        <Sheet
          title={t('money.forecast.title')}
          subtitle={t('money.forecast.note')}
          onClose={closeSheet}>
          <BalanceRows
            balances={balances.filter((balance) => balance.forecastCents > 0)}
            describeBalance={({ workplace, forecast, forecastCents }) => ({
              title: workplace.name,
              subtitle: t('money.shiftCount', { count: forecast.shiftCount }),
              cents: forecastCents,
            })}
            onOpen={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
