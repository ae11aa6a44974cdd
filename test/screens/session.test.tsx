import { act, fireEvent, screen } from '@testing-library/react-native';

import { startSession } from '~/services/account/session';
import { closeAccountStore } from '~/services/accountStore';
import { buildApiAccount } from '~/test/accountFactories';
import { pressControl } from '~/test/controls';
import { createFakeApi, neverRespond, respondWithError } from '~/test/createFakeApi';
import { insertWorkplace } from '~/test/factories';
import { flushUpdates, launchApp, renderApp } from '~/test/renderApp';

test('a signed-in route shows Sign-in while signed out', async () => {
  const { getPathname } = await renderApp({ path: '/settings', plan: null });

  expect(getPathname()).toBe('/sign-in');
});

test('the privacy page opens while signed out and goes back to Sign-in', async () => {
  const { getPathname } = await renderApp({ path: '/privacy', plan: null });
  expect(screen.getByText('What the server keeps')).toBeOnTheScreen();

  await pressControl('Back');

  expect(getPathname()).toBe('/sign-in');
});

test('a launch does not wait for the server', async () => {
  await renderApp({ path: '/settings', fetch: neverRespond });

  expect(screen.getByText('dev@example.com')).toBeOnTheScreen();
});

test('a refused token shows Sign-in, and signing in again opens Home', async () => {
  const api = createFakeApi({ 'GET /account': () => respondWithError(401, 'unauthorized') });
  const { adapters, getPathname } = await renderApp({
    path: '/settings',
    fetch: api.fetch,
    seed: (context) => insertWorkplace(context),
  });
  expect(screen.getByText('Sign in again')).toBeOnTheScreen();
  delete api.handlers['GET /account'];

  await act(() => startSession(adapters, { token: 'new-token', account: buildApiAccount() }));
  await flushUpdates();

  expect(getPathname()).toBe('/');
});

test('a database that does not open shows a retry and keeps its data', async () => {
  const { adapters, unmount } = await renderApp({ path: '/privacy' });
  unmount();
  await closeAccountStore(adapters, 'test-account');
  jest.spyOn(adapters, 'openDatabase').mockRejectedValueOnce(new Error('unable to open database'));
  await launchApp(adapters, '/settings');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('dev@example.com')).toBeOnTheScreen();
});

test('a tapped notification opens its route', async () => {
  const { adapters, getPathname } = await renderApp({ path: '/settings' });

  act(() => adapters.notifier.open('/review'));
  await flushUpdates();

  expect(getPathname()).toBe('/review');
});
