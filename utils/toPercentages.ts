/** Whole percentages of the sum of `values` that add up to 100, by the largest remainder method. */
export function toPercentages(values: number[]): number[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  const shares = values.map((value) => ({
    percentage: Math.floor((value * 100) / total),
    remainder: (value * 100) % total,
  }));
  const shortfall = shares.reduce((rest, { percentage }) => rest - percentage, 100);
  const roundedUpShares = [...shares].sort((a, b) => b.remainder - a.remainder).slice(0, shortfall);
  return shares.map((share) => share.percentage + (roundedUpShares.includes(share) ? 1 : 0));
}
