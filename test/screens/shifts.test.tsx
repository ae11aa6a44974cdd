import { act, fireEvent, screen } from '@testing-library/react-native';

import { getBalance } from '~/services/ledger';
import { confirmPicker, pressControl, typeText } from '~/test/controls';
import { insertShift, insertWorkplace, parseInstant } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';
import { listAllShifts } from '~/test/storedRecords';

const NOW = '2026-10-21T17:42:00Z';
const SALARY = { payType: 'monthly', rateCents: 1_200_000, employment: 'employee' };

function renderNewShift(terms, seed) {
  return renderApp({
    path: '/shifts/new?date=2026-10-05',
    now: NOW,
    seed: (context) => {
      const workplace = insertWorkplace(context, { id: 'upa', terms });
      seed?.(context, workplace);
    },
  });
}

function renderShift(path, { workplace, shift } = {}) {
  return renderApp({
    path,
    now: NOW,
    seed: (context) => {
      const upa = insertWorkplace(context, { id: 'upa', ...workplace });
      insertShift(context, upa, '2026-10-05 07:00', '2026-10-05 19:00', { id: 'a', ...shift });
    },
  });
}

async function pickValue(name, value) {
  await pressControl(name);
  await confirmPicker(value);
  await flushUpdates();
}

describe('the shift form', () => {
  test('acceptance check 2: 07:00 to 19:40 counts 720 minutes under a 12 h window', async () => {
    const app = await renderNewShift({ fixedWindowH: 12 });
    await pickValue('End: 19:00', '19:40');
    await pressControl('Save shift');
    expect(listAllShifts(app)).toMatchObject([
      { end: parseInstant('2026-10-05 19:40'), source: 'manual', countedMinutes: 720 },
    ]);
  });

  test('acceptance check 9: a 12 h extra shift adds R$ 1,200 to a R$ 12,000 salary', async () => {
    const workplace = { terms: { ...SALARY, contractHoursMonth: 120 } };
    const { context } = await renderShift('/shifts/a/edit', { workplace });
    expect(getBalance(context, 'upa', '2026-10').expectedCents).toBe(1_200_000);
    await pressControl('Extra', 'radio');
    await pressControl('Save shift');
    expect(getBalance(context, 'upa', '2026-10').expectedCents).toBe(1_320_000);
  });

  test('asks for missing contracted hours before it saves an extra shift', async () => {
    const app = await renderNewShift(SALARY);
    await pressControl('Extra', 'radio');
    await pressControl('Save shift');
    expect(screen.getByText('Enter a whole number of hours, from 1 to 744.')).toBeOnTheScreen();
    await typeText('Contracted hours a month', '120');
    await pressControl('Save shift');
    expect(listAllShifts(app)).toMatchObject([{ kind: 'extra', amountCents: 120_000 }]);
  });

  test('shows the next day, amount and reason of a night preset', async () => {
    await renderNewShift({ nightRateCents: 180_000 });
    await pressControl('19–7', 'radio');
    expect(screen.getByRole('button', { name: 'End: 07:00 +1' })).toBeOnTheScreen();
    expect(screen.getByText('12 h · night rate')).toBeOnTheScreen();
    expect(screen.getByText('R$ 1,800.00')).toBeOnTheScreen();
  });

  test('splits a 36 h shift on request', async () => {
    const app = await renderNewShift({ nightRateCents: 180_000 });
    await pressControl('Ends on another day');
    await pickValue(/^End date/, '2026-10-06');
    fireEvent(screen.getByLabelText('Split into 3 shifts'), 'valueChange', true);
    await pressControl('Save shift');
    expect(listAllShifts(app).map((shift) => shift.amountCents)).toEqual([
      150_000, 180_000, 150_000,
    ]);
  });

  test('refuses more than 168 h', async () => {
    const app = await renderNewShift();
    await pressControl('Ends on another day');
    await pickValue(/^End date/, '2026-10-12');
    await pressControl('Save shift');
    expect(screen.getByText('A shift can last up to 168 h.')).toBeOnTheScreen();
    expect(listAllShifts(app)).toEqual([]);
  });

  test('stores an overriding amount', async () => {
    const app = await renderNewShift();
    await pressControl('Amount and notes');
    await typeText('Amount for this shift', '1.750,50');
    await pressControl('Save shift');
    expect(listAllShifts(app)).toMatchObject([{ amountCents: 175_050 }]);
  });

  test('warns of an overlap at another workplace and still saves', async () => {
    const app = await renderNewShift({}, (context) => {
      const other = insertWorkplace(context, { name: 'Santa Casa', createdAt: context.now });
      insertShift(context, other, '2026-10-05 13:00', '2026-10-05 19:00');
    });
    expect(screen.getByText(/5 Oct · 13:00 – 19:00 · Santa Casa/)).toBeOnTheScreen();
    await pressControl('Save shift');
    expect(listAllShifts(app)).toHaveLength(2);
  });

  test('refuses the same shift twice at one workplace', async () => {
    const app = await renderShift('/shifts/new?date=2026-10-05');
    await pressControl('Save shift');
    expect(screen.getByText(/You already have a shift at this workplace/)).toBeOnTheScreen();
    expect(listAllShifts(app)).toHaveLength(1);
  });

  test('keeps an exit that is detected while it is open', async () => {
    const app = await renderApp({
      path: '/shifts/a/edit',
      now: NOW,
      seed: (context, adapters) => {
        const workplace = insertWorkplace(context, { id: 'upa' });
        insertShift(context, workplace, '2026-10-21 07:00', null, { id: 'a', source: 'geofence' });
        adapters.geofencing.setState({ insideWorkplaceIds: ['upa'] });
      },
    });
    await pressControl('Amount and notes');
    await typeText('Notes', 'Ward 3');
    await act(() => app.adapters.geofencing.exit('upa'));
    await flushUpdates();
    expect(screen.getByRole('button', { name: 'End: 14:42' })).toBeOnTheScreen();
    await pressControl('Save shift');
    expect(listAllShifts(app)).toMatchObject([
      { status: 'closed', end: Date.parse(NOW), endTyped: false, notes: 'Ward 3' },
    ]);
  });

  test('starts a shift now and leaves without a question', async () => {
    const app = await renderShift('/shifts/new');
    await pressControl('7–13', 'radio');
    await pressControl('Start now');
    expect(listAllShifts(app)[1]).toMatchObject({ status: 'open', start: Date.parse(NOW) });
    expect(app.getPathname()).toBe('/');
  });

  test('falls back to today for an invalid date in its link', async () => {
    await renderShift('/shifts/new?date=2026-02-31');
    expect(screen.getByRole('button', { name: 'Date: Wednesday, 21 October' })).toBeOnTheScreen();
  });
});

