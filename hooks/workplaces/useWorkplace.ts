import { useLocalSearchParams } from 'expo-router';

import { findOpenShift } from '~/database/queries/detectionShifts';
import { hasRecords, listUpcomingShiftIds } from '~/database/queries/workplaceChanges';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { useWorkplaces } from '~/hooks/useWorkplaces';

/** Returns the workplace of the route's `id` parameter. */
export function useRouteWorkplace(): WorkplaceWithTerms | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useWorkplaces().find((workplace) => workplace.id === id);
}

export function useWorkplaceUsage(id: string) {
  return useDatabaseQuery(['workplaceUsage', id], ({ database, now }) => ({
    hasRecords: hasRecords(database, id),
    hasOpenShift: findOpenShift(database, id) !== undefined,
    upcomingShiftCount: listUpcomingShiftIds(database, id, now).length,
  }));
}
