import type { Month } from '~/domain/dates';
import { type Cents, ZERO_CENTS } from '~/domain/money';
import { calculateIncomeTax } from '~/domain/tax/incomeTax';
import { calculateContribution } from '~/domain/tax/socialSecurity';
import { convertTaxTables, findTaxTableOfMonth } from '~/domain/tax/taxTable';
import type { TaxTableFile } from '~/domain/tax/taxTableFile';
import type { ContributionScheme } from '~/domain/workplaces/payTerms';

export interface WithholdingInput {
  workMonth: Month;
  paymentMonth: Month;
  contributionBaseCents: Cents;
  taxableIncomeCents: Cents;
  dependentCount: number;
  alimonyCents: Cents;
  scheme: ContributionScheme;
}

export interface Withholding {
  socialSecurityCents: Cents;
  incomeTaxCents: Cents;
}

/**
 * Returns what one payer withholds from one month's ordinary pay, or null for a month before the
 * first table. `calculatePayslip` applies the same two calculations to each part of a payslip.
 */
export function calculateWithholding(
  input: WithholdingInput,
  taxTables: readonly TaxTableFile[]
): Withholding | null {
  const tables = convertTaxTables(taxTables);
  const socialTable = findTaxTableOfMonth(tables, input.workMonth);
  const incomeTable = findTaxTableOfMonth(tables, input.paymentMonth);
  if (!socialTable || !incomeTable) return null;

  const { contributionBaseCents, scheme } = input;
  const contribution = calculateContribution(contributionBaseCents, scheme, socialTable, tables);
  const socialSecurityCents = contribution.amountCents;
  const incomeTaxCents =
    scheme.kind === 'resident'
      ? ZERO_CENTS
      : calculateIncomeTax({ ...input, socialSecurityCents }, incomeTable).amountCents;
  return { socialSecurityCents, incomeTaxCents };
}
