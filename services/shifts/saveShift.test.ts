import { listShiftProcedures } from '~/database/queries/procedures';
import { getShift } from '~/database/queries/shifts';
import { getWorkplace } from '~/database/queries/workplaces';
import { createDatabaseContext } from '~/services/databaseContext';
import { getBalance } from '~/services/ledger';
import { markShiftPaid } from '~/services/money/shiftPayment';
import { previewShift } from '~/services/shifts/previewShift';
import { addProcedure } from '~/services/shifts/procedures';
import { readCalendarMonth } from '~/services/shifts/readCalendarMonth';
import { saveShift } from '~/services/shifts/saveShift';
import { createTestContext, createTestStore } from '~/test/createTestStore';
import { insertShift, insertWorkplace, parseInstant, parseLocalDateTime } from '~/test/factories';
import { buildNewShiftRequest } from '~/test/shiftInputs';
import { listAllShifts } from '~/test/storedRecords';

const NOW = '2026-11-10T15:00:00Z';
let context;
let workplace;

beforeEach(async () => {
  context = await createTestContext({ now: NOW });
  workplace = insertWorkplace(context, { terms: { nightRateCents: 180_000 } });
});

const editShift = (shift, input) => saveShift(context, { shiftId: shift.id, input });
const previewNewShift = (...args) => previewShift(context, buildNewShiftRequest(...args));
const toTimes = (start, end) => ({
  start: parseLocalDateTime(start),
  end: parseLocalDateTime(end),
});

describe('a new shift', () => {
  test.each([
    ['2026-11-10 11:59', { status: 'closed', source: 'manual', startTyped: true, endTyped: true }],
    ['2026-11-10 12:01', { status: 'planned', source: 'planned', endTyped: false }],
  ])('that ends at %s, when it is noon, is stored as %j', (end, expectedFields) => {
    saveShift(context, buildNewShiftRequest(workplace, '2026-11-10 07:00', end));
    expect(listAllShifts(context)).toMatchObject([expectedFields]);
  });

  test.each(['America/Sao_Paulo', 'America/Manaus', 'Europe/Lisbon'])(
    'from 31 Oct 19:00 to 1 Nov 07:00 counts once, in October, with the phone in %s',
    async (timeZone) => {
      const { database, adapters } = await createTestStore({ now: NOW });
      const homeContext = createDatabaseContext(database, adapters);
      const hospital = insertWorkplace(homeContext);
      saveShift(
        homeContext,
        buildNewShiftRequest(hospital, '2026-10-31 19:00', '2026-11-01 07:00')
      );

      adapters.clock.setState({ timeZone });
      const movedContext = createDatabaseContext(database, adapters);
      const [october, november] = ['2026-10', '2026-11'].map((month) =>
        readCalendarMonth(movedContext, month, null)
      );

      expect(october.balances[0].counted).toEqual({
        shiftCount: 1,
        countedMinutes: 720,
        amountCents: 150_000,
      });
      expect(october.weeks[4][6]).toMatchObject({
        date: '2026-10-31',
        entries: [{ period: 'night' }],
      });
      expect([november.shiftCount, november.balances[0].expectedCents]).toEqual([0, 0]);
    }
  );

  test('is typed in the time zone of its workplace', () => {
    const manaus = insertWorkplace(context, { timeZone: 'America/Manaus' });
    saveShift(context, buildNewShiftRequest(manaus, '2026-10-05 07:00', '2026-10-05 19:00'));
    expect(listAllShifts(context)[0].start).toBe(Date.parse('2026-10-05T11:00:00Z'));
  });

  test.each([
    ['2026-10-12 07:00', null],
    ['2026-10-12 07:01', 'tooLong'],
    ['2026-10-05 07:00', 'endBeforeStart'],
  ])('from 5 October 07:00 to %s has error %s', (end, expectedError) => {
    expect(previewNewShift(workplace, '2026-10-05 07:00', end).error).toBe(expectedError);
  });

  test('is refused when it repeats a shift at the same workplace', () => {
    insertShift(context, workplace, '2026-10-05 06:52', '2026-10-05 19:10');
    const request = buildNewShiftRequest(workplace, '2026-10-05 07:00', '2026-10-05 19:00');
    expect(() => saveShift(context, request)).toThrow('duplicate');
  });

  test('only warns of a brief overlap at the same workplace', () => {
    const { id } = insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:30');
    const preview = previewNewShift(workplace, '2026-10-05 19:00', '2026-10-06 07:00');
    expect(preview).toMatchObject({ error: null, overlaps: [{ id }] });
  });

  test('does not conflict with a transferred or an adjacent shift', () => {
    insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00', {
      transferredTo: 'Ana',
    });
    insertShift(context, workplace, '2026-10-05 19:00', '2026-10-06 07:00');
    const preview = previewNewShift(workplace, '2026-10-05 07:00', '2026-10-05 19:00');
    expect(preview).toMatchObject({ error: null, overlaps: [] });
  });

  test.each([
    ['2026-10-06 00:59', 1],
    ['2026-10-06 01:00', 2],
  ])('from 07:00 to %s can be split into %i', (end, expectedCount) => {
    expect(previewNewShift(workplace, '2026-10-05 07:00', end).splitCount).toBe(expectedCount);
  });

  test('is refused at an archived workplace', () => {
    const archived = insertWorkplace(context, { archived: true });
    const request = buildNewShiftRequest(archived, '2026-10-05 07:00', '2026-10-05 19:00');
    expect(() => saveShift(context, request)).toThrow('archived');
  });

  test('stores contracted hours only in the terms from its month on', () => {
    const salary = { payType: 'monthly', rateCents: 1_200_000 };
    const terms = [{ ...salary, validFromMonth: '2026-08' }, salary];
    const hospital = insertWorkplace(context, { terms });
    const options = { input: { kind: 'extra' }, contractHoursMonth: 120 };
    saveShift(
      context,
      buildNewShiftRequest(hospital, '2026-10-05 07:00', '2026-10-05 19:00', options)
    );
    const storedTerms = getWorkplace(context.database, hospital.id).terms;
    expect(storedTerms.map((row) => row.contractHoursMonth)).toEqual([null, 120]);
  });
});

