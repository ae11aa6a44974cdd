import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '~/test/controls';
import { renderApp } from '~/test/renderApp';

function openOnboarding(requestedPermission) {
  return renderApp({
    path: '/onboarding',
    plan: 'free',
    seed(_context, adapters) {
      adapters.geofencing.setState({ permission: 'undetermined', requestedPermission });
      adapters.notifier.setState({ hasPermission: false });
    },
  });
}

test('onboarding asks for both permissions, adds a monitored workplace and ends on Home', async () => {
  const { adapters, getPathname } = await openOnboarding('always');
  await pressControl('Allow location');
  await pressControl('Allow notifications');
  await pressControl('Add my first workplace');
  fireEvent.changeText(screen.getByLabelText('Name'), 'UPA Lapa');
  fireEvent.changeText(screen.getByLabelText('Rate per shift'), '1200');
  await pressControl('Use my location');

  await pressControl('Save workplace');

  expect(getPathname()).toBe('/');
  expect(adapters.notifier.getState().hasPermission).toBe(true);
  expect(adapters.geofencing.getState().regions).toHaveLength(1);
});

test('refusing location continues with manual logging', async () => {
  await openOnboarding('denied');
  await pressControl('Allow location');
  expect(screen.getByText('You will log shifts by hand')).toBeOnTheScreen();

  await pressControl('Not now');
  await pressControl('Add my first workplace');

  expect(screen.getByText('You log shifts by hand.')).toBeOnTheScreen();
});

test('access below "Always" says that detection is not active', async () => {
  await openOnboarding('whenInUse');

  await pressControl('Allow location');

  expect(screen.getByText('Detection is not active yet')).toBeOnTheScreen();
});

test('the last step offers to restore a backup', async () => {
  const { getPathname } = await openOnboarding('always');
  await pressControl('I’ll log shifts by hand');
  await pressControl('Not now');

  await pressControl('Restore a backup');

  expect(getPathname()).toBe('/backup');
});
