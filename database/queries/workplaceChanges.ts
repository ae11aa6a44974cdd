import { and, eq, gt, isNull } from 'drizzle-orm';

import { repriceShifts } from '~/database/queries/shifts';
import { invoices, payItems, payments, payTerms, shifts, workplaces } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { Instant, LocalDate } from '~/domain/dates';
import type { PayTerms } from '~/domain/workplaces/payTerms';
import type { Workplace } from '~/domain/workplaces/workplace';

export function insertWorkplaceRow(database: AppDatabase, workplace: Workplace): void {
  database.insert(workplaces).values(workplace).run();
}

export function updateWorkplaceRow(
  database: AppDatabase,
  id: string,
  changes: Partial<Workplace>
): void {
  database.update(workplaces).set(changes).where(eq(workplaces.id, id)).run();
}

export function deleteWorkplaceRow(database: AppDatabase, id: string): void {
  database.delete(payTerms).where(eq(payTerms.workplaceId, id)).run();
  database.delete(workplaces).where(eq(workplaces.id, id)).run();
}

/** Replaces all of the workplace's pay terms and reprices its shifts. */
export function replaceTerms(database: AppDatabase, workplaceId: string, rows: PayTerms[]): void {
  database.delete(payTerms).where(eq(payTerms.workplaceId, workplaceId)).run();
  database.insert(payTerms).values(rows).run();
  repriceShifts(database, workplaceId);
}

export function hasRecords(database: AppDatabase, workplaceId: string): boolean {
  return [shifts, payments, invoices, payItems].some(
    (table) =>
      database
        .select({ id: table.id })
        .from(table)
        .where(eq(table.workplaceId, workplaceId))
        .limit(1)
        .all().length > 0
  );
}

export function listUpcomingShiftIds(
  database: AppDatabase,
  workplaceId: string,
  now: Instant
): string[] {
  return database
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(eq(shifts.workplaceId, workplaceId), eq(shifts.status, 'planned'), gt(shifts.start, now))
    )
    .all()
    .map(({ id }) => id);
}

/** Returns the start dates of the extra shifts that the pay terms price. */
export function listExtraShiftDates(database: AppDatabase, workplaceId: string): LocalDate[] {
  return database
    .select({ startDate: shifts.startDate })
    .from(shifts)
    .where(
      and(
        eq(shifts.workplaceId, workplaceId),
        eq(shifts.kind, 'extra'),
        isNull(shifts.amountOverrideCents),
        isNull(shifts.transferredTo)
      )
    )
    .all()
    .map(({ startDate }) => startDate);
}
