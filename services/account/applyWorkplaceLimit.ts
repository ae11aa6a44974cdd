import { updateWorkplaceRow } from '~/database/queries/workplaceChanges';
import { listWorkplaces } from '~/database/queries/workplaces';
import { FREE_ACTIVE_WORKPLACE_COUNT } from '~/domain/limits';
import type { Workplace } from '~/domain/workplaces/workplace';
import { readHasProAccess } from '~/services/account/plan';
import type { DatabaseContext } from '~/services/databaseContext';
import { resetDetection } from '~/services/detection/resetDetection';

/** Returns the active workplaces that the current plan does not allow: all but the oldest. */
export function listWorkplacesOverLimit({ database, now }: DatabaseContext): Workplace[] {
  if (readHasProAccess(database, now)) return [];
  return listWorkplaces(database)
    .filter((workplace) => !workplace.archived)
    .slice(FREE_ACTIVE_WORKPLACE_COUNT);
}

/** Archives and returns the workplaces over the limit. Their pay terms stay open. */
export function applyWorkplaceLimit(context: DatabaseContext): Workplace[] {
  const excessWorkplaces = listWorkplacesOverLimit(context);
  for (const { id } of excessWorkplaces) {
    resetDetection(context, id);
    updateWorkplaceRow(context.database, id, { archived: true, archivedByDowngrade: true });
  }
  return excessWorkplaces;
}
