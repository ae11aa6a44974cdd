import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { readShiftDetail } from '~/services/shifts/readShiftDetail';

/** Returns undefined for an unknown or deleted shift. */
export function useShiftDetail(shiftId: string) {
  return useDatabaseQuery(['shiftDetail', shiftId], (context) => readShiftDetail(context, shiftId));
}