describe('an edit of a detected shift', () => {
  const detectedStart = parseInstant('2026-10-05 06:56') + 41_000;
  const insertDoubtfulShift = () =>
    insertShift(context, workplace, '2026-10-05 06:56', '2026-10-05 07:30', {
      start: detectedStart,
      source: 'geofence',
      reviewReason: 'shortDuration',
      needsConfirmation: true,
    });

  test('marks only the changed time as typed and keeps the seconds of the other', () => {
    const shift = insertDoubtfulShift();
    editShift(shift, { end: parseLocalDateTime('2026-10-05 19:00') });
    expect(getShift(context.database, shift.id)).toMatchObject({
      start: detectedStart,
      startTyped: false,
      endTyped: true,
      editedByUser: true,
    });
  });

  test('confirms the shift when a time changes', () => {
    editShift(insertDoubtfulShift(), { end: parseLocalDateTime('2026-10-05 19:00') });
    expect(listAllShifts(context)).toMatchObject([
      { reviewReason: null, needsConfirmation: false },
    ]);
  });

  test('does not confirm the shift when only notes and procedures change', () => {
    const shift = insertDoubtfulShift();
    editShift(shift, { notes: 'Ward 3' });
    addProcedure(context, shift.id, { name: 'Suture', category: 'other', quantity: 1, notes: '' });
    expect(listAllShifts(context)).toMatchObject([
      { notes: 'Ward 3', reviewReason: 'shortDuration', needsConfirmation: true },
    ]);
  });

  test.each([
    ['2026-10-05 07:20', '2026-10-05 19:00', 150_000],
    ['2026-10-05 19:00', '2026-10-06 07:00', 180_000],
  ])('planned for 07:00 and moved to %s – %s pays %i', (start, end, expectedCents) => {
    const shift = insertShift(context, workplace, '2026-10-05 06:56', '2026-10-05 19:02', {
      plannedStart: parseInstant('2026-10-05 07:00'),
      plannedEnd: parseInstant('2026-10-05 19:00'),
    });
    editShift(shift, toTimes(start, end));
    expect(listAllShifts(context)[0].amountCents).toBe(expectedCents);
  });
});

