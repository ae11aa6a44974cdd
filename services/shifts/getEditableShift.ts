import { getShift } from '~/database/queries/shifts';
import type { AppDatabase } from '~/database/types';
import type { Shift } from '~/domain/shifts/shift';
import { getEditableWorkplace } from '~/services/workplaces/guards';

/** Throws when the shift does not exist or its workplace is archived. */
export function getEditableShift(database: AppDatabase, id: string): Shift {
  const shift = getShift(database, id);
  getEditableWorkplace(database, shift.workplaceId);
  return shift;
}
