import { findHoliday } from '~/domain/holidays';

test.each(['2024-03-29', '2025-04-18', '2026-04-03', '2027-03-26', '2049-04-16', '2076-04-17'])(
  '%s is Good Friday',
  (date) => {
    expect(findHoliday(date)).toBe('goodFriday');
  }
);

test('20 November is a national holiday from 2024', () => {
  expect(findHoliday('2023-11-20')).toBeUndefined();
  expect(findHoliday('2024-11-20')).toBe('blackConsciousness');
});

test('Carnival is not a national holiday', () => {
  expect(findHoliday('2027-02-09')).toBeUndefined();
});
