import { screen } from '@testing-library/react-native';

import { saveShift } from '~/services/shifts/saveShift';
import { pressControl } from '~/test/controls';
import { insertWorkplace } from '~/test/factories';
import { renderApp } from '~/test/renderApp';
import { buildNewShiftRequest } from '~/test/shiftInputs';
import { listAllShifts } from '~/test/storedRecords';

const NOW = '2026-10-21T17:42:00Z';

/** Opens the detail of the second of three weekly occurrences. */
async function renderOccurrence() {
  const app = await renderApp({
    path: '/calendar',
    now: NOW,
    seed: (context) => {
      const workplace = insertWorkplace(context, { terms: { nightRateCents: 180_000 } });
      const rule = { kind: 'weekly', weekdays: [4], intervalWeeks: 1 };
      const options = { recurrence: { rule, untilDate: '2026-11-05' } };
      saveShift(
        context,
        buildNewShiftRequest(workplace, '2026-10-22 07:00', '2026-10-22 19:00', options)
      );
    },
  });
  await pressControl(/29 October/);
  await pressControl(/07:00 – 19:00/);
  return app;
}

test('a year of 12×36 nights at a second workplace takes at most 8 taps from the Calendar', async () => {
  const app = await renderApp({
    path: '/calendar',
    now: NOW,
    seed: (context) => {
      insertWorkplace(context);
      insertWorkplace(context, { id: 'second', name: 'Santa Casa', createdAt: context.now });
    },
  });
  const taps = [
    [/22 October/],
    ['New rota from this day'],
    ['Santa Casa', 'radio'],
    ['19–7', 'radio'],
    ['12×36', 'radio'],
    ['1 year', 'radio'],
    ['Save rota'],
  ];
  for (const tap of taps) await pressControl(...tap);

  const shifts = listAllShifts(app);
  expect(taps.length).toBeLessThanOrEqual(8);
  expect(shifts).toHaveLength(183);
  expect(shifts[182]).toMatchObject({
    workplaceId: 'second',
    status: 'planned',
    start: Date.parse('2027-10-21T22:00:00Z'),
    end: Date.parse('2027-10-22T10:00:00Z'),
  });
});

test('a monthly rota takes its weekday from the first date', async () => {
  await renderApp({
    path: '/shifts/new?date=2026-11-14&repeat=1',
    now: NOW,
    seed: (context) => insertWorkplace(context),
  });
  await pressControl('Monthly', 'radio');
  expect(screen.getByText('2nd Saturday of the month')).toBeOnTheScreen();
  expect(screen.getByText('7 shifts, from 14 Nov 2026 to 8 May 2027')).toBeOnTheScreen();
});

test.each([
  ['This one', [150_000, 180_000, 150_000]],
  ['This and following', [150_000, 180_000, 180_000]],
])('an edit to nights for "%s" prices the series as %j', async (scope, expectedCents) => {
  const app = await renderOccurrence();
  await pressControl('Edit shift');
  await pressControl('19–7', 'radio');
  await pressControl('Save shift');
  await pressControl(scope);
  expect(listAllShifts(app).map((shift) => shift.amountCents)).toEqual(expectedCents);
});

test('a change of weekdays applies to this and the following occurrences', async () => {
  const app = await renderOccurrence();
  await pressControl('Edit shift');
  await pressControl('Rota · Every week: Thu');
  await pressControl('Monday', 'checkbox');
  await pressControl('Save rota');
  expect(listAllShifts(app).map((shift) => shift.startDate)).toEqual([
    '2026-10-22',
    '2026-10-29',
    '2026-11-02',
    '2026-11-05',
  ]);
});

test.each([
  ['This one', ['2026-10-22', '2026-11-05']],
  ['This and following', ['2026-10-22']],
])('a deletion of "%s" leaves %j', async (scope, expectedDates) => {
  const app = await renderOccurrence();
  await pressControl('Delete shift');
  await pressControl(scope);
  expect(listAllShifts(app).map((shift) => shift.startDate)).toEqual(expectedDates);
});
