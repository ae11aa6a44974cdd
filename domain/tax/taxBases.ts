import type { PayItem } from '~/domain/ledger/payItem';
import { type Cents, clampToZero, subtractCents, sumCents } from '~/domain/money';
import { isPublicScheme } from '~/domain/tax/socialSecurity';
import type { ContributionScheme } from '~/domain/workplaces/payTerms';

export type PayLine = Pick<
  PayItem,
  | 'kind'
  | 'amountCents'
  | 'taxation'
  | 'affectsSocialSecurityBase'
  | 'affectsPublicSchemeBase'
  | 'affectsIncomeTaxBase'
>;

interface TaxBases {
  contributionBaseCents: Cents;
  taxableIncomeCents: Cents;
  alimonyCents: Cents;
}

function sumLines(lines: readonly PayLine[], kind: PayLine['kind']): Cents {
  return sumCents(lines.filter((line) => line.kind === kind).map((line) => line.amountCents));
}

function calculateNetBase(lines: readonly PayLine[]): Cents {
  return clampToZero(subtractCents(sumLines(lines, 'earning'), sumLines(lines, 'deduction')));
}

/**
 * A deduction that lowers both bases is pay that was never earned, such as an absence. One that
 * lowers only the income tax base is a legal deduction, such as alimony.
 */
export function calculateTaxBases(lines: readonly PayLine[], scheme: ContributionScheme): TaxBases {
  const affectsContribution = (line: PayLine) =>
    isPublicScheme(scheme) ? line.affectsPublicSchemeBase : line.affectsSocialSecurityBase;
  const isLegalDeduction = (line: PayLine) =>
    line.kind === 'deduction' && !affectsContribution(line);
  const taxedLines = lines.filter((line) => line.affectsIncomeTaxBase);
  return {
    contributionBaseCents: calculateNetBase(lines.filter(affectsContribution)),
    taxableIncomeCents: calculateNetBase(taxedLines.filter((line) => !isLegalDeduction(line))),
    alimonyCents: sumLines(taxedLines.filter(isLegalDeduction), 'deduction'),
  };
}
