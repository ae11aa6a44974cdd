import { between } from 'drizzle-orm';

import { type Payment, payments } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { Month } from '~/domain/dates';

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
