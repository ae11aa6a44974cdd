import { type Cents, clampToZero, subtractCents, sumCents, ZERO_CENTS } from '~/domain/money';
import type { Payslip } from '~/domain/tax/payslip';
import { calculateContribution, type Contribution } from '~/domain/tax/socialSecurity';
import { findTaxTableOfMonth, type TaxTable } from '~/domain/tax/taxTable';
import type { ContributionScheme } from '~/domain/workplaces/payTerms';

type SchemeContribution = Pick<Contribution, 'baseCents' | 'amountCents'> & {
  scheme: ContributionScheme;
};

/** Employment fills the ceiling first; a resident's grant contributes on what is left of it. */
function calculateExcess(contributions: readonly SchemeContribution[], table: TaxTable): Cents {
  const general = contributions.filter(({ scheme }) => scheme.kind === 'general');
  const resident = contributions.filter(({ scheme }) => scheme.kind === 'resident');

  let usedBaseCents = sumCents(general.map(({ baseCents }) => baseCents));
  const dueAmounts = [calculateContribution(usedBaseCents, { kind: 'general' }, table, [])];
  for (const { baseCents, scheme } of resident) {
    const socialCeilingCents = clampToZero(subtractCents(table.socialCeilingCents, usedBaseCents));
    dueAmounts.push(calculateContribution(baseCents, scheme, { ...table, socialCeilingCents }, []));
    usedBaseCents = sumCents([usedBaseCents, baseCents]);
  }

  const withheldCents = sumCents([...general, ...resident].map(({ amountCents }) => amountCents));
  return clampToZero(subtractCents(withheldCents, ...dueAmounts.map((due) => due.amountCents)));
}

/**
 * Returns the INSS that the payers of one month worked withhold above their shared ceiling.
 * The 13th salary has a ceiling of its own.
 */
export function calculateCeilingExcess(payslips: readonly Payslip[], tables: readonly TaxTable[]) {
  const table = payslips[0] && findTaxTableOfMonth(tables, payslips[0].balance.month);
  if (!table) return { monthlyCents: ZERO_CENTS, thirteenthSalaryCents: ZERO_CENTS };
  const monthly = payslips.map(({ contribution, scheme }) => ({ ...contribution, scheme }));
  const thirteenthSalary = payslips.flatMap(({ thirteenthSalaryContribution, scheme }) =>
    thirteenthSalaryContribution ? [{ ...thirteenthSalaryContribution, scheme }] : []
  );
  return {
    monthlyCents: calculateExcess(monthly, table),
    thirteenthSalaryCents: calculateExcess(thirteenthSalary, table),
  };
}
