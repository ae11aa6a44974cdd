import { getShiftPeriod, listWeeks } from '~/domain/shifts/calendarGrid';
import { parseInstant } from '~/test/factories';

test.each([
  ['2026-02', 4, '2026-02-01'],
  ['2026-10', 5, '2026-09-27'],
  ['2026-08', 6, '2026-07-26'],
])('%s has %i weeks from Sunday %s', (month, weekCount, firstDate) => {
  const weeks = listWeeks(month);
  expect([weeks.length, weeks[0][0]]).toEqual([weekCount, firstDate]);
});

test.each([
  ['2026-10-21 06:56', '2026-10-21 19:04', 'day'],
  ['2026-10-21 18:50', '2026-10-22 07:00', 'night'],
  ['2026-10-21 07:05', '2026-10-22 06:40', 'fullDay'],
])('%s to %s has period %s', (start, end, expectedPeriod) => {
  const shift = { start: parseInstant(start), end: parseInstant(end), plannedStart: null };
  expect(getShiftPeriod(shift, 'America/Sao_Paulo')).toBe(expectedPeriod);
});
