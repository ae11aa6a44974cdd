import {
  createRule,
  getUntilDate,
  listOccurrenceDates,
  moveRule,
} from '~/domain/shifts/recurrence';

describe('listOccurrenceDates', () => {
  test.each([
    [
      'repeats on the chosen weekdays',
      { kind: 'weekly', weekdays: [1, 4], intervalWeeks: 1 },
      ['2026-10-22', '2026-10-26', '2026-10-29', '2026-11-02'],
      '2026-11-02',
    ],
    [
      'skips whole Sunday-to-Saturday weeks',
      { kind: 'weekly', weekdays: [1, 4], intervalWeeks: 2 },
      ['2026-10-22', '2026-11-02', '2026-11-05', '2026-11-16'],
      '2026-11-17',
    ],
    [
      'counts weeks from the first occurrence',
      { kind: 'weekly', weekdays: [1], intervalWeeks: 2 },
      ['2026-10-26', '2026-11-09'],
      '2026-11-17',
    ],
    [
      'repeats every N days across a month end',
      { kind: 'everyNDays', intervalDays: 4 },
      ['2026-10-21', '2026-10-25', '2026-10-29', '2026-11-02'],
      '2026-11-05',
    ],
    [
      'leaves out an nth weekday before the first date',
      { kind: 'nthWeekday', weekday: 6, ordinal: 2 },
      ['2026-11-14', '2026-12-12', '2027-01-09'],
      '2027-01-31',
    ],
    [
      'finds the last weekday of short and long months',
      { kind: 'nthWeekday', weekday: 0, ordinal: -1 },
      ['2026-10-25', '2026-11-29', '2026-12-27', '2027-01-31', '2027-02-28'],
      '2027-02-28',
    ],
    [
      'returns nothing for an end before the first date',
      { kind: 'everyNDays', intervalDays: 2 },
      [],
      '2026-09-01',
    ],
  ])('%s', (_name, rule, expectedDates, untilDate) => {
    expect(listOccurrenceDates({ rule, untilDate }, '2026-10-21')).toEqual(expectedDates);
  });
});

test.each([
  ['2026-10-21', 12, '2027-10-20'],
  ['2026-11-01', 3, '2027-01-31'],
  ['2026-08-31', 6, '2027-02-27'],
])('a period from %s of %i months ends on %s', (fromDate, monthCount, expectedDate) => {
  expect(getUntilDate(fromDate, monthCount)).toBe(expectedDate);
});

test('a fifth weekday becomes the last weekday of the month', () => {
  expect(createRule('nthWeekday', '2026-10-31')).toEqual({
    kind: 'nthWeekday',
    weekday: 6,
    ordinal: -1,
  });
});

test('moving one weekday of a weekly rule keeps the others', () => {
  const rule = { kind: 'weekly', weekdays: [1, 3], intervalWeeks: 1 };
  expect(moveRule(rule, '2026-10-19', '2026-10-23').weekdays).toEqual([3, 5]);
});
