import { isValidTimeZone, toInstant, toLocalDateTime } from '~/domain/timeZones';

test.each([
  ['America/Sao_Paulo', '2026-10-31', '22:30'],
  ['America/Manaus', '2026-10-31', '21:30'],
  ['Europe/Lisbon', '2026-11-01', '01:30'],
])('converts an instant to and from local time in %s', (timeZone, date, time) => {
  const instant = Date.parse('2026-11-01T01:30:00Z');
  expect(toLocalDateTime(instant, timeZone)).toEqual({ date, time });
  expect(toInstant({ date, time }, timeZone)).toBe(instant);
});

test('writes midnight as 00:00 of the new day', () => {
  expect(toLocalDateTime(Date.parse('2026-11-01T03:00:00Z'), 'America/Sao_Paulo')).toEqual({
    date: '2026-11-01',
    time: '00:00',
  });
});

test.each([
  ['a skipped time moves forward', '2026-03-29', '01:30', '2026-03-29T01:30:00Z'],
  ['a repeated time is its first occurrence', '2026-10-25', '01:30', '2026-10-25T00:30:00Z'],
  ['a later time that day uses the new offset', '2026-03-29', '07:00', '2026-03-29T06:00:00Z'],
])('at a daylight saving change, %s', (_name, date, time, expectedInstant) => {
  expect(toInstant({ date, time }, 'Europe/Lisbon')).toBe(Date.parse(expectedInstant));
});

test('rejects an unknown time zone', () => {
  expect(isValidTimeZone('America/Atlantis')).toBe(false);
});
