import type { Month } from '~/domain/dates';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { readCalendarMonth } from '~/services/shifts/readCalendarMonth';

export function useCalendarMonth(month: Month, workplaceId: string | null) {
  return useDatabaseQuery(['calendarMonth', month, workplaceId], (context) =>
    readCalendarMonth(context, month, workplaceId)
  );
}
