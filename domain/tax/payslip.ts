import type { LocalDate } from '~/domain/dates';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import { PAY_ITEM_TAXATIONS, type PayItem } from '~/domain/ledger/payItem';
import { type Cents, scaleCents, subtractCents, sumCents, ZERO_CENTS } from '~/domain/money';
import { calculateIncomeTax, type IncomeTax } from '~/domain/tax/incomeTax';
import { calculateContribution, type Contribution } from '~/domain/tax/socialSecurity';
import { calculateTaxBases, type PayLine } from '~/domain/tax/taxBases';
import { findTaxTable, findTaxTableOfMonth, type TaxTable } from '~/domain/tax/taxTable';
import type { ContributionScheme } from '~/domain/workplaces/payTerms';

export type Taxation = PayItem['taxation'];

interface PayslipInput {
  balance: MonthBalance;
  /** The part of the balance's shift amount that comes from extra shifts. */
  overtimeCents: Cents;
  dependentCount: number;
}

export interface Payslip {
  balance: MonthBalance;
  scheme: ContributionScheme;
  grossCents: Cents;
  socialSecurityCents: Cents;
  incomeTaxCents: Cents;
  /** The sum of the pay items that are deductions. */
  deductionsCents: Cents;
  netCents: Cents;
  /** On the month's pay, holiday pay included. */
  contribution: Contribution;
  thirteenthSalaryContribution: Contribution | null;
  /** One per part that is taxed separately, the monthly pay first. Empty for a resident. */
  incomeTaxes: (IncomeTax & { taxation: Taxation })[];
  socialTableDate: LocalDate;
  incomeTableDate: LocalDate;
  /** True when the newest table is from an earlier year than the month worked. */
  isTableOutdated: boolean;
}

function listPayLines({ balance, overtimeCents }: PayslipInput): PayLine[] {
  const regularPay: PayLine = {
    kind: 'earning',
    amountCents: subtractCents(
      sumCents([balance.salaryCents, balance.counted.amountCents]),
      overtimeCents
    ),
    taxation: 'monthly',
    affectsSocialSecurityBase: true,
    affectsPublicSchemeBase: true,
    affectsIncomeTaxBase: true,
  };
  const overtime = { ...regularPay, amountCents: overtimeCents, affectsPublicSchemeBase: false };
  return [regularPay, overtime, ...balance.payItems];
}

/** Returns null for self-employed work, a month without pay, or one before the first table. */
export function calculatePayslip(input: PayslipInput, tables: readonly TaxTable[]): Payslip | null {
  const { balance, dependentCount } = input;
  const scheme = balance.terms.contributionScheme;
  const socialTable = findTaxTableOfMonth(tables, balance.month);
  if (!scheme || !socialTable || balance.expectedCents === 0) return null;
  const incomeTable = findTaxTable(tables, balance.dueDate) ?? socialTable;

  const lines = listPayLines(input);
  const hasPart = (taxation: Taxation) => lines.some((line) => line.taxation === taxation);
  const getBases = (taxation: Taxation) =>
    calculateTaxBases(
      lines.filter((line) => line.taxation === taxation),
      scheme
    );
  const calculateOnBase = (baseCents: Cents) =>
    calculateContribution(baseCents, scheme, socialTable, tables);

  const holidayBaseCents = getBases('holidayPay').contributionBaseCents;
  const contribution = calculateOnBase(
    sumCents([getBases('monthly').contributionBaseCents, holidayBaseCents])
  );
  const thirteenthSalaryContribution = hasPart('thirteenthSalary')
    ? calculateOnBase(getBases('thirteenthSalary').contributionBaseCents)
    : null;

  // The month's contribution is divided between its two parts in proportion to their bases.
  const holidayShareCents =
    holidayBaseCents > 0
      ? scaleCents(contribution.amountCents, holidayBaseCents, contribution.baseCents)
      : ZERO_CENTS;
  const contributionByPart: Record<Taxation, Cents> = {
    monthly: subtractCents(contribution.amountCents, holidayShareCents),
    holidayPay: holidayShareCents,
    thirteenthSalary: thirteenthSalaryContribution?.amountCents ?? ZERO_CENTS,
  };

  const taxedParts = scheme.kind === 'resident' ? [] : PAY_ITEM_TAXATIONS.filter(hasPart);
  const incomeTaxes = taxedParts.map((taxation) => {
    const { taxableIncomeCents, alimonyCents } = getBases(taxation);
    const socialSecurityCents = contributionByPart[taxation];
    const minimumWithholdingCents =
      taxation === 'thirteenthSalary' ? ZERO_CENTS : incomeTable.minimumWithholdingCents;
    const incomeTax = calculateIncomeTax(
      { taxableIncomeCents, socialSecurityCents, dependentCount, alimonyCents },
      { ...incomeTable, minimumWithholdingCents }
    );
    return { ...incomeTax, taxation };
  });

  const grossCents = balance.expectedCents;
  const socialSecurityCents = sumCents(Object.values(contributionByPart));
  const incomeTaxCents = sumCents(incomeTaxes.map((tax) => tax.amountCents));
  const deductions = balance.payItems.filter((item) => item.kind === 'deduction');
  const deductionsCents = sumCents(deductions.map((item) => item.amountCents));
  const firstDateOfYear = `${balance.month.slice(0, 4)}-01-01`;
  return {
    balance,
    scheme,
    grossCents,
    socialSecurityCents,
    incomeTaxCents,
    deductionsCents,
    netCents: subtractCents(grossCents, socialSecurityCents, incomeTaxCents, deductionsCents),
    contribution,
    thirteenthSalaryContribution,
    incomeTaxes,
    socialTableDate: socialTable.validFrom,
    incomeTableDate: incomeTable.validFrom,
    isTableOutdated: tables.every((table) => table.validFrom < firstDateOfYear),
  };
}
