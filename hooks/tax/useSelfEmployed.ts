import { findLastTaxRatePct, listInvoices, listTaxSlips } from '~/database/queries/selfEmployed';
import { listWorkplaces } from '~/database/queries/workplaces';
import type { Month } from '~/domain/dates';
import { sumSelfEmployed } from '~/domain/tax/selfEmployed';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';

export function useSelfEmployed(fromMonth: Month, toMonth = fromMonth) {
  return useDatabaseQuery(['tax', 'selfEmployed', fromMonth, toMonth], ({ database }) => {
    const invoices = listInvoices(database, fromMonth, toMonth);
    const taxSlips = listTaxSlips(database, fromMonth, toMonth);
    return { invoices, taxSlips, totals: sumSelfEmployed(invoices, taxSlips) };
  });
}

/** Returns the rate of each workplace's latest invoice, by workplace id. */
export function useLastTaxRates(): Map<string, number | undefined> {
  return useDatabaseQuery(['tax', 'lastTaxRates'], ({ database }) => {
    const workplaces = listWorkplaces(database);
    return new Map(workplaces.map(({ id }) => [id, findLastTaxRatePct(database, id)]));
  });
}
