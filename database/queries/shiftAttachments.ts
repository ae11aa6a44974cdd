import { eq, inArray } from 'drizzle-orm';

import { payments, procedures } from '~/database/schema';
import type { AppDatabase } from '~/database/types';

export function hasProcedures(database: AppDatabase, shiftId: string): boolean {
  const query = database.select({ id: procedures.id }).from(procedures);
  return query.where(eq(procedures.shiftId, shiftId)).get() !== undefined;
}

export function hasLinkedPayment(database: AppDatabase, shiftId: string): boolean {
  const query = database.select({ id: payments.id }).from(payments);
  return query.where(eq(payments.shiftId, shiftId)).get() !== undefined;
}

/** Moves the procedures, and the linked payment unless `toShiftId` already has one. */
export function moveAttachments(database: AppDatabase, fromShiftId: string, toShiftId: string) {
  const link = { shiftId: toShiftId };
  database.update(procedures).set(link).where(eq(procedures.shiftId, fromShiftId)).run();
  if (!hasLinkedPayment(database, toShiftId)) {
    database.update(payments).set(link).where(eq(payments.shiftId, fromShiftId)).run();
  }
}

export function unlinkPayments(database: AppDatabase, paymentIds: readonly string[]): void {
  database.update(payments).set({ shiftId: null }).where(inArray(payments.id, paymentIds)).run();
}
