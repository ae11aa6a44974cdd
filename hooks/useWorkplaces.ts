import { listWorkplaces } from '~/database/queries/workplaces';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';

/** Returns active and archived workplaces, oldest first. */
export function useWorkplaces(): WorkplaceWithTerms[] {
  return useDatabaseQuery(['workplaces'], ({ database }) => listWorkplaces(database));
}

export function useActiveWorkplaces(): WorkplaceWithTerms[] {
  return useWorkplaces().filter((workplace) => !workplace.archived);
}
