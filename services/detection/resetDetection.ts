import { findOpenShift } from '~/database/queries/detectionShifts';
import { deletePresence } from '~/database/queries/presence';
import { saveShifts } from '~/database/queries/shifts';
import type { DatabaseContext } from '~/services/databaseContext';

/** For a workplace whose detection stops: forgets its presence and asks for its open shift's end. */
export function resetDetection({ database }: DatabaseContext, workplaceId: string): void {
  deletePresence(database, workplaceId);
  const openShift = findOpenShift(database, workplaceId);
  if (openShift) saveShifts(database, [{ ...openShift, reviewReason: 'detectionStopped' }]);
}
