import { getWorkplace, listWorkplaces } from '~/database/queries/workplaces';
import type { AppDatabase } from '~/database/types';
import { findReachedLimit } from '~/domain/workplaces/activeLimit';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';
import { readHasProAccess } from '~/services/account/plan';
import type { DatabaseContext } from '~/services/databaseContext';

export function assertCanActivateWorkplace({ database, now }: DatabaseContext): void {
  const limit = findReachedLimit(listWorkplaces(database), readHasProAccess(database, now));
  if (limit) throw new Error(`the ${limit} limit of active workplaces is reached`);
}

/** Throws when the workplace does not exist or is archived. */
export function getEditableWorkplace(database: AppDatabase, id: string): WorkplaceWithTerms {
  const workplace = getWorkplace(database, id);
  if (workplace.archived) throw new Error(`workplace ${id} is archived and read-only`);
  return workplace;
}
