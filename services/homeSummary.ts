import { findNextPlannedShift, listOpenShifts } from '~/database/queries/shifts';
import { getMonthOfDate } from '~/domain/dates';
import { isInMatchWindow } from '~/domain/detection/plannedShifts';
import { sumBalances } from '~/domain/ledger/monthBalance';
import type { DatabaseContext } from '~/services/databaseContext';
import { getReceivables, listBalances } from '~/services/ledger';
import { readEstimatedNetCents } from '~/services/tax/payslips';

export function readMonthSummary(context: DatabaseContext) {
  const month = getMonthOfDate(context.today);
  const balances = listBalances(context, month);
  return {
    month,
    totals: sumBalances(balances),
    netCents: readEstimatedNetCents(context, balances),
  };
}

export function readReceivablesSummary(context: DatabaseContext) {
  const { receivableCents, overdueCents, nextDueDate } = getReceivables(context);
  return { receivableCents, overdueCents, nextDueDate };
}

export function readCurrentShifts({ database, now }: DatabaseContext) {
  const nextShift = findNextPlannedShift(database, now);
  return {
    openShifts: listOpenShifts(database),
    nextShift,
    canStartNextShift: nextShift !== undefined && isInMatchWindow(nextShift, now),
  };
}
