import { between, desc, eq, sql } from 'drizzle-orm';

import { type Invoice, invoices, type TaxSlip, taxSlips } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { Month } from '~/domain/dates';

/** Returns the invoices issued from `fromMonth` through `toMonth`, earliest first. */
export function listInvoices(database: AppDatabase, fromMonth: Month, toMonth: Month): Invoice[] {
  return database
    .select()
    .from(invoices)
    .where(between(invoices.issuedOn, `${fromMonth}-01`, `${toMonth}-31`))
    .orderBy(invoices.issuedOn)
    .all();
}

export function listTaxSlips(database: AppDatabase, fromMonth: Month, toMonth: Month): TaxSlip[] {
  return database
    .select()
    .from(taxSlips)
    .where(between(taxSlips.referenceMonth, fromMonth, toMonth))
    .orderBy(taxSlips.referenceMonth)
    .all();
}

/** Returns the rate of the workplace's most recently issued invoice. */
export function findLastTaxRatePct(database: AppDatabase, workplaceId: string): number | undefined {
  return database
    .select({ taxRatePct: invoices.taxRatePct })
    .from(invoices)
    .where(eq(invoices.workplaceId, workplaceId))
    .orderBy(desc(invoices.issuedOn), desc(sql`rowid`))
    .limit(1)
    .get()?.taxRatePct;
}
