import { findRecurrence } from '~/database/queries/recurrences';
import { listShifts, saveShifts } from '~/database/queries/shifts';
import { recurrences } from '~/database/schema';
import { toLocalDateTime } from '~/domain/timeZones';
import { deleteShift } from '~/services/shifts/deleteShift';
import { previewShift } from '~/services/shifts/previewShift';
import { addProcedure } from '~/services/shifts/procedures';
import { saveShift } from '~/services/shifts/saveShift';
import { transferShift } from '~/services/shifts/transferShift';
import { createTestContext } from '~/test/createTestStore';
import { insertShift, insertWorkplace, parseLocalDateTime } from '~/test/factories';
import { buildNewShiftRequest } from '~/test/shiftInputs';
import { listAllShifts } from '~/test/storedRecords';

const EVERY_TWO_DAYS = { kind: 'everyNDays', intervalDays: 2 };
let context;
let workplace;

beforeEach(async () => {
  context = await createTestContext({ now: '2026-10-20T15:00:00Z' });
  workplace = insertWorkplace(context, { terms: { nightRateCents: 180_000, fixedWindowH: 12 } });
});

const getShiftOn = (date) => listShifts(context.database, date, date)[0];
const readState = () => [listAllShifts(context), context.database.select().from(recurrences).all()];

/** Returns each start as `MM-DD HH:mm`. */
function listStarts(timeZone = workplace.timeZone) {
  return listAllShifts(context).map((shift) => {
    const { date, time } = toLocalDateTime(shift.start, timeZone);
    return `${date.slice(5)} ${time}`;
  });
}

function buildRequest(
  untilDate,
  { rule = EVERY_TWO_DAYS, end = '2026-11-03 19:00', ...options } = {}
) {
  const recurrence = { rule, untilDate };
  return buildNewShiftRequest(workplace, '2026-11-03 07:00', end, { recurrence, ...options });
}

function editFollowing(date, input, recurrenceChanges) {
  const { id, seriesId } = getShiftOn(date);
  const recurrence = { ...findRecurrence(context.database, seriesId), ...recurrenceChanges };
  return saveShift(context, { shiftId: id, input, recurrence });
}

describe('a new series', () => {
  test('of 12×36 for a year has 183 planned shifts', () => {
    saveShift(context, buildRequest('2027-11-02'));
    expect(listAllShifts(context).filter(({ status }) => status === 'planned')).toHaveLength(183);
  });

  test('keeps its local time across a daylight saving change at the workplace', () => {
    const lisbon = insertWorkplace(context, { timeZone: 'Europe/Lisbon' });
    const recurrence = { rule: EVERY_TWO_DAYS, untilDate: '2026-10-26' };
    saveShift(
      context,
      buildNewShiftRequest(lisbon, '2026-10-22 08:00', '2026-10-22 20:00', { recurrence })
    );
    expect(listStarts('UTC')).toEqual(['10-22 07:00', '10-24 07:00', '10-26 08:00']);
  });

  test('skips a date that already has the shift', () => {
    insertShift(context, workplace, '2026-11-05 08:00', '2026-11-05 19:00', { status: 'planned' });
    saveShift(context, buildRequest('2026-11-07'));
    expect(listStarts()).toEqual(['11-03 07:00', '11-05 08:00', '11-07 07:00']);
  });

  test('that starts in the past counts nothing until confirmed', () => {
    const recurrence = { rule: EVERY_TWO_DAYS, untilDate: '2026-10-07' };
    saveShift(
      context,
      buildNewShiftRequest(workplace, '2026-10-05 07:00', '2026-10-05 19:00', { recurrence })
    );
    expect(listAllShifts(context).map(({ status }) => status)).toEqual(['planned', 'planned']);
  });

  test('of split 24 h shifts becomes a day series and a night series', () => {
    saveShift(context, buildRequest('2026-11-05', { end: '2026-11-04 07:00', shouldSplit: true }));
    deleteShift(context, getShiftOn('2026-11-03').id, 'following');
    expect(listAllShifts(context)).toMatchObject([
      { startDate: '2026-11-03', amountCents: 180_000 },
      { startDate: '2026-11-05', amountCents: 180_000 },
    ]);
  });

  test.each([
    ['2028-11-02', {}, null],
    ['2028-11-03', {}, 'untilTooLate'],
    ['2026-11-02', {}, 'noOccurrences'],
    ['2026-11-30', { end: '2026-11-05 19:00' }, 'occurrencesOverlap'],
  ])('until %s with %j has error %s', (untilDate, options, expectedError) => {
    expect(previewShift(context, buildRequest(untilDate, options)).error).toBe(expectedError);
  });

  test('is undone without a trace', () => {
    saveShift(context, buildRequest('2026-11-30'))(context);
    expect(readState()).toEqual([[], []]);
  });
});

