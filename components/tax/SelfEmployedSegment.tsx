import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountColumns } from '~/components/money/AmountColumns';
import { AmountRow } from '~/components/money/AmountRow';
import { KeyAmountCard } from '~/components/money/KeyAmountCard';
import {
  Badge,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  ProgressBar,
  SectionHeader,
  WorkplaceTile,
} from '~/components/ui';
import type { Invoice, TaxSlip } from '~/database/schema';
import type { Month } from '~/domain/dates';
import { toCents } from '~/domain/money';
import { calculateInvoiceTax, type SelfEmployedTotals } from '~/domain/tax/selfEmployed';
import { useSelfEmployed } from '~/hooks/tax/useSelfEmployed';
import { useFormatter } from '~/hooks/useFormatter';
import { useWorkplaces } from '~/hooks/useWorkplaces';

function RemainingTaxBadge({ totals }: { totals: SelfEmployedTotals }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { estimatedTaxCents, remainingTaxCents } = totals;
  const amount = formatAmount(toCents(Math.abs(remainingTaxCents)));
  if (remainingTaxCents > 0) {
    return <Badge tone="warning" label={t('tax.selfEmployed.remaining', { amount })} />;
  }
  if (remainingTaxCents < 0) return <Badge label={t('tax.selfEmployed.surplus', { amount })} />;
  if (estimatedTaxCents === 0) return null;
  return <Badge tone="success" icon="check" label={t('tax.selfEmployed.covered')} />;
}

export function SelfEmployedSegment({ month }: { month: Month }) {
  const { t } = useTranslation();
  const { formatAmount, formatPercent, formatShortDate } = useFormatter();
  const router = useRouter();
  const workplaces = useWorkplaces();
  const { invoices, taxSlips, totals } = useSelfEmployed(month);

  const renderAddButton = (label: string, pathname: string) => (
    <Button
      variant="text"
      size="small"
      icon="plus"
      label={t('common.actions.add')}
      accessibilityLabel={label}
      onPress={() => router.push({ pathname, params: { month } })}
    />
  );

  function renderInvoice(invoice: Invoice) {
    const workplace = workplaces.find(({ id }) => id === invoice.workplaceId);
    const number = invoice.number && t('tax.invoice.numbered', { number: invoice.number });
    const taxLine = t('tax.invoice.taxLine', {
      rate: formatPercent(invoice.taxRatePct),
      amount: formatAmount(calculateInvoiceTax(invoice)),
    });
    return (
      <AmountRow
        key={invoice.id}
        leading={workplace && <WorkplaceTile workplace={workplace} />}
        title={[number, formatShortDate(invoice.issuedOn)].filter(Boolean).join(' · ')}
        subtitle={`${workplace?.name}\n${taxLine}`}
        cents={invoice.amountCents}
        onPress={() => router.push(`/invoices/${invoice.id}`)}
      />
    );
  }

  function renderTaxSlip({ id, description, paidOn, amountCents }: TaxSlip) {
    return (
      <AmountRow
        key={id}
        leading={
          <IconTile icon={paidOn ? 'check' : 'barcode'} tone={paidOn ? 'success' : 'warning'} />
        }
        title={description || t('tax.slip.untitled')}
        subtitle={
          paidOn
            ? t('tax.slip.paidOnDate', { date: formatShortDate(paidOn) })
            : t('tax.slip.unpaid')
        }
        cents={amountCents}
        onPress={() => router.push(`/tax-slips/${id}`)}
      />
    );
  }

  return (
    <>
      <KeyAmountCard label={t('tax.selfEmployed.estimatedTax')} cents={totals.estimatedTaxCents}>
        <ProgressBar
          label={t('tax.selfEmployed.slipsPaid')}
          value={totals.slipsPaidCents}
          max={totals.estimatedTaxCents}
        />

        <AmountColumns
          columns={[
            { label: t('tax.selfEmployed.invoiced'), cents: totals.invoicedCents },
            { label: t('tax.selfEmployed.slipsPaid'), cents: totals.slipsPaidCents },
          ]}
        />
        <RemainingTaxBadge totals={totals} />
      </KeyAmountCard>
      <SectionHeader
        title={t('tax.invoice.list')}
        trailing={renderAddButton(t('tax.invoice.add'), '/invoices/new')}
      />
      <ListGroup>
        {invoices.map(renderInvoice)}
        {invoices.length === 0 && (
          <ListRow icon="receipt-text-outline" title={t('tax.invoice.empty')} />
        )}
      </ListGroup>
      <SectionHeader
        title={t('tax.slip.list')}
        trailing={renderAddButton(t('tax.slip.add'), '/tax-slips/new')}
      />
      <ListGroup footer={t('tax.slip.dueNote')}>
        {taxSlips.map(renderTaxSlip)}
        {taxSlips.length === 0 && <ListRow icon="barcode" title={t('tax.slip.empty')} />}
      </ListGroup>
    </>
  );
}
