import { getDateInMonth, getMonthOfDate, getYear, type LocalDate } from '~/domain/dates';
import type { DateRange } from '~/domain/procedures/portfolio';

export function listPeriodPresets(today: LocalDate) {
  const month = getMonthOfDate(today);
  const year = getYear(today);
  return [
    { name: 'all', fromDate: null, toDate: null },
    { name: 'month', fromDate: `${month}-01`, toDate: getDateInMonth(month, 31) },
    { name: 'year', fromDate: `${year}-01-01`, toDate: `${year}-12-31` },
    { name: 'lastYear', fromDate: `${year - 1}-01-01`, toDate: `${year - 1}-12-31` },
  ] as const;
}

/** Returns the preset that equals `range`, if any. */
export function findPeriodPreset(range: DateRange, today: LocalDate) {
  return listPeriodPresets(today).find(
    ({ fromDate, toDate }) => fromDate === range.fromDate && toDate === range.toDate
  );
}
