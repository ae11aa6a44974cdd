import { getWorkplace, listWorkplaces } from '~/database/queries/workplaces';
import { findReachedLimit } from '~/domain/workplaces/activeLimit';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { readHasProAccess } from '~/services/account/plan';
import type { DatabaseContext } from '~/services/databaseContext';

export function assertCanActivateWorkplace({ database, now }: DatabaseContext): void {
  const limit = findReachedLimit(listWorkplaces(database), readHasProAccess(database, now));
  if (limit) throw new Error(`the ${limit} limit of active workplaces is reached`);
}

export function getEditableWorkplace(
  { database }: DatabaseContext,
  id: string
): WorkplaceWithTerms {
  const workplace = getWorkplace(database, id);
  if (workplace.archived) throw new Error(`workplace ${id} is archived and read-only`);
  return workplace;
}
