import { getMonthOfDate, type LocalDate, type Month } from '~/domain/dates';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';

export function useToday(): LocalDate {
  return useDatabaseQuery(['today'], (context) => context.today);
}

export function useCurrentMonth(): Month {
  return getMonthOfDate(useToday());
}
