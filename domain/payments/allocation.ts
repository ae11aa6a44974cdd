import type { Month } from '~/domain/dates';
import {
  type Cents,
  clampToZero,
  minCents,
  subtractCents,
  sumCents,
  ZERO_CENTS,
} from '~/domain/money';

export const REMAINDER_KINDS = ['owed', 'withheld', 'writtenOff'] as const;
type RemainderKind = (typeof REMAINDER_KINDS)[number];

/** A month worked that a deposit can pay. */
export interface PaymentTarget {
  month: Month;
  /** Never negative. */
  pendingCents: Cents;
  /** What arrives when the month is paid in full: less than pending where the payer withholds. */
  fullPaymentCents: Cents;
}

export interface Allocation {
  month: Month;
  amountCents: Cents;
  withheldCents: Cents;
  writtenOffCents: Cents;
  /** What the month still owes after this allocation. */
  remainderCents: Cents;
}

export function createPaymentTarget(
  balance: { month: Month; pendingCents: Cents; receivedCents: Cents },
  estimatedNetCents: Cents | null
): PaymentTarget {
  const pendingCents = clampToZero(balance.pendingCents);
  const missingNetCents =
    estimatedNetCents === null
      ? pendingCents
      : clampToZero(subtractCents(estimatedNetCents, balance.receivedCents));
  return {
    month: balance.month,
    pendingCents,
    fullPaymentCents: minCents(pendingCents, missingNetCents),
  };
}

/**
 * Spreads a deposit over `targets`, oldest first. Each month but the last takes at most its full
 * payment, which settles it: the difference from its gross is withheld. The last takes the rest.
 */
export function allocateDeposit(depositCents: Cents, targets: readonly PaymentTarget[]) {
  let availableCents = depositCents;
  return targets.map(({ month, pendingCents, fullPaymentCents }, index): Allocation => {
    const isLast = index === targets.length - 1;
    const amountCents = isLast ? availableCents : minCents(availableCents, fullPaymentCents);
    const isSettled = !isLast && amountCents === fullPaymentCents;
    const differenceCents = clampToZero(subtractCents(pendingCents, amountCents));
    availableCents = subtractCents(availableCents, amountCents);
    return {
      month,
      amountCents,
      withheldCents: isSettled ? differenceCents : ZERO_CENTS,
      writtenOffCents: ZERO_CENTS,
      remainderCents: isSettled ? ZERO_CENTS : differenceCents,
    };
  });
}

export function sumRemainders(allocations: readonly Allocation[]): Cents {
  return sumCents(allocations.map((allocation) => allocation.remainderCents));
}

/**
 * Records `totalCents` of the remainder as withheld or written off, oldest month first.
 * A null `totalCents` means the whole remainder.
 */
export function applyRemainder(
  allocations: readonly Allocation[],
  kind: RemainderKind,
  totalCents: Cents | null
): Allocation[] {
  if (kind === 'owed') return [...allocations];
  const field = kind === 'withheld' ? 'withheldCents' : 'writtenOffCents';
  let availableCents = totalCents ?? sumRemainders(allocations);
  return allocations.map((allocation, index) => {
    const isLast = index === allocations.length - 1;
    const shareCents = isLast
      ? availableCents
      : minCents(availableCents, allocation.remainderCents);
    availableCents = subtractCents(availableCents, shareCents);
    return {
      ...allocation,
      [field]: sumCents([allocation[field], shareCents]),
      remainderCents: clampToZero(subtractCents(allocation.remainderCents, shareCents)),
    };
  });
}

/** Returns how much a payment lowers its month's pending amount. */
export function getSettledCents(
  payment: Pick<Allocation, 'amountCents' | 'withheldCents' | 'writtenOffCents'>
): Cents {
  return sumCents([payment.amountCents, payment.withheldCents, payment.writtenOffCents]);
}
