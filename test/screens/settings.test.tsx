import { act, fireEvent, screen } from '@testing-library/react-native';

import { getProfile, updateProfile } from '~/database/queries/profile';
import { pressControl } from '~/test/controls';
import { createFakeApi, respondWithError, respondWithNoContent } from '~/test/createFakeApi';
import { insertWorkplace, parseInstant } from '~/test/factories';
import { flushUpdates, renderApp } from '~/test/renderApp';

describe('Settings', () => {
  test.each([
    'Ana Souza',
    'CRM/SP 123456',
    'Active until 21 Oct 2027',
    '1 active',
    'In force since 1 Jan 2026',
    'Last file created: 19 Oct 2026',
    'Rendeu 1.0.0',
  ])('shows %s', async (text) => {
    await renderApp({
      path: '/settings',
      seed(context) {
        insertWorkplace(context);
        const lastExportAt = parseInstant('2026-10-19 23:30');
        updateProfile(context.database, { name: 'Ana Souza', crm: 'CRM/SP 123456', lastExportAt });
      },
    });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('saves the dependents', async () => {
    const { database } = await renderApp({ path: '/settings' });

    await pressControl('Increase: Dependents');
    await pressControl('Increase: Dependents');

    expect(getProfile(database).dependents).toBe(2);
  });

  test('switches the language', async () => {
    await renderApp({ path: '/settings' });
    await pressControl(/^Language/);

    fireEvent.press(await screen.findByRole('radio', { name: /Português/ }));

    expect(await screen.findByText('Locais de trabalho')).toBeOnTheScreen();
  });

  test('signs out after a confirmation', async () => {
    const { adapters, getPathname } = await renderApp({ path: '/settings' });
    await pressControl('Sign out');
    expect(getPathname()).toBe('/settings');

    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    await flushUpdates();

    expect(getPathname()).toBe('/sign-in');
    expect(adapters.databases.listAccountIds()).toEqual(['test-account']);
  });
});

describe('account deletion', () => {
  async function renderDeletion(typedWord: string, respond = respondWithNoContent) {
    const api = createFakeApi({ 'DELETE /account': respond });
    const app = await renderApp({
      path: '/delete-account',
      fetch: api.fetch,
      seed: (context) => insertWorkplace(context),
    });
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), typedWord);
    return { ...app, api };
  }

  test('ends at Sign-in with no database', async () => {
    const { adapters } = await renderDeletion('delete ');

    await pressControl('Delete account and data');

    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(adapters.databases.listAccountIds()).toEqual([]);
    expect(adapters.crashReporter.getState().errors).toEqual([]);
  });

  test('needs the confirmation word', async () => {
    await renderDeletion('DELET');

    expect(screen.getByRole('button', { name: 'Delete account and data' })).toBeDisabled();
  });

  test('explains and sends nothing while offline', async () => {
    const { adapters } = await renderDeletion('DELETE');
    act(() => adapters.network.setState({ isOnline: false }));

    await pressControl('Delete account and data');

    expect(screen.getByText(/Connect to delete your account/)).toBeOnTheScreen();
    expect(adapters.deviceStore.get('pendingDeletions')).toBeNull();
  });

  test('keeps the data when the server fails', async () => {
    const { adapters } = await renderDeletion('DELETE', () =>
      respondWithError(503, 'service_unavailable')
    );

    await pressControl('Delete account and data');

    expect(screen.getByText(/Nothing was erased from this phone/)).toBeOnTheScreen();
    expect(adapters.databases.listAccountIds()).toEqual(['test-account']);
  });
});
