import { createSchedule, updateSchedule } from '~/domain/shifts/schedule';

test.each([
  ['07:00', '19:00', '2026-10-31'],
  ['19:00', '07:00', '2026-11-01'],
  ['07:00', '07:00', '2026-11-01'],
])('%s to %s from 31 October ends on %s', (startTime, endTime, expectedDate) => {
  expect(createSchedule('2026-10-31', { startTime, endTime }).endDate).toBe(expectedDate);
});

test('an overnight shift returns to one day when its end passes its start', () => {
  const schedule = createSchedule('2026-10-21', { startTime: '19:00', endTime: '07:00' });
  expect(updateSchedule(schedule, { endTime: '23:00' }).endDate).toBe('2026-10-21');
});

test.each([
  [{ date: '2026-10-25' }, '2026-10-26'],
  [{ endTime: '20:00' }, '2026-10-22'],
  [{ endTime: '06:00' }, '2026-10-22'],
])('a 36 h shift changed by %j ends on %s', (changes, expectedDate) => {
  const schedule = {
    date: '2026-10-21',
    startTime: '07:00',
    endDate: '2026-10-22',
    endTime: '19:00',
  };
  expect(updateSchedule(schedule, changes).endDate).toBe(expectedDate);
});
