import type { FakeAdapters } from '~/dev/fakeAdapters';
import { startSession } from '~/services/account/session';
import { type AccountStore, openAccountStore } from '~/services/accountStore';
import { type ApiSchemas, createApiClient, unwrapResponse } from '~/services/apiClient';

export type TestPlan = ApiSchemas['Plan'];

async function createSession(adapters: FakeAdapters): Promise<ApiSchemas['Session']> {
  const email = `dev-${adapters.random.createId().slice(0, 8)}@example.com`;
  const { identityToken } = await adapters.identityProviders.issueToken('google', email);
  return unwrapResponse(
    createApiClient(adapters).POST('/auth/google', { body: { idToken: identityToken } })
  );
}

function purchasePlan(adapters: FakeAdapters, token: string, plan: 'pro' | 'max') {
  const { productId, receipt } = adapters.billing.grant(
    plan === 'pro' ? 'pro_yearly' : 'max_lifetime'
  );
  return unwrapResponse(
    createApiClient(adapters, token).POST('/account/purchases', { body: { productId, receipt } })
  );
}

/** Creates an account on the development server and signs in to it. */
export async function signInTestAccount(
  adapters: FakeAdapters,
  plan: TestPlan
): Promise<AccountStore> {
  adapters.network.setState({ isOnline: true });
  adapters.billing.expire();
  const session = await createSession(adapters);
  const account =
    plan === 'free' ? session.account : await purchasePlan(adapters, session.token, plan);
  await startSession(adapters, { ...session, account });
  return openAccountStore(adapters, account.id);
}
