import { payItems } from '~/database/schema';
import { upsertRows } from '~/database/upsertRows';
import { addMonthsToMonth, type Month } from '~/domain/dates';
import type { PayItem } from '~/domain/ledger/payItem';
import type { DatabaseContext, Undo } from '~/services/databaseContext';
import { saveRecord } from '~/services/money/records';

/** Stops a recurring item from `month` on. `month` is later than the item's first month. */
export function endPayItem({ database }: DatabaseContext, item: PayItem, month: Month): Undo {
  upsertRows(database, payItems, [{ ...item, validToMonth: addMonthsToMonth(month, -1) }]);
  return (context) => upsertRows(context.database, payItems, [item]);
}

/** Gives a recurring item new values from `month` on, and leaves the earlier months as they were. */
export function changePayItemFromMonth(
  context: DatabaseContext,
  item: PayItem,
  values: Omit<PayItem, 'id'>,
  month: Month
): void {
  endPayItem(context, item, month);
  saveRecord(context, payItems, { ...values, validFromMonth: month });
}
