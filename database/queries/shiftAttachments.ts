import { eq, inArray } from 'drizzle-orm';

import { payments, procedures } from '~/database/schema';
import type { AppDatabase } from '~/database/types';

export function hasProcedures(database: AppDatabase, shiftId: string): boolean {
  const query = database.select({ id: procedures.id }).from(procedures);
  return query.where(eq(procedures.shiftId, shiftId)).get() !== undefined;
}

/** Returns those of `shiftIds` that have a linked payment. */
export function listPaidShiftIds(database: AppDatabase, shiftIds: readonly string[]) {
  const query = database.select({ shiftId: payments.shiftId }).from(payments);
  return query
    .where(inArray(payments.shiftId, shiftIds))
    .all()
    .map((row) => row.shiftId);
}

export function hasLinkedPayment(database: AppDatabase, shiftId: string): boolean {
  return listPaidShiftIds(database, [shiftId]).length > 0;
}

/** Moves the procedures, and the linked payment unless `toShiftId` already has one. */
export function moveAttachments(database: AppDatabase, fromShiftId: string, toShiftId: string) {
  const link = { shiftId: toShiftId };
  database.update(procedures).set(link).where(eq(procedures.shiftId, fromShiftId)).run();
  if (!hasLinkedPayment(database, toShiftId)) {
    database.update(payments).set(link).where(eq(payments.shiftId, fromShiftId)).run();
  }
}
