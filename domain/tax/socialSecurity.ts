import { type Cents, minCents, subtractCents, sumCents, ZERO_CENTS } from '~/domain/money';
import { convertPercent, multiplyByRate, roundToCents } from '~/domain/tax/rates';
import type { Bracket, TaxTable } from '~/domain/tax/taxTable';
import type { ContributionScheme } from '~/domain/workplaces/payTerms';

interface ContributionLine {
  fromCents: Cents;
  toCents: Cents;
  ratePct: number;
  amountCents: Cents;
}

export interface Contribution {
  /** Before the ceiling is applied. */
  baseCents: Cents;
  ceilingCents: Cents | null;
  /** One per bracket that the base reaches. Their amounts add up to `amountCents`. */
  lines: ContributionLine[];
  amountCents: Cents;
  /** True when the federal limits above the ceiling come from another year's table. */
  hasApproximateBrackets: boolean;
}

type SchemeRules = Pick<Contribution, 'ceilingCents'> & {
  brackets: Bracket[];
  hasApproximateBrackets?: boolean;
};

/** A public post's own scheme has its own base and does not share the INSS ceiling. */
export function isPublicScheme(scheme: ContributionScheme): boolean {
  return scheme.kind === 'federal' || scheme.kind === 'flatRate';
}

function getGeneralRules(table: TaxTable): SchemeRules {
  return { brackets: table.socialBrackets, ceilingCents: table.socialCeilingCents };
}

function getUncappedFederalRules(table: TaxTable, tables: readonly TaxTable[]): SchemeRules {
  if (table.federalBrackets) return { brackets: table.federalBrackets, ceilingCents: null };

  const candidates = tables.filter((candidate) => candidate.federalBrackets);
  const nearestTable =
    candidates.filter((candidate) => candidate.validFrom < table.validFrom).pop() ?? candidates[0];
  if (!nearestTable?.federalBrackets) return getGeneralRules(table);

  const lowerBrackets = table.socialBrackets.map(({ upToCents, ratePct }) => ({
    upToCents: upToCents ?? table.socialCeilingCents,
    ratePct,
  }));
  const upperBrackets = nearestTable.federalBrackets.filter(
    (bracket) => (bracket.upToCents ?? Infinity) > nearestTable.socialCeilingCents
  );
  return {
    brackets: [...lowerBrackets, ...upperBrackets],
    ceilingCents: null,
    hasApproximateBrackets: true,
  };
}

function getSchemeRules(
  scheme: ContributionScheme,
  table: TaxTable,
  tables: readonly TaxTable[]
): SchemeRules {
  if (scheme.kind === 'general') return getGeneralRules(table);
  if (scheme.kind === 'federal') {
    return scheme.hasCeiling ? getGeneralRules(table) : getUncappedFederalRules(table, tables);
  }
  return {
    brackets: [{ upToCents: null, ratePct: scheme.ratePct }],
    ceilingCents: scheme.kind === 'flatRate' ? scheme.ceilingCents : table.socialCeilingCents,
  };
}

/** Only the total is rounded: each line is the increase of the rounded running total. */
function applyBrackets(baseCents: Cents, brackets: readonly Bracket[]): ContributionLine[] {
  const lines: ContributionLine[] = [];
  let exactTotal = 0n;
  let fromCents = ZERO_CENTS;
  for (const { upToCents, ratePct } of brackets) {
    const toCents = minCents(baseCents, upToCents ?? baseCents);
    if (toCents <= fromCents) continue;
    const previousTotalCents = roundToCents(exactTotal);
    exactTotal += multiplyByRate(subtractCents(toCents, fromCents), convertPercent(ratePct));
    const amountCents = subtractCents(roundToCents(exactTotal), previousTotalCents);
    lines.push({ fromCents, toCents, ratePct, amountCents });
    fromCents = toCents;
  }
  return lines;
}

/** `table` is the one in force in the month worked; `tables` are all of them, oldest first. */
export function calculateContribution(
  baseCents: Cents,
  scheme: ContributionScheme,
  table: TaxTable,
  tables: readonly TaxTable[]
): Contribution {
  const { brackets, ceilingCents, hasApproximateBrackets } = getSchemeRules(scheme, table, tables);
  const lines = applyBrackets(minCents(baseCents, ceilingCents ?? baseCents), brackets);
  return {
    baseCents,
    ceilingCents,
    lines,
    amountCents: sumCents(lines.map((line) => line.amountCents)),
    hasApproximateBrackets: hasApproximateBrackets ?? false,
  };
}
