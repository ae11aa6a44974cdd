import { act, fireEvent, screen } from '@testing-library/react-native';

import { listShifts } from '~/database/queries/shifts';
import { pressControl } from '~/test/controls';
import { insertShift, insertWorkplace } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';

const SHORT_VISIT = [
  '2026-10-18 16:05',
  '2026-10-18 16:31',
  { source: 'geofence', reviewReason: 'shortDuration', needsConfirmation: true },
];
const LONG_STAY = [
  '2026-10-17 06:52',
  '2026-10-18 07:14',
  { source: 'geofence', reviewReason: 'lateExit' },
];
const planDay = (date) => [`${date} 07:00`, `${date} 19:00`, { status: 'planned' }];

async function renderReview(shifts, options) {
  const app = await renderApp({
    path: '/review',
    seed(context) {
      const workplace = insertWorkplace(context, { terms: { weekendRateCents: 160_000 } });
      return shifts.map((shift) => insertShift(context, workplace, ...shift));
    },
    ...options,
  });
  return { ...app, getShifts: () => listShifts(app.database, '2026-10-01', '2026-10-31') };
}

test('with nothing to review, the screen says so and leads to Home', async () => {
  const { getPathname } = await renderReview([]);
  expect(await screen.findByText('All reviewed')).toBeOnTheScreen();

  await pressControl('Back to Home');

  expect(getPathname()).toBe('/');
});

test('a card shows the visit, its amount and that it is not counted', async () => {
  await renderReview([SHORT_VISIT]);

  expect(await screen.findByText(/^A visit of 26 min/)).toBeOnTheScreen();
  expect(screen.getByText('R$ 1,600')).toBeOnTheScreen();
  expect(screen.getByText('not counted')).toBeOnTheScreen();
});

test('one tap answers a card, and undo brings it back', async () => {
  const { getShifts } = await renderReview([SHORT_VISIT]);

  await pressControl('Discard');
  expect(getShifts()).toEqual([]);
  expect(screen.getByText('All reviewed')).toBeOnTheScreen();

  await pressControl('Undo');
  expect(screen.getByText(/^A visit of 26 min/)).toBeOnTheScreen();
});

test('discarding a shift with notes asks first', async () => {
  const [start, end, fields] = SHORT_VISIT;
  const { getShifts } = await renderReview([[start, end, { ...fields, notes: 'Bed 4' }]]);

  await pressControl('Discard');
  expect(screen.getByText('Its notes and procedures will be deleted too.')).toBeOnTheScreen();
  await pressControl('Cancel');

  expect(getShifts()).toHaveLength(1);
});

test('a 24 h stay offers the split with the extra amount, in Portuguese', async () => {
  const { getShifts } = await renderReview([LONG_STAY], { language: 'pt-BR' });
  expect(
    await screen.findByText('Você ficou 24 h 22 min aqui. Foram 2 plantões? São R$ 1.600 a mais.')
  ).toBeOnTheScreen();

  await pressControl('Dividir em 2');

  expect(getShifts().map((shift) => shift.amountCents)).toEqual([160_000, 160_000]);
});

test('the suggested end is named on its button', async () => {
  const { getShifts } = await renderReview([LONG_STAY]);

  await pressControl('Ended at 18:52');

  expect(getShifts()).toMatchObject([{ countedMinutes: 720, reviewReason: null }]);
});

test('"Other time" opens the shift form', async () => {
  const { getPathname, seeded } = await renderReview([LONG_STAY]);

  await pressControl('Other time');

  expect(getPathname()).toBe(`/shifts/${seeded[0].id}/edit`);
});

test('several missed shifts are marked as worked in one tap', async () => {
  const { getShifts } = await renderReview([planDay('2026-10-19'), planDay('2026-10-20')]);
  expect(await screen.findByText('Confirming them adds R$ 3,000.')).toBeOnTheScreen();

  await pressControl('I worked them all');

  expect(getShifts().map((shift) => shift.status)).toEqual(['closed', 'closed']);
});

test('a failed answer shows an error and keeps the card', async () => {
  const { adapters } = await renderReview([SHORT_VISIT]);
  adapters.databases.onStatement((sql) => {
    if (sql.startsWith('insert')) throw new Error('disk I/O error');
  });

  await pressControl('It was a shift');

  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByText(/^A visit of 26 min/)).toBeOnTheScreen();
});

test('a double tap answers one card and keeps its undo', async () => {
  const { getShifts } = await renderReview([planDay('2026-10-19'), planDay('2026-10-20')]);

  fireEvent.press((await screen.findAllByRole('button', { name: 'I did not work' }))[0]);
  await flushUpdates(150);
  await pressControl('I did not work');
  expect(getShifts()).toHaveLength(1);

  await pressControl('Undo');
  expect(getShifts()).toHaveLength(2);
});

test('undo is refused once an exit has closed the shift', async () => {
  const openShift = ['2026-10-19 07:00', null, { source: 'geofence' }];
  const { adapters, getShifts, seeded } = await renderReview([], {
    seed(context, { geofencing }) {
      const workplace = insertWorkplace(context);
      geofencing.setState({ insideWorkplaceIds: [workplace.id] });
      return insertShift(context, workplace, ...openShift);
    },
  });
  await pressControl('Still on shift');
  await act(() => adapters.geofencing.exit(seeded.workplaceId));

  await pressControl('Undo');

  expect(screen.getByText(/^Too late to undo/)).toBeOnTheScreen();
  expect(getShifts()).toMatchObject([{ status: 'closed' }]);
});
