import type { LocalDate } from '~/domain/dates';
import { type Cents, subtractCents, sumCents } from '~/domain/money';
import { calculatePercentage } from '~/domain/tax/rates';

interface TaxedAmount {
  amountCents: Cents;
  taxRatePct: number;
}

export interface SelfEmployedTotals {
  invoicedCents: Cents;
  estimatedTaxCents: Cents;
  slipsPaidCents: Cents;
  /** Negative when the slips paid exceed the estimate. */
  remainingTaxCents: Cents;
}

export function calculateInvoiceTax({ amountCents, taxRatePct }: TaxedAmount): Cents {
  return calculatePercentage(amountCents, taxRatePct);
}

export function sumSelfEmployed(
  invoices: readonly TaxedAmount[],
  taxSlips: readonly { amountCents: Cents; paidOn: LocalDate | null }[]
): SelfEmployedTotals {
  const estimatedTaxCents = sumCents(invoices.map(calculateInvoiceTax));
  const paidSlips = taxSlips.filter((slip) => slip.paidOn !== null);
  const slipsPaidCents = sumCents(paidSlips.map((slip) => slip.amountCents));
  return {
    invoicedCents: sumCents(invoices.map((invoice) => invoice.amountCents)),
    estimatedTaxCents,
    slipsPaidCents,
    remainingTaxCents: subtractCents(estimatedTaxCents, slipsPaidCents),
  };
}
