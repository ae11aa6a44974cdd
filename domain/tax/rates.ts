import { type Cents, toCents } from '~/domain/money';

const PARTS_PER_MILLION = 1_000_000n;

/** Converts a percentage to an integer in parts per million: 7.5 becomes 75000. */
export function convertPercent(ratePct: number): number {
  return Math.round(ratePct * 10_000);
}

/** Returns the exact product in millionths of a centavo. */
export function multiplyByRate(amountCents: Cents, ratePpm: number): bigint {
  return BigInt(amountCents) * BigInt(ratePpm);
}

/** Rounds a non-negative amount in millionths of a centavo half up. */
export function roundToCents(exactAmount: bigint): Cents {
  return toCents(Number((exactAmount + PARTS_PER_MILLION / 2n) / PARTS_PER_MILLION));
}

export function calculatePercentage(amountCents: Cents, ratePct: number): Cents {
  return roundToCents(multiplyByRate(amountCents, convertPercent(ratePct)));
}
