import {
  type Cents,
  clampToZero,
  minCents,
  subtractCents,
  sumCents,
  toCents,
  ZERO_CENTS,
} from '~/domain/money';
import {
  calculatePercentage,
  convertPercent,
  multiplyByRate,
  roundToCents,
} from '~/domain/tax/rates';
import type { IncomeBracket, IncomeTaxRules, TaxReduction, TaxTable } from '~/domain/tax/taxTable';

interface IncomeTaxInput {
  taxableIncomeCents: Cents;
  socialSecurityCents: Cents;
  dependentCount: number;
  /** Alimony, and any other amount that the law lets the payer deduct from the base. */
  alimonyCents: Cents;
}

/** Every step of the calculation, so that a screen can show it. */
export interface IncomeTax extends IncomeTaxInput {
  dependentDeductionCents: Cents;
  /** Not null when the simplified discount replaced the legal deductions. */
  simplifiedDiscountCents: Cents | null;
  baseCents: Cents;
  brackets: IncomeBracket[];
  bracket: IncomeBracket;
  bracketTaxCents: Cents;
  reductionCents: Cents;
  /** Tax that is not withheld because it does not exceed the minimum. */
  waivedCents: Cents;
  amountCents: Cents;
}

function selectBracket(brackets: readonly IncomeBracket[], baseCents: Cents): IncomeBracket {
  const bracket =
    brackets.find(({ upToCents }) => baseCents <= (upToCents ?? Infinity)) ?? brackets.at(-1);
  if (!bracket) throw new Error('brackets must contain at least one bracket');
  return bracket;
}

/** The reduction is measured on the taxable income before any deduction. */
function calculateReduction(incomeCents: Cents, reduction: TaxReduction | null): Cents {
  if (!reduction || incomeCents > reduction.partialUpToCents) return ZERO_CENTS;
  if (incomeCents <= reduction.fullUpToCents) return reduction.fullAmountCents;
  const exactAmount =
    multiplyByRate(reduction.partialBaseCents, convertPercent(100)) -
    multiplyByRate(incomeCents, reduction.partialFactorPpm);
  return exactAmount > 0n ? roundToCents(exactAmount) : ZERO_CENTS;
}

export function calculateIncomeTax(
  input: IncomeTaxInput,
  rules: IncomeTaxRules & Pick<TaxTable, 'simplifiedDiscountCents' | 'minimumWithholdingCents'>
): IncomeTax {
  const dependentDeductionCents = toCents(rules.dependentDeductionCents * input.dependentCount);
  const legalDeductionsCents = sumCents([
    input.socialSecurityCents,
    dependentDeductionCents,
    input.alimonyCents,
  ]);
  const simplifiedDiscountCents =
    rules.simplifiedDiscountCents > legalDeductionsCents ? rules.simplifiedDiscountCents : null;
  const baseCents = clampToZero(
    subtractCents(input.taxableIncomeCents, simplifiedDiscountCents ?? legalDeductionsCents)
  );

  const bracket = selectBracket(rules.incomeBrackets, baseCents);
  const bracketTaxCents = clampToZero(
    subtractCents(calculatePercentage(baseCents, bracket.ratePct), bracket.deductionCents)
  );
  const reductionCents = minCents(
    bracketTaxCents,
    calculateReduction(input.taxableIncomeCents, rules.reduction)
  );
  const taxCents = subtractCents(bracketTaxCents, reductionCents);
  const waivedCents = taxCents <= rules.minimumWithholdingCents ? taxCents : ZERO_CENTS;

  return {
    ...input,
    dependentDeductionCents,
    simplifiedDiscountCents,
    baseCents,
    brackets: rules.incomeBrackets,
    bracket,
    bracketTaxCents,
    reductionCents,
    waivedCents,
    amountCents: subtractCents(taxCents, waivedCents),
  };
}
