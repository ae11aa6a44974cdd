import { subscribeToSession } from '~/services/account/sessionState';
import { createDatabaseContext } from '~/services/databaseContext';
import { setTestPlan } from '~/test/accountFactories';
import { createFakeApi } from '~/test/createFakeApi';
import { createTestStore } from '~/test/createTestStore';

/** A signed-in account on a fake API. `sessions` collects each published session. */
export async function createSignedInStore(handlers, plan = 'free', accountOverrides = {}) {
  const api = createFakeApi(handlers);
  const store = await createTestStore({ fetch: api.fetch });
  const { adapters, database } = store;
  const context = createDatabaseContext(database, adapters);
  const sessions = [];
  await adapters.tokenStore.set('test-token');
  setTestPlan(context, plan, accountOverrides);
  subscribeToSession(adapters, (session) => sessions.push(session));
  return { adapters, api, context, database, sessions, store };
}
