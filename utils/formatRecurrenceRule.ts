import { ORDINALS, type RecurrenceRule } from '~/domain/shifts/recurrence';
import type { Translator } from '~/locales/i18n';
import type { Formatter } from '~/utils/format';

/** In Portuguese, sábado and domingo are masculine and the other weekdays are feminine. */
export function formatOrdinal(ordinal: number, weekday: number, t: Translator): string {
  const key = ORDINALS.find((value) => value === ordinal) ?? -1;
  const group = weekday === 0 || weekday === 6 ? 'weekendOrdinals' : 'ordinals';
  return t(`shifts.recurrence.${group}.${key}`);
}

/** `Every 2 weeks: Mon, Wed`, `Every 2 days` or `Last Friday of the month`. */
export function formatRecurrenceRule(rule: RecurrenceRule, t: Translator, formatter: Formatter) {
  if (rule.kind === 'everyNDays') {
    return t('shifts.recurrence.everyDays', { count: rule.intervalDays });
  }
  if (rule.kind === 'weekly') {
    const interval = t('shifts.recurrence.everyWeeks', { count: rule.intervalWeeks });
    return `${interval}: ${rule.weekdays.map(formatter.formatShortWeekday).join(', ')}`;
  }
  const weekday = formatter.formatWeekday(rule.weekday);
  return t('shifts.recurrence.nthWeekday', {
    ordinal: formatOrdinal(rule.ordinal, rule.weekday, t),
    weekday,
    lowerCaseWeekday: weekday.toLowerCase(),
  });
}
