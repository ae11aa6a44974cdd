import { useLocalSearchParams } from 'expo-router';

import { listOpenShifts } from '~/database/queries/shifts';
import { hasRecords, listUpcomingShiftIds } from '~/database/queries/workplaceChanges';
import { getMonthOfDate, type Month } from '~/domain/dates';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useDatabaseQuery, useToday } from '~/hooks/useDatabaseQuery';
import { useWorkplaces } from '~/hooks/useWorkplaces';

/** Returns the workplace of the route's `id` parameter. */
export function useRouteWorkplace(): WorkplaceWithTerms | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useWorkplaces().find((workplace) => workplace.id === id);
}

export function useWorkplaceUsage(id: string) {
  return useDatabaseQuery(['workplaceUsage', id], ({ database, now }) => ({
    hasRecords: hasRecords(database, id),
    hasOpenShift: listOpenShifts(database).some((shift) => shift.workplaceId === id),
    upcomingShiftCount: listUpcomingShiftIds(database, id, now).length,
  }));
}

export function useCurrentMonth(): Month {
  return getMonthOfDate(useToday());
}
