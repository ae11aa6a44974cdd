import { useDeferredValue } from 'react';

import { useAccountStore } from '~/contexts/AccountStoreContext';
import { findShift } from '~/database/queries/shifts';
import { useDatabaseQuery } from '~/hooks/useDatabaseQuery';
import { createDatabaseContext } from '~/services/databaseContext';
import { previewShift } from '~/services/shifts/previewShift';
import type { ShiftRequest } from '~/services/shifts/shiftPlan';

/**
 * Deferred, so that a tap is drawn before a long series is priced. Returns undefined once the
 * edited shift is deleted.
 */
export function useShiftPreview(request: ShiftRequest) {
  const requestJson = useDeferredValue(JSON.stringify(request));
  return useDatabaseQuery(['shiftPreview', requestJson], (context) => {
    const deferredRequest: ShiftRequest = JSON.parse(requestJson);
    const { shiftId } = deferredRequest;
    const isDeleted = shiftId !== null && !findShift(context.database, shiftId);
    return isDeleted ? undefined : previewShift(context, deferredRequest);
  });
}

/** Returns a function that previews a request at once, for validation on submit. */
export function useReadShiftPreview() {
  const { database, adapters } = useAccountStore();
  return (request: ShiftRequest) =>
    previewShift(createDatabaseContext(database, adapters), request);
}
