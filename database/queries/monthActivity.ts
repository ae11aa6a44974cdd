import { and, between, count, isNull, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { prepareOnce } from '~/database/prepareOnce';
import { payments, shifts } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { Month } from '~/domain/dates';
import { type MonthActivity, NO_ACTIVITY, sumShiftTotals } from '~/domain/ledger/monthBalance';
import { toCents } from '~/domain/money';
import { getStatusGroup } from '~/domain/shifts/shift';

const sumCentsColumn = (column: SQLiteColumn) => sql`sum(${column})`.mapWith(toCents);

const getShiftSumsQuery = prepareOnce((database) => {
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
        between(shifts.startDate, sql.placeholder('fromDate'), sql.placeholder('toDate')),
        isNull(shifts.transferredTo)
      )
    )
    .groupBy(month, shifts.workplaceId, shifts.status, shifts.needsConfirmation)
    .prepare();
});

const getPaymentSumsQuery = prepareOnce((database) =>
  database
    .select({
      workplaceId: payments.workplaceId,
      month: payments.month,
      receivedCents: sumCentsColumn(payments.amountCents),
      withheldCents: sumCentsColumn(payments.withheldCents),
      writtenOffCents: sumCentsColumn(payments.writtenOffCents),
    })
    .from(payments)
    .where(between(payments.month, sql.placeholder('fromMonth'), sql.placeholder('toMonth')))
    .groupBy(payments.month, payments.workplaceId)
    .prepare()
);

/** Returns the sums by month, then by workplace id. Months without a record are absent. */
export function readMonthActivity(database: AppDatabase, fromMonth: Month, toMonth: Month) {
  const activityByMonth = new Map<Month, Map<string, MonthActivity>>();

  function getActivity(month: Month, workplaceId: string): MonthActivity {
    const activityByWorkplace = activityByMonth.get(month) ?? new Map<string, MonthActivity>();
    const activity = activityByWorkplace.get(workplaceId) ?? { ...NO_ACTIVITY };
    activityByMonth.set(month, activityByWorkplace.set(workplaceId, activity));
    return activity;
  }

  const dateRange = { fromDate: `${fromMonth}-01`, toDate: `${toMonth}-31` };
  for (const row of getShiftSumsQuery(database).all(dateRange)) {
    const activity = getActivity(row.month, row.workplaceId);
    const group = getStatusGroup(row);
    activity[group] = sumShiftTotals([activity[group], row]);
  }
  const paymentSums = getPaymentSumsQuery(database).all({ fromMonth, toMonth });
  for (const { month, workplaceId, ...totals } of paymentSums) {
    Object.assign(getActivity(month, workplaceId), totals);
  }
  return activityByMonth;
}
