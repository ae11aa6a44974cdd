import { listWorkplaces } from '~/database/queries/workplaces';
import { deleteAccount } from '~/services/account/deleteAccount';
import { signOut } from '~/services/account/session';
import { signInWithEmailCode } from '~/services/account/signIn';
import { openActiveAccountStore } from '~/services/accountStore';
import { respondWithNoContent, respondWithSession } from '~/test/createFakeApi';
import { createSignedInStore } from '~/test/createSignedInStore';
import { insertWorkplace } from '~/test/factories';

const EMAIL = 'dev@example.com';

async function createUsedAccount() {
  const fixture = await createSignedInStore();
  const { adapters, api, context } = fixture;

  /** Resolves to the names of the workplaces that the account sees. */
  async function signIn(id: string, email = EMAIL) {
    api.handlers['POST /auth/email/verify'] = () => respondWithSession({ id, email });
    await signInWithEmailCode(adapters, { email, code: '123456' });
    const store = await openActiveAccountStore(adapters);
    return listWorkplaces(store!.database).map((workplace) => workplace.name);
  }

  await signIn('test-account');
  insertWorkplace(context);
  return { ...fixture, signIn };
}

test('a new account with the same address takes over the records', async () => {
  const { adapters, signIn } = await createUsedAccount();
  await signOut(adapters, 'requested');

  expect(await signIn('new-account')).toEqual(['UPA Vila Mariana']);
  expect(adapters.databases.listAccountIds()).toEqual(['new-account']);
});

test('an account with another address takes over nothing', async () => {
  const { adapters, signIn } = await createUsedAccount();
  await signOut(adapters, 'requested');

  expect(await signIn('other-account', 'other@example.com')).toEqual([]);
  expect(await signIn('test-account')).toEqual(['UPA Vila Mariana']);
});

test('a new account finishes the deletion whose response was lost', async () => {
  const { adapters, signIn, store } = await createUsedAccount();
  await deleteAccount(store).catch(() => {});

  expect(await signIn('new-account')).toEqual([]);
  expect(adapters.databases.listAccountIds()).toEqual(['new-account']);
});

test('a failed copy keeps the previous database and signs in', async () => {
  const { adapters, signIn } = await createUsedAccount();
  adapters.databases.onStatement((sql: string) => {
    if (sql.startsWith('insert into "workplaces"')) throw new Error('database or disk is full');
  });

  expect(await signIn('new-account')).toEqual([]);
  expect(adapters.databases.listAccountIds()).toEqual(['test-account', 'new-account']);
});

test('a deletion removes the address from the device store', async () => {
  const { adapters, api, store } = await createUsedAccount();
  api.handlers['DELETE /account'] = respondWithNoContent;

  await deleteAccount(store);

  expect(adapters.deviceStore.get('knownAccounts')).toBe('[]');
});
