import { act, screen } from '@testing-library/react-native';

import { setDeletionStage } from '~/services/account/deletionState';
import { signOut, startSession } from '~/services/account/session';
import { buildApiAccount } from '~/test/accountFactories';
import { pressControl } from '~/test/controls';
import { createFakeApi, respondWithError } from '~/test/createFakeApi';
import { insertWorkplace } from '~/test/factories';
import { flushUpdates, launchApp, renderApp } from '~/test/renderApp';

describe('an account that was deleted on another phone', () => {
  function renderDeletedAccount() {
    const api = createFakeApi({ 'GET /account': () => respondWithError(401, 'account_deleted') });
    const seed = (context) => insertWorkplace(context);
    return renderApp({ path: '/settings', fetch: api.fetch, seed }).then((app) => ({
      ...app,
      api,
    }));
  }

  test('can be exported from Sign-in, also after a relaunch', async () => {
    const { adapters, unmount } = await renderDeletedAccount();
    unmount();
    await launchApp(adapters);

    await pressControl('Export your data');
    await flushUpdates();

    const { workplaces } = JSON.parse(adapters.files.getState().shared[0].text);
    expect(workplaces).toMatchObject([{ name: 'UPA Vila Mariana' }]);
  });

  test('can be erased from Sign-in', async () => {
    const { adapters } = await renderDeletedAccount();

    await pressControl('Erase from this phone');
    await pressControl('Erase');

    expect(adapters.databases.listAccountIds()).toEqual([]);
    expect(screen.queryByText('Export your data')).toBeNull();
  });

  test('is not offered after another account has signed in', async () => {
    const { adapters, api } = await renderDeletedAccount();
    delete api.handlers['GET /account'];
    const account = buildApiAccount({ id: 'other', email: 'other@example.com' });
    await act(() => startSession(adapters, { token: 'other-token', account }));
    await flushUpdates();

    await act(() => signOut(adapters, 'requested'));

    expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
    expect(screen.queryByText('Export your data')).toBeNull();
  });
});

test.each([
  ['Erase data and sign out', []],
  ['Keep data and sign out', ['test-account']],
])('signing out after an unanswered deletion offers "%s"', async (label, expectedIds) => {
  const { adapters, getPathname } = await renderApp({
    path: '/settings',
    seed: (_, { deviceStore }) => setDeletionStage(deviceStore, 'test-account', 'unanswered'),
  });

  await pressControl('Sign out');
  await pressControl(label);

  expect(getPathname()).toBe('/sign-in');
  expect(adapters.databases.listAccountIds()).toEqual(expectedIds);
  expect(adapters.deviceStore.get('pendingDeletions')).toBeNull();
  expect(screen.queryByText('Account deleted')).toBeNull();
});
