import { act, fireEvent, screen } from '@testing-library/react-native';

import { listOpenShifts } from '~/database/queries/shifts';
import { pressControl } from '~/test/controls';
import { insertShift, insertWorkplace } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';

jest.mock('~/components/detection/OpenShiftCard', () => ({
  OpenShiftCard: jest.fn(jest.requireActual('~/components/detection/OpenShiftCard').OpenShiftCard),
}));

function renderWithWorkplace({ path = '/', access, workplaceFields, shift } = {}) {
  return renderApp({
    path,
    seed(context, adapters) {
      const workplace = insertWorkplace(context, { id: 'upa', ...workplaceFields });
      adapters.geofencing.setState(access);
      if (shift) insertShift(context, workplace, ...shift);
    },
  });
}

const renderOpenShift = () =>
  renderWithWorkplace({
    access: { insideWorkplaceIds: ['upa'] },
    shift: ['2026-10-21 06:56', null, { source: 'geofence' }],
  });

describe('the open shift card', () => {
  test('appears on arrival', async () => {
    const { adapters } = await renderWithWorkplace();
    await act(() => adapters.geofencing.enter('upa'));
    expect(await screen.findByText('Arrival detected at 14:42')).toBeOnTheScreen();
  });

  test('ticks without re-rendering the card', async () => {
    const { adapters } = await renderOpenShift();
    expect(await screen.findByText('07:46:00')).toBeOnTheScreen();
    const { OpenShiftCard } = jest.requireMock('~/components/detection/OpenShiftCard');
    expect(OpenShiftCard).toHaveBeenCalled();
    OpenShiftCard.mockClear();

    adapters.clock.advance(12_000);
    await flushUpdates(1000);

    expect(screen.getByText('07:46:12')).toBeOnTheScreen();
    expect(OpenShiftCard).not.toHaveBeenCalled();
  });

  test('Close now closes the shift, and undo reopens it', async () => {
    const { database } = await renderOpenShift();
    await pressControl('Close now');
    expect(listOpenShifts(database)).toEqual([]);

    await pressControl('Undo');
    expect(screen.getByText('On shift · UPA Vila Mariana')).toBeOnTheScreen();
  });

  test('a double tap on Close now keeps its undo', async () => {
    await renderOpenShift();
    const button = await screen.findByRole('button', { name: 'Close now' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('leaves the detail screen when Close now cancels its shift', async () => {
    const { getPathname } = await renderWithWorkplace({
      access: { insideWorkplaceIds: ['upa'] },
      shift: ['2026-10-21 14:42', null],
    });
    await pressControl(/^On shift/);
    expect(getPathname()).toMatch(/^\/shifts\//);

    await pressControl('Close now');
    expect(getPathname()).toBe('/');
  });

  test('stays closed after the next foreground replays the enter', async () => {
    const { adapters, database } = await renderOpenShift();
    await pressControl('Close now');
    act(() => adapters.device.enterForeground());
    await flushUpdates();
    expect(listOpenShifts(database)).toEqual([]);
  });
});

test('Start now opens the next planned shift', async () => {
  const shift = ['2026-10-21 15:00', '2026-10-21 21:00', { status: 'planned' }];
  await renderWithWorkplace({ shift });

  await pressControl('Start now');

  expect(screen.getByText('Started at 14:42')).toBeOnTheScreen();
});

test('the review banner counts the cases and opens them', async () => {
  const shift = ['2026-10-20 07:00', '2026-10-20 19:00', { status: 'planned' }];
  const { getPathname } = await renderWithWorkplace({ shift });

  await pressControl(/1 shift to review/);

  expect(getPathname()).toBe('/review');
});

describe('the location banner', () => {
  test('requests the permission, then disappears and detection starts', async () => {
    const { adapters } = await renderWithWorkplace({ access: { permission: 'whenInUse' } });
    await pressControl(/Allow location$/);
    expect(screen.queryByText('Automatic detection is paused')).toBeNull();
    expect(adapters.geofencing.getState().regions).toHaveLength(1);
  });

  test.each([
    ['Automatic detection is paused', { permission: 'denied', canAskAgain: false }],
    ['Location is approximate', { isPrecise: false }],
  ])('"%s" opens the settings of the app', async (title, access) => {
    const { adapters } = await renderWithWorkplace({ access });
    await pressControl(new RegExp(title));
    expect(adapters.device.getState().settingsOpenCount).toBe(1);
  });

  test('"Location is off" opens the location settings, and goes once it is on', async () => {
    const { adapters } = await renderWithWorkplace({ access: { isServiceEnabled: false } });
    await pressControl(/Location is off/);
    expect(adapters.geofencing.getState().serviceSettingsOpenCount).toBe(1);

    adapters.geofencing.setState({ isServiceEnabled: true });
    act(() => adapters.device.enterForeground());
    await flushUpdates();
    expect(screen.queryByText('Location is off')).toBeNull();
  });

  test('is absent when no workplace uses detection', async () => {
    await renderWithWorkplace({
      access: { permission: 'denied' },
      workplaceFields: { detectionEnabled: false },
    });
    expect(await screen.findByText('Expected')).toBeOnTheScreen();
    expect(screen.queryByText('Automatic detection is paused')).toBeNull();
  });
});

test('a return to the foreground restores geofences that the system dropped', async () => {
  const { adapters } = await renderWithWorkplace();
  adapters.geofencing.setState({ regions: [] });

  act(() => adapters.device.enterForeground());
  await flushUpdates();

  expect(adapters.geofencing.getState().regions).toMatchObject([{ workplaceId: 'upa' }]);
});

test.each([
  ['On at 1 workplace', {}],
  ['Off at every workplace', { workplaceFields: { detectionEnabled: false } }],
  ['Paused: needs location “Always”', { access: { permission: 'whenInUse' } }],
])('Settings shows the detection status "%s"', async (expectedStatus, options) => {
  await renderWithWorkplace({ path: '/settings', ...options });

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});