describe('the shift detail', () => {
  test('counts a past planned shift once it is marked as worked', async () => {
    const { context } = await renderShift('/shifts/a', { shift: { status: 'planned' } });
    await pressControl('I worked it');
    expect(getBalance(context, 'upa', '2026-10').expectedCents).toBe(150_000);
  });

  test('sends a past planned shift to review when a worked shift repeats it', async () => {
    await renderApp({
      path: '/shifts/a',
      now: NOW,
      seed: (context) => {
        const times = [insertWorkplace(context), '2026-10-05 07:00', '2026-10-05 19:00'];
        insertShift(context, ...times, { id: 'a', status: 'planned' });
        insertShift(context, ...times);
      },
    });
    expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'I worked it' })).toBeNull();
  });

  test('counts nothing for a handed-over shift', async () => {
    const { context } = await renderShift('/shifts/a');
    await pressControl('Hand over');
    await typeText('Colleague’s name', 'Ana');
    await pressControl('Confirm');
    expect(getBalance(context, 'upa', '2026-10').expectedCents).toBe(0);
  });

  test('counts a shift again once it is taken back', async () => {
    const { context } = await renderShift('/shifts/a', { shift: { transferredTo: 'Ana' } });
    await pressControl('Take it back');
    expect(getBalance(context, 'upa', '2026-10').expectedCents).toBe(150_000);
  });

  test('does not offer to take back a shift that was recorded again', async () => {
    await renderApp({
      path: '/shifts/a',
      now: NOW,
      seed: (context) => {
        const times = [insertWorkplace(context), '2026-10-05 07:00', '2026-10-05 19:00'];
        insertShift(context, ...times, { id: 'a', transferredTo: 'Ana' });
        insertShift(context, ...times);
      },
    });
    expect(screen.getByText(/It cannot be taken back/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take it back' })).toBeNull();
  });

  test('deletes a shift, with undo', async () => {
    const app = await renderShift('/shifts/a');
    await pressControl('Delete shift');
    expect(listAllShifts(app)).toEqual([]);
    await pressControl('Undo');
    expect(listAllShifts(app)).toMatchObject([{ id: 'a' }]);
  });

  test.each(['/shifts/a', '/shifts/a/edit'])('%s is read-only once archived', async (path) => {
    await renderShift(path, { workplace: { archived: true } });
    expect(screen.getByText(/This workplace is archived/)).toBeOnTheScreen();
    const name = /Edit shift|Save shift|Delete shift|Hand over|Add procedure/;
    expect(screen.queryAllByRole('button', { name })).toEqual([]);
  });

  test.each(['/shifts/unknown', '/shifts/unknown/edit'])('%s is not found', async (path) => {
    await renderShift(path);
    expect(screen.getByText('Shift not found')).toBeOnTheScreen();
  });
});