describe('an edit of an open shift', () => {
  let shift;
  beforeEach(() => {
    shift = insertShift(context, workplace, '2026-11-09 07:00', null);
  });

  test('without an end leaves it open', () => {
    editShift(shift, { start: parseLocalDateTime('2026-11-09 06:30') });
    expect(listAllShifts(context)).toMatchObject([{ status: 'open', startTyped: true }]);
  });

  test('with an end closes it', () => {
    editShift(shift, { end: parseLocalDateTime('2026-11-09 19:00') });
    expect(listAllShifts(context)).toMatchObject([
      { status: 'closed', endTyped: true, countedMinutes: 720 },
    ]);
  });

  test('with an end takes the planned shifts that it covers', () => {
    insertShift(context, workplace, '2026-11-09 07:00', '2026-11-09 19:00', { status: 'planned' });
    insertShift(context, workplace, '2026-11-09 19:00', '2026-11-10 07:00', { status: 'planned' });
    editShift(shift, { end: parseLocalDateTime('2026-11-10 07:05') });
    expect(listAllShifts(context)).toMatchObject([
      { status: 'closed', amountCents: 150_000 },
      { status: 'closed', amountCents: 180_000 },
    ]);
  });

  test('with a future end is refused', () => {
    const input = { end: parseLocalDateTime('2026-11-10 19:00') };
    expect(() => editShift(shift, input)).toThrow('endInFuture');
  });
});

test('a past planned shift stays uncounted after an edit', () => {
  const shift = insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00', {
    status: 'planned',
  });
  editShift(shift, { end: parseLocalDateTime('2026-10-05 20:00') });
  expect(getBalance(context, workplace.id, '2026-10').expectedCents).toBe(0);
});

test('a worked shift moved to the future becomes planned', () => {
  const shift = insertShift(context, workplace, '2026-10-20 07:00', '2026-10-20 19:00');
  editShift(shift, toTimes('2026-11-23 07:00', '2026-11-23 19:00'));
  expect(listAllShifts(context)).toMatchObject([{ status: 'planned', startDate: '2026-11-23' }]);
});

describe('moving a paid shift', () => {
  let shift;
  const readAmounts = ({ id }, month) => {
    const { expectedCents, receivedCents } = getBalance(context, id, month);
    return [expectedCents, receivedCents];
  };
  const moveToNovember = () => editShift(shift, toTimes('2026-11-03 07:00', '2026-11-03 19:00'));

  beforeEach(() => {
    shift = insertShift(context, workplace, '2026-10-05 07:00', '2026-10-05 19:00');
    markShiftPaid(context, shift.id);
  });

  test('to another month moves its payment', () => {
    moveToNovember();
    expect(readAmounts(workplace, '2026-10')).toEqual([0, 0]);
    expect(readAmounts(workplace, '2026-11')).toEqual([150_000, 150_000]);
  });

  test('to another workplace moves its payment without changing what arrived', () => {
    const other = insertWorkplace(context, { terms: { rateCents: 200_000 } });
    editShift(shift, { workplaceId: other.id });
    expect(readAmounts(workplace, '2026-10')).toEqual([0, 0]);
    expect(readAmounts(other, '2026-10')).toEqual([200_000, 150_000]);
  });

  test('is undone together with its payment', () => {
    moveToNovember()(context);
    expect(readAmounts(workplace, '2026-10')).toEqual([150_000, 150_000]);
    expect(readAmounts(workplace, '2026-11')).toEqual([0, 0]);
  });

  test('moves the dates of its procedures', () => {
    addProcedure(context, shift.id, { name: 'Suture', category: 'other', quantity: 1, notes: '' });
    moveToNovember();
    expect(listShiftProcedures(context.database, shift.id)[0].date).toBe('2026-11-03');
  });
});
