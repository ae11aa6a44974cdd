import { parseLocalDateTime } from '~/test/factories';

/** Returns the request that the form sends for a new shift. */
export function buildNewShiftRequest(workplace, start, end, { input, ...options } = {}) {
  return {
    shiftId: null,
    input: {
      workplaceId: workplace.id,
      start: parseLocalDateTime(start),
      end: parseLocalDateTime(end),
      kind: 'workload',
      notes: '',
      amountOverrideCents: null,
      ...input,
    },
    ...options,
  };
}