describe('an existing series', () => {
  const nightTimes = {
    start: parseLocalDateTime('2026-11-05 19:00'),
    end: parseLocalDateTime('2026-11-06 07:00'),
  };
  const nextDayTimes = {
    start: parseLocalDateTime('2026-11-06 07:00'),
    end: parseLocalDateTime('2026-11-06 19:00'),
  };

  beforeEach(() => {
    saveShift(context, buildRequest('2026-11-09'));
  });

  test('changes one occurrence for "this one"', () => {
    saveShift(context, { shiftId: getShiftOn('2026-11-05').id, input: nightTimes });
    expect(listStarts()).toEqual(['11-03 07:00', '11-05 19:00', '11-07 07:00', '11-09 07:00']);
  });

  test('changes the later occurrences for "this and following"', () => {
    editFollowing('2026-11-05', nightTimes);
    expect(listStarts()).toEqual(['11-03 07:00', '11-05 19:00', '11-07 19:00', '11-09 19:00']);
  });

  test('moves the later occurrences with the date', () => {
    editFollowing('2026-11-05', nextDayTimes, { untilDate: '2026-11-10' });
    expect(listStarts()).toEqual(['11-03 07:00', '11-06 07:00', '11-08 07:00', '11-10 07:00']);
  });

  test('regenerates the later occurrences for a new rule', () => {
    editFollowing('2026-11-05', {}, { rule: { kind: 'everyNDays', intervalDays: 3 } });
    expect(listStarts()).toEqual(['11-03 07:00', '11-05 07:00', '11-08 07:00']);
  });

  test('extends without restoring a deleted occurrence', () => {
    deleteShift(context, getShiftOn('2026-11-07').id, 'single');
    editFollowing('2026-11-05', {}, { untilDate: '2026-11-11' });
    expect(listStarts()).toEqual(['11-03 07:00', '11-05 07:00', '11-09 07:00', '11-11 07:00']);
  });

  test('keeps the times of later occurrences when only notes change', () => {
    editFollowing('2026-11-05', nightTimes);
    editFollowing('2026-11-03', { notes: 'ICU' });
    expect(listStarts()).toEqual(['11-03 07:00', '11-05 19:00', '11-07 19:00', '11-09 19:00']);
    expect(listAllShifts(context).map(({ notes }) => notes)).toEqual(['ICU', 'ICU', 'ICU', 'ICU']);
  });

  describe.each([
    ['worked', (shift) => saveShifts(context.database, [{ ...shift, status: 'closed' }])],
    ['edited', ({ id }) => saveShift(context, { shiftId: id, input: { notes: 'ICU' } })],
    ['transferred', ({ id }) => transferShift(context, id, 'Ana')],
    [
      'annotated with a procedure',
      ({ id }) =>
        addProcedure(context, id, { name: 'Suture', category: '', quantity: 1, notes: '' }),
    ],
  ])('with an occurrence that was %s', (_name, changeShift) => {
    beforeEach(() => {
      changeShift(getShiftOn('2026-11-07'));
    });

    test('leaves it out of an edit', () => {
      editFollowing('2026-11-05', nightTimes);
      expect(listStarts()).toEqual(['11-03 07:00', '11-05 19:00', '11-07 07:00', '11-09 19:00']);
    });

    test('leaves it out of a deletion', () => {
      deleteShift(context, getShiftOn('2026-11-05').id, 'following');
      expect(listStarts()).toEqual(['11-03 07:00', '11-07 07:00']);
    });
  });

  test.each([
    ['an edit', () => editFollowing('2026-11-05', nightTimes)],
    ['a move', () => editFollowing('2026-11-05', nextDayTimes)],
    ['a deletion', () => deleteShift(context, getShiftOn('2026-11-05').id, 'following')],
  ])('is restored by undoing %s of the following occurrences', (_name, applyChange) => {
    const originalState = readState();
    applyChange()(context);
    expect(readState()).toEqual(originalState);
  });
});

test('an edit of the later part of a split monthly series keeps all of its occurrences', () => {
  const rule = { kind: 'nthWeekday', weekday: 6, ordinal: 1 };
  const options = { recurrence: { rule, untilDate: '2026-11-30' }, shouldSplit: true };
  saveShift(
    context,
    buildNewShiftRequest(workplace, '2026-10-03 19:00', '2026-10-04 19:00', options)
  );

  editFollowing('2026-10-04', { notes: 'Ward 3' });

  expect(listStarts()).toEqual(['10-03 19:00', '10-04 07:00', '11-07 19:00', '11-08 07:00']);
});
