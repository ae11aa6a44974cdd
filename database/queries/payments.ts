import { and, between, eq } from 'drizzle-orm';

import { type Payment, payments } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { getMonthOfDate, type LocalDate, type Month } from '~/domain/dates';
import type { Shift } from '~/domain/shifts/shift';

export function findLinkedPayment(database: AppDatabase, shiftId: string): Payment | undefined {
  return database.select().from(payments).where(eq(payments.shiftId, shiftId)).get();
}

/** Returns the payments for one month worked at one workplace, earliest first. */
export function listMonthPayments(
  database: AppDatabase,
  workplaceId: string,
  month: Month
): Payment[] {
  return database
    .select()
    .from(payments)
    .where(and(eq(payments.month, month), eq(payments.workplaceId, workplaceId)))
    .orderBy(payments.receivedOn)
    .all();
}

/** Returns the payments for the months worked from `fromMonth` through `toMonth`. */
export function listPaymentsForMonths(
  database: AppDatabase,
  fromMonth: Month,
  toMonth: Month
): Payment[] {
  return database
    .select()
    .from(payments)
    .where(between(payments.month, fromMonth, toMonth))
    .orderBy(payments.month, payments.receivedOn)
    .all();
}

/** Returns the payments received from `fromDate` through `toDate`, earliest first. */
export function listPaymentsReceived(
  database: AppDatabase,
  fromDate: LocalDate,
  toDate: LocalDate
): Payment[] {
  return database
    .select()
    .from(payments)
    .where(between(payments.receivedOn, fromDate, toDate))
    .orderBy(payments.receivedOn, payments.month)
    .all();
}

/**
 * Call after a shift's workplace or start changed. The payment that marking it paid created follows
 * it to its new month; a payment that was recorded on its own stays where it is, unlinked.
 */
export function moveLinkedPayment(database: AppDatabase, shift: Shift): void {
  const payment = findLinkedPayment(database, shift.id);
  const target = { workplaceId: shift.workplaceId, month: getMonthOfDate(shift.startDate) };
  if (!payment || (payment.workplaceId === target.workplaceId && payment.month === target.month)) {
    return;
  }
  const changes = payment.predatesLink ? { shiftId: null, predatesLink: false } : target;
  database.update(payments).set(changes).where(eq(payments.id, payment.id)).run();
}
