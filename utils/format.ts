import { getWeekday, type LocalDate, type Month } from '~/domain/dates';
import type { Cents } from '~/domain/money';
import type { Language } from '~/locales/language';
import { NOTATIONS, type Notation } from '~/locales/notation';

/** The no-break space keeps the symbol on the same line as its digits. */
const CURRENCY_PREFIX = 'R$\u00a0';
const ABBREVIATION_LENGTH = 3;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createNumberFormatter({ decimalSeparator, groupSeparator }: Notation) {
  const groupDigits = (digits: string) => digits.replace(/\B(?=(\d{3})+$)/g, groupSeparator);

  function splitDigits(cents: Cents) {
    const digits = String(Math.abs(cents)).padStart(3, '0');
    return {
      integer: groupDigits(digits.slice(0, -2)),
      fraction: decimalSeparator + digits.slice(-2),
    };
  }

  /** `{ integer: 'R$ 1.500', fraction: ',00' }` */
  function splitAmount(cents: Cents) {
    const { integer, fraction } = splitDigits(cents);
    return { integer: `${cents < 0 ? '−' : ''}${CURRENCY_PREFIX}${integer}`, fraction };
  }

  /** `R$ 1.500,00` */
  function formatAmount(cents: Cents): string {
    const { integer, fraction } = splitAmount(cents);
    return integer + fraction;
  }

  /** `R$ 1.500`, or `R$ 1.500,50` when there are centavos. */
  function formatCompactAmount(cents: Cents): string {
    return cents % 100 === 0 ? splitAmount(cents).integer : formatAmount(cents);
  }

  /** `1.500,00`, or an empty string for null. */
  function formatAmountInput(cents: Cents | null): string {
    if (cents === null) return '';
    const { integer, fraction } = splitDigits(cents);
    return integer + fraction;
  }

  /** `1.234,5`, with at most two decimal places. */
  function formatNumber(value: number): string {
    const [integer = '', fraction] = String(Number(value.toFixed(2))).split('.');
    return groupDigits(integer) + (fraction ? decimalSeparator + fraction : '');
  }

  /** `27,5%` for 27.5. */
  function formatPercent(percent: number): string {
    return `${formatNumber(percent)}%`;
  }

  /** `12 h 30 min`, `12 h`, `26 min` or `0 h`. */
  function formatDuration(minuteCount: number): string {
    const hours = `${formatNumber(Math.floor(minuteCount / 60))} h`;
    const minutes = `${minuteCount % 60} min`;
    if (minuteCount % 60 === 0) return hours;
    return minuteCount < 60 ? minutes : `${hours} ${minutes}`;
  }

  return {
    splitAmount,
    formatAmount,
    formatCompactAmount,
    formatAmountInput,
    formatNumber,
    formatPercent,
    formatDuration,
  };
}

function createDateFormatter({ monthNames, weekdayNames, datePatterns }: Notation) {
  const abbreviate = (name: string) => name.slice(0, ABBREVIATION_LENGTH);
  const getMonthName = (month: Month) => monthNames[Number(month.slice(5, 7)) - 1] ?? '';
  /** `Sábado` for 6. */
  const formatWeekday = (weekday: number) => weekdayNames[weekday] ?? '';

  function applyPattern(pattern: string, date: LocalDate): string {
    const weekdayName = formatWeekday(getWeekday(date));
    const fields: Record<string, string> = {
      d: String(Number(date.slice(8))),
      dd: date.slice(8),
      MM: date.slice(5, 7),
      MMM: abbreviate(getMonthName(date)),
      MMMM: getMonthName(date),
      yyyy: date.slice(0, 4),
      EEE: abbreviate(weekdayName),
      EEEE: weekdayName,
    };
    return pattern.replace(/\{(\w+)\}/g, (token, name: string) => fields[name] ?? token);
  }

  const bindDate = (pattern: string) => (date: LocalDate) => applyPattern(pattern, date);
  const bindMonth = (pattern: string) => (month: Month) => applyPattern(pattern, `${month}-01`);
  const formatMonth = bindMonth(datePatterns.month);

  return {
    /** `5 nov` */
    formatShortDate: bindDate(datePatterns.short),
    /** `5 nov 2026` */
    formatShortDateWithYear: bindDate(datePatterns.shortWithYear),
    /** `5 de novembro de 2026` */
    formatLongDate: bindDate(datePatterns.long),
    /** `Qui, 5 nov` */
    formatShortDateWithWeekday: bindDate(datePatterns.shortWithWeekday),
    /** `Quinta, 5 de novembro` */
    formatLongDateWithWeekday: bindDate(datePatterns.longWithWeekday),
    /** `05/11/2026` */
    formatNumericDate: bindDate(datePatterns.numeric),
    /** `novembro de 2026`, for use inside a sentence. */
    formatMonth,
    /** `Novembro de 2026` */
    formatMonthTitle: (month: Month) => capitalize(formatMonth(month)),
    /** `nov 2026` */
    formatShortMonth: bindMonth(datePatterns.shortMonth),
    /** `Novembro` */
    formatMonthName: (month: Month) => capitalize(getMonthName(month)),
    /** `Nov` */
    formatShortMonthName: (month: Month) => capitalize(abbreviate(getMonthName(month))),
    formatWeekday,
    /** `Sáb` for 6. */
    formatShortWeekday: (weekday: number) => abbreviate(formatWeekday(weekday)),
  };
}

export function createFormatter(language: Language) {
  const notation = NOTATIONS[language];
  return { ...createNumberFormatter(notation), ...createDateFormatter(notation) };
}

export type Formatter = ReturnType<typeof createFormatter>;
