import { getDateInMonth, type LocalDate, type Month } from '~/domain/dates';
import { type Cents, toCents } from '~/domain/money';
import type { TaxTableFile } from '~/domain/tax/taxTableFile';

export interface Bracket {
  /** Inclusive. Null means no limit. */
  upToCents: Cents | null;
  ratePct: number;
}

export interface IncomeBracket extends Bracket {
  deductionCents: Cents;
}

export interface TaxReduction {
  fullUpToCents: Cents;
  fullAmountCents: Cents;
  partialUpToCents: Cents;
  partialBaseCents: Cents;
  partialFactorPpm: number;
}

/** The part that the monthly and the annual income tax have in common. */
export interface IncomeTaxRules {
  incomeBrackets: IncomeBracket[];
  dependentDeductionCents: Cents;
  reduction: TaxReduction | null;
}

export interface AnnualTaxTable extends IncomeTaxRules {
  year: number;
  simplifiedRatePct: number;
  simplifiedLimitCents: Cents;
}

export interface TaxTable extends IncomeTaxRules {
  validFrom: LocalDate;
  socialBrackets: Bracket[];
  socialCeilingCents: Cents;
  federalBrackets: Bracket[] | null;
  simplifiedDiscountCents: Cents;
  minimumWithholdingCents: Cents;
  annual: AnnualTaxTable | null;
}

const convertAmount = (amount: number) => toCents(Math.round(amount * 100));

function convertBracket({ upTo, ratePct }: TaxTableFile['socialBrackets'][number]): Bracket {
  return { upToCents: upTo === null ? null : convertAmount(upTo), ratePct };
}

function convertIncomeTaxRules(
  brackets: TaxTableFile['incomeBrackets'],
  { dependentDeduction, reduction }: Pick<TaxTableFile, 'dependentDeduction' | 'reduction'>
): IncomeTaxRules {
  return {
    incomeBrackets: brackets.map((bracket) => ({
      ...convertBracket(bracket),
      deductionCents: convertAmount(bracket.deduction),
    })),
    dependentDeductionCents: convertAmount(dependentDeduction),
    reduction: reduction
      ? {
          fullUpToCents: convertAmount(reduction.fullUpTo),
          fullAmountCents: convertAmount(reduction.fullAmount),
          partialUpToCents: convertAmount(reduction.partialUpTo),
          partialBaseCents: convertAmount(reduction.partialBase),
          partialFactorPpm: Math.round(reduction.partialFactor * 1_000_000),
        }
      : null,
  };
}

function convertTaxTable(file: TaxTableFile): TaxTable {
  const { annual } = file;
  return {
    ...convertIncomeTaxRules(file.incomeBrackets, file),
    validFrom: file.validFrom,
    socialBrackets: file.socialBrackets.map(convertBracket),
    socialCeilingCents: convertAmount(file.socialCeiling),
    federalBrackets: file.federalBrackets?.map(convertBracket) ?? null,
    simplifiedDiscountCents: convertAmount(file.simplifiedDiscount ?? 0),
    minimumWithholdingCents: convertAmount(file.minimumWithholding ?? 0),
    annual: annual
      ? {
          ...convertIncomeTaxRules(annual.brackets, annual),
          year: annual.year,
          simplifiedRatePct: annual.simplifiedRatePct,
          simplifiedLimitCents: convertAmount(annual.simplifiedLimit),
        }
      : null,
  };
}

/** Converts the amounts to centavos and orders the tables oldest first. */
export function convertTaxTables(files: readonly TaxTableFile[]): TaxTable[] {
  return files
    .map(convertTaxTable)
    .sort((left, right) => Date.parse(left.validFrom) - Date.parse(right.validFrom));
}

/** Returns the table in force on `date`. `tables` are ordered oldest first. */
export function findTaxTable(tables: readonly TaxTable[], date: LocalDate): TaxTable | undefined {
  return tables.filter((table) => table.validFrom <= date).pop();
}

/** Returns the table in force at the end of `month`. */
export function findTaxTableOfMonth(tables: readonly TaxTable[], month: Month) {
  return findTaxTable(tables, getDateInMonth(month, 31));
}
