import { DAY_MS, type Instant, type LocalDate, type LocalTime, MINUTE_MS } from '~/domain/dates';

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();

// Numeric fields only: @date-fns/tz relies on `longOffset`, which needs polyfills on Hermes.
function getFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatByTimeZone.set(timeZone, format);
  return format;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const [month, day, year, hour, minute] = getFormat(timeZone).format(instant).split(/\D+/);
  // With `hour12: false`, some engines write midnight as 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toLocalDateTime(instant, timeZone).date;
}

function parseAsUtc({ date, time }: LocalDateTime): Instant {
  return Date.parse(`${date}T${time}:00Z`);
}

function getOffsetMs(instant: Instant, timeZone: string): number {
  const minuteStart = Math.floor(instant / MINUTE_MS) * MINUTE_MS;
  return parseAsUtc(toLocalDateTime(instant, timeZone)) - minuteStart;
}

/** A time that daylight saving skips moves forward; a repeated time is its first occurrence. */
export function toInstant(localDateTime: LocalDateTime, timeZone: string): Instant {
  const utcInstant = parseAsUtc(localDateTime);
  const offsetBefore = getOffsetMs(utcInstant - DAY_MS, timeZone);
  const offsetAfter = getOffsetMs(utcInstant + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMs(utcInstant - offset, timeZone) === offset
  );
  return utcInstant - (validOffset ?? offsetBefore);
}
