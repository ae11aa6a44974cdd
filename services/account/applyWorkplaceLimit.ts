import { eq } from 'drizzle-orm';

import { listWorkplaces } from '~/database/queries/workplaces';
import { workplaces } from '~/database/schema';
import type { Workplace } from '~/domain/workplaces/workplace';
import { readHasProAccess } from '~/services/account/plan';
import type { DatabaseContext } from '~/services/databaseContext';

/** Returns the active workplaces that the current plan does not allow: all but the oldest. */
export function listWorkplacesOverLimit({ database, now }: DatabaseContext): Workplace[] {
  if (readHasProAccess(database, now)) return [];
  return listWorkplaces(database)
    .filter((workplace) => !workplace.archived)
    .slice(1);
}

/** Archives and returns the workplaces over the limit. Their pay terms stay open. */
export function applyWorkplaceLimit(context: DatabaseContext): Workplace[] {
  const excessWorkplaces = listWorkplacesOverLimit(context);
  for (const { id } of excessWorkplaces) {
    context.database
      .update(workplaces)
      .set({ archived: true, archivedByDowngrade: true })
      .where(eq(workplaces.id, id))
      .run();
  }
  return excessWorkplaces;
}
