import { type Cents, minCents, subtractCents, sumCents, ZERO_CENTS } from '~/domain/money';
import { calculateIncomeTax, type IncomeTax } from '~/domain/tax/incomeTax';
import type { Payslip } from '~/domain/tax/payslip';
import { calculatePercentage } from '~/domain/tax/rates';
import { calculateCeilingExcess } from '~/domain/tax/sharedCeiling';
import type { AnnualTaxTable, TaxTable } from '~/domain/tax/taxTable';

export interface AnnualReturn {
  incomeTax: IncomeTax;
  withheldCents: Cents;
  /** Negative for a refund. */
  balanceDueCents: Cents;
}

export function findAnnualTable(tables: readonly TaxTable[], year: number): AnnualTaxTable | null {
  return tables.filter((table) => table.annual?.year === year).pop()?.annual ?? null;
}

/** INSS withheld above the shared ceiling can be reclaimed, so it is not deductible. */
function sumDeductibleContributions(payslips: readonly Payslip[], tables: readonly TaxTable[]) {
  const months = [...new Set(payslips.map((payslip) => payslip.balance.month))];
  const excesses = months.map((month) => {
    const monthPayslips = payslips.filter((payslip) => payslip.balance.month === month);
    return calculateCeilingExcess(monthPayslips, tables).monthlyCents;
  });
  const withheldCents = sumCents(payslips.map((payslip) => payslip.contribution.amountCents));
  return subtractCents(withheldCents, ...excesses);
}

/**
 * `payslips` are those due in the table's year. The 13th salary and residents' grants are left out.
 * Returns null when no taxable pay remains.
 */
export function calculateAnnualReturn(
  input: { payslips: readonly Payslip[]; dependentCount: number; annualTable: AnnualTaxTable },
  tables: readonly TaxTable[]
): AnnualReturn | null {
  const { dependentCount, annualTable } = input;
  const payslips = input.payslips.filter((payslip) => payslip.scheme.kind !== 'resident');
  const parts = payslips
    .flatMap((payslip) => payslip.incomeTaxes)
    .filter((part) => part.taxation !== 'thirteenthSalary');
  const taxableIncomeCents = sumCents(parts.map((part) => part.taxableIncomeCents));
  if (taxableIncomeCents === 0) return null;

  const incomeTax = calculateIncomeTax(
    {
      taxableIncomeCents,
      socialSecurityCents: sumDeductibleContributions(payslips, tables),
      dependentCount,
      alimonyCents: sumCents(parts.map((part) => part.alimonyCents)),
    },
    {
      ...annualTable,
      simplifiedDiscountCents: minCents(
        calculatePercentage(taxableIncomeCents, annualTable.simplifiedRatePct),
        annualTable.simplifiedLimitCents
      ),
      minimumWithholdingCents: ZERO_CENTS,
    }
  );
  const withheldCents = sumCents(parts.map((part) => part.amountCents));
  return {
    incomeTax,
    withheldCents,
    balanceDueCents: subtractCents(incomeTax.amountCents, withheldCents),
  };
}
