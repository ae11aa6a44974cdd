import type { Language } from '~/locales/language';

type DateStyle =
  'short' | 'shortWithYear' | 'long' | 'shortWithWeekday' | 'longWithWeekday' | 'numeric';

export interface Notation {
  decimalSeparator: string;
  groupSeparator: string;
  monthNames: string[];
  /** Sunday first. */
  weekdayNames: string[];
  /** Tokens in braces have their Unicode date field meanings. */
  datePatterns: Record<DateStyle | 'month' | 'shortMonth', string>;
}

/** Stated here because `Intl` output differs between Hermes on iOS and on Android. */
export const NOTATIONS: Record<Language, Notation> = {
  'pt-BR': {
    decimalSeparator: ',',
    groupSeparator: '.',
    monthNames:
      'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro'.split(
        ' '
      ),
    weekdayNames: 'Domingo Segunda Terça Quarta Quinta Sexta Sábado'.split(' '),
    datePatterns: {
      short: '{d} {MMM}',
      shortWithYear: '{d} {MMM} {yyyy}',
      long: '{d} de {MMMM} de {yyyy}',
      shortWithWeekday: '{EEE}, {d} {MMM}',
      longWithWeekday: '{EEEE}, {d} de {MMMM}',
      numeric: '{dd}/{MM}/{yyyy}',
      month: '{MMMM} de {yyyy}',
      shortMonth: '{MMM} {yyyy}',
    },
  },
  en: {
    decimalSeparator: '.',
    groupSeparator: ',',
    monthNames:
      'January February March April May June July August September October November December'.split(
        ' '
      ),
    weekdayNames: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
    datePatterns: {
      short: '{d} {MMM}',
      shortWithYear: '{d} {MMM} {yyyy}',
      long: '{d} {MMMM} {yyyy}',
      shortWithWeekday: '{EEE}, {d} {MMM}',
      longWithWeekday: '{EEEE}, {d} {MMMM}',
      numeric: '{dd}/{MM}/{yyyy}',
      month: '{MMMM} {yyyy}',
      shortMonth: '{MMM} {yyyy}',
    },
  },
};
