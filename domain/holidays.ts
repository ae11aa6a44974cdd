import { addDaysToDate, getYear, type LocalDate } from '~/domain/dates';

const HOLIDAY_BY_MONTH_DAY = {
  '01-01': 'newYear',
  '04-21': 'tiradentes',
  '05-01': 'labourDay',
  '09-07': 'independence',
  '10-12': 'aparecida',
  '11-02': 'allSouls',
  '11-15': 'republic',
  '11-20': 'blackConsciousness',
  '12-25': 'christmas',
} as const;

type FixedHoliday = (typeof HOLIDAY_BY_MONTH_DAY)[keyof typeof HOLIDAY_BY_MONTH_DAY];
export type Holiday = FixedHoliday | 'goodFriday';

const BLACK_CONSCIOUSNESS_FIRST_YEAR = 2024;

/** Gauss's Easter algorithm, with the constants for 1900 to 2099. */
function getEasterDate(year: number): LocalDate {
  const fullMoonOffset = (19 * (year % 19) + 24) % 30;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffset + 5) % 7;
  const isOneWeekLate = fullMoonOffset >= 28 && sundayOffset === 6;
  return addDaysToDate(`${year}-03-22`, fullMoonOffset + sundayOffset - (isOneWeekLate ? 7 : 0));
}

/** Returns the Brazilian national holiday on `date`, if any. */
export function findHoliday(date: LocalDate): Holiday | undefined {
  const year = getYear(date);
  const fixedHolidays: Partial<Record<string, FixedHoliday>> = HOLIDAY_BY_MONTH_DAY;
  const holiday = fixedHolidays[date.slice(5)];
  if (holiday === 'blackConsciousness' && year < BLACK_CONSCIOUSNESS_FIRST_YEAR) return undefined;
  return holiday ?? (date === addDaysToDate(getEasterDate(year), -2) ? 'goodFriday' : undefined);
}
