import { addMonthsToMonth, type Month } from '~/domain/dates';
import { coversMonth, type PayTerms, selectTerms } from '~/domain/workplaces/payTerms';

// Each function takes a workplace's rows in ascending order and returns the new rows in that order.

export type TermsDraft = Omit<PayTerms, 'id' | 'workplaceId' | 'validToMonth'>;

export function getLatestTerms(rows: readonly PayTerms[]): PayTerms {
  return selectTerms(rows, '9999-12');
}

/** Returns the last month in which a row that starts in `fromMonth` applies, or null. */
export function getLastMonth(rows: readonly PayTerms[], fromMonth: Month): Month | null {
  const currentRow = selectTerms(rows, fromMonth);
  const nextRow = rows.find((row) => row.validFromMonth > fromMonth);
  const endMonths = [
    coversMonth(currentRow, fromMonth) ? currentRow.validToMonth : null,
    nextRow ? addMonthsToMonth(nextRow.validFromMonth, -1) : null,
  ];
  return endMonths.filter((month) => month !== null).sort()[0] ?? null;
}

/** Replaces a row that starts in the same month. The new row keeps the end of the job it joins. */
export function addTerms(rows: readonly PayTerms[], id: string, draft: TermsDraft): PayTerms[] {
  const month = draft.validFromMonth;
  const precedingRow = selectTerms(rows, month);
  const validToMonth = coversMonth(precedingRow, month) ? precedingRow.validToMonth : null;
  return [
    ...rows.filter((row) => row.validFromMonth < month),
    { ...draft, id, workplaceId: precedingRow.workplaceId, validToMonth },
    ...rows.filter((row) => row.validFromMonth > month),
  ];
}

/** Returns the months to which the start of `row` can move without passing another row. */
export function getStartRange(rows: readonly PayTerms[], row: PayTerms) {
  const previousRow = rows.filter((other) => other.validFromMonth < row.validFromMonth).pop();
  return {
    minMonth: previousRow && addMonthsToMonth(previousRow.validFromMonth, 1),
    maxMonth: getLastMonth(rows, row.validFromMonth) ?? undefined,
  };
}

/** The previous row takes over the removed row's months, and its end. */
export function removeTerms(rows: readonly PayTerms[], removedRow: PayTerms): PayTerms[] {
  const remainingRows = rows.filter((row) => row.id !== removedRow.id);
  const previousRow = selectTerms(remainingRows, removedRow.validFromMonth);
  return remainingRows.map((row) =>
    row === previousRow && coversMonth(row, removedRow.validFromMonth)
      ? { ...row, validToMonth: removedRow.validToMonth }
      : row
  );
}

/** Drops the rows that start after `lastMonth`, which would otherwise resume a salary. */
export function endTerms(rows: readonly PayTerms[], lastMonth: Month): PayTerms[] {
  const finalRow = selectTerms(rows, lastMonth);
  if (lastMonth < finalRow.validFromMonth)
    throw new RangeError('lastMonth precedes the first pay terms');
  return [
    ...rows.filter((row) => row.validFromMonth < finalRow.validFromMonth),
    coversMonth(finalRow, lastMonth) ? { ...finalRow, validToMonth: lastMonth } : finalRow,
  ];
}

/** Adds an open copy of the latest row, or reopens that row if it still covers `fromMonth`. */
export function resumeTerms(rows: readonly PayTerms[], id: string, fromMonth: Month): PayTerms[] {
  const latestRow = getLatestTerms(rows);
  if (latestRow.validToMonth === null || fromMonth <= latestRow.validToMonth) {
    return [...rows.slice(0, -1), { ...latestRow, validToMonth: null }];
  }
  return [...rows, { ...latestRow, id, validFromMonth: fromMonth, validToMonth: null }];
}
