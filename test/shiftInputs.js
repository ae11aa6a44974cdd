/** Converts `2026-10-21 07:00` to a local date and time. */
export function parseLocalDateTime(text) {
  const [date, time] = text.split(' ');
  return { date, time };
}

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
