import { and, between, count, isNull, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { payments, shifts } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { Month } from '~/domain/dates';
import { type MonthActivity, NO_ACTIVITY, sumShiftTotals } from '~/domain/ledger/monthBalance';
import { toCents } from '~/domain/money';
import { getStatusGroup } from '~/domain/shifts/shift';

const sumCentsColumn = (column: SQLiteColumn) => sql`sum(${column})`.mapWith(toCents);

function sumShifts(database: AppDatabase, fromMonth: Month, toMonth: Month) {
  const month = sql<Month>`substr(${shifts.startDate}, 1, 7)`;
  return database
    .select({
      workplaceId: shifts.workplaceId,
      month,
      status: shifts.status,
      needsConfirmation: shifts.needsConfirmation,
      shiftCount: count(),
      countedMinutes: sql<number>`sum(${shifts.countedMinutes})`,
      amountCents: sumCentsColumn(shifts.amountCents),
    })
    .from(shifts)
    .where(
      and(
        between(shifts.startDate, `${fromMonth}-01`, `${toMonth}-31`),
        isNull(shifts.transferredTo)
      )
    )
    .groupBy(month, shifts.workplaceId, shifts.status, shifts.needsConfirmation)
    .all();
}

function sumPayments(database: AppDatabase, fromMonth: Month, toMonth: Month) {
  return database
    .select({
      workplaceId: payments.workplaceId,
      month: payments.month,
      receivedCents: sumCentsColumn(payments.amountCents),
      withheldCents: sumCentsColumn(payments.withheldCents),
      writtenOffCents: sumCentsColumn(payments.writtenOffCents),
    })
    .from(payments)
    .where(between(payments.month, fromMonth, toMonth))
    .groupBy(payments.month, payments.workplaceId)
    .all();
}

/** Returns the sums by month, then by workplace id. Months without a record are absent. */
export function readMonthActivity(database: AppDatabase, fromMonth: Month, toMonth: Month) {
  const activityByMonth = new Map<Month, Map<string, MonthActivity>>();

  function getActivity(month: Month, workplaceId: string): MonthActivity {
    const activityByWorkplace = activityByMonth.get(month) ?? new Map<string, MonthActivity>();
    const activity = activityByWorkplace.get(workplaceId) ?? { ...NO_ACTIVITY };
    activityByMonth.set(month, activityByWorkplace.set(workplaceId, activity));
    return activity;
  }

  for (const row of sumShifts(database, fromMonth, toMonth)) {
    const activity = getActivity(row.month, row.workplaceId);
    const group = getStatusGroup(row);
    activity[group] = sumShiftTotals([activity[group], row]);
  }
  for (const { month, workplaceId, ...totals } of sumPayments(database, fromMonth, toMonth)) {
    Object.assign(getActivity(month, workplaceId), totals);
  }
  return activityByMonth;
}
