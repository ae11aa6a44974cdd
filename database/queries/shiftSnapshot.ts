import { and, eq, inArray, isNull } from 'drizzle-orm';

import { deleteShifts, saveShifts } from '~/database/queries/shifts';
import { type Payment, payments, type Procedure, procedures, shifts } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import { upsertRows } from '~/database/upsertRows';
import type { Shift } from '~/domain/shifts/shift';

/** The state of some shifts before a change, for undo. */
export interface ShiftSnapshot {
  shiftIds: string[];
  shifts: Shift[];
  procedures: Procedure[];
  linkedPayments: Payment[];
}

/** `shiftIds` lists the shifts that the change will update, delete or create. */
export function captureShifts(database: AppDatabase, shiftIds: string[]): ShiftSnapshot {
  return {
    shiftIds,
    shifts: database.select().from(shifts).where(inArray(shifts.id, shiftIds)).all(),
    procedures: database
      .select()
      .from(procedures)
      .where(inArray(procedures.shiftId, shiftIds))
      .all(),
    linkedPayments: database
      .select()
      .from(payments)
      .where(inArray(payments.shiftId, shiftIds))
      .all(),
  };
}

export function restoreShifts(database: AppDatabase, snapshot: ShiftSnapshot): void {
  const capturedIds = new Set(snapshot.shifts.map((shift) => shift.id));
  const createdIds = snapshot.shiftIds.filter((id) => !capturedIds.has(id));
  deleteShifts(database, createdIds);
  saveShifts(database, snapshot.shifts);
  upsertRows(database, procedures, snapshot.procedures);
  for (const { id, shiftId } of snapshot.linkedPayments) {
    database
      .update(payments)
      .set({ shiftId })
      .where(and(eq(payments.id, id), isNull(payments.shiftId)))
      .run();
  }
}
