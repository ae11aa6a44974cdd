import { listWorkplaces } from '~/database/queries/workplaces';
import { getMonthOfDate } from '~/domain/dates';
import { MAX_ACTIVE_WORKPLACE_COUNT } from '~/domain/limits';
import type { Workplace } from '~/domain/workplaces/workplace';
import type { DatabaseContext } from '~/services/databaseContext';
import { reactivateWorkplace } from '~/services/workplaces/archiveWorkplace';

/** Returns the workplaces that a downgrade archived, as many as fit beside the active ones. */
export function listReactivatableWorkplaces({ database }: DatabaseContext): Workplace[] {
  const workplaces = listWorkplaces(database);
  const activeCount = workplaces.filter((workplace) => !workplace.archived).length;
  return workplaces
    .filter((workplace) => workplace.archivedByDowngrade)
    .slice(0, MAX_ACTIVE_WORKPLACE_COUNT - activeCount);
}

export function reactivateWorkplaces(context: DatabaseContext): void {
  for (const { id } of listReactivatableWorkplaces(context)) {
    reactivateWorkplace(context, id, getMonthOfDate(context.today));
  }
}
