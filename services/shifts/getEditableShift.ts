import { getShift } from '~/database/queries/shifts';
import { getWorkplace } from '~/database/queries/workplaces';
import type { AppDatabase } from '~/database/types';
import type { Shift } from '~/domain/shifts/shift';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';

export function getActiveWorkplace(database: AppDatabase, id: string): WorkplaceWithTerms {
  const workplace = getWorkplace(database, id);
  if (workplace.archived) throw new Error(`workplace ${id} is archived and read-only`);
  return workplace;
}

/** Throws when the shift does not exist or its workplace is archived. */
export function getEditableShift(database: AppDatabase, id: string): Shift {
  const shift = getShift(database, id);
  getActiveWorkplace(database, shift.workplaceId);
  return shift;
}
