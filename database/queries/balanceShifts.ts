import { listShifts } from '~/database/queries/shifts';
import type { AppDatabase } from '~/database/types';
import type { MonthBalance } from '~/domain/ledger/monthBalance';
import type { Shift } from '~/domain/shifts/shift';

/** Returns the shifts behind a balance, earliest first. Transferred shifts are left out. */
export function listBalanceShifts(
  database: AppDatabase,
  { workplace, month }: MonthBalance
): Shift[] {
  return listShifts(database, `${month}-01`, `${month}-31`).filter(
    (shift) => shift.workplaceId === workplace.id && shift.transferredTo === null
  );
}
