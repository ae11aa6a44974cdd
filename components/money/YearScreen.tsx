import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountColumns } from '~/components/money/AmountColumns';
import { AmountRow } from '~/components/money/AmountRow';
import { HourlyPayList } from '~/components/money/HourlyPayList';
import { KeyAmountCard } from '~/components/money/KeyAmountCard';
import { PayerList } from '~/components/money/PayerList';
import { AnnualReturnSection } from '~/components/tax/AnnualReturnSection';
import {
  EmptyState,
  EstimateDisclaimer,
  IconButton,
  ListGroup,
  Screen,
  SectionHeader,
  YearSelector,
} from '~/components/ui';
import { useYearSummary } from '~/hooks/money/useYearSummary';
import { useSelfEmployed } from '~/hooks/tax/useSelfEmployed';

export function YearScreen({ initialYear }: { initialYear: number }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [year, setYear] = useState(initialYear);
  const { income, payers, workplaces, annualReturn } = useYearSummary(year);
  const { totals } = useSelfEmployed(`${year}-01`, `${year}-12`);
  const hasSelfEmployedTotals = totals.invoicedCents > 0 || totals.slipsPaidCents > 0;
  const isEmpty = payers.length === 0 && workplaces.length === 0 && !hasSelfEmployedTotals;

  const content = (
    <>
      <KeyAmountCard label={t('money.year.received', { year })} cents={income.netCents}>
        <AmountColumns
          columns={[
            { label: t('money.year.gross'), cents: income.grossCents },
            { label: t('money.withheld'), cents: income.withheldCents },
          ]}
        />
      </KeyAmountCard>
      <PayerList payers={payers} />
      <HourlyPayList workplaces={workplaces} />
      <AnnualReturnSection year={year} annualReturn={annualReturn} />
      {hasSelfEmployedTotals && (
        <>
          <SectionHeader title={t('tax.selfEmployed.title')} />
          <ListGroup>
            <AmountRow title={t('tax.selfEmployed.invoiced')} cents={totals.invoicedCents} />
            <AmountRow
              title={t('tax.selfEmployed.estimatedTax')}
              cents={totals.estimatedTaxCents}
            />
            <AmountRow title={t('tax.selfEmployed.slipsPaid')} cents={totals.slipsPaidCents} />
          </ListGroup>
        </>
      )}
      <EstimateDisclaimer />
    </>
  );

  return (
    <Screen
      leading="back"
      title={t('money.year.title')}
      actions={
        <IconButton
          icon="file-pdf-box"
          label={t('money.statementPdf')}
          onPress={() => router.push({ pathname: '/statement', params: { year } })}
        />
      }>
      <YearSelector year={year} onChange={setYear} />
      {isEmpty ? (
        <EmptyState
          icon="chart-box-outline"
          title={t('money.year.emptyTitle', { year })}
          message={t('money.year.emptyMessage')}
          action={{ label: t('money.addShift'), onPress: () => router.push('/shifts/new') }}
        />
      ) : (
        content
      )}
    </Screen>
  );
}
