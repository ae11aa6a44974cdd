import { getDeletionStage } from '~/services/account/deletionState';
import { expireSession, signOut } from '~/services/account/session';
import { storeAccount } from '~/services/account/storeAccount';
import { wipeAccount } from '~/services/account/wipeAccount';
import { type AccountStore, isAccountActive } from '~/services/accountStore';
import {
  type ApiClient,
  ApiError,
  type ApiResult,
  type ApiSchemas,
  createApiClient,
  hasErrorCode,
  unwrapResponse,
} from '~/services/apiClient';

type SendRequest<Data> = (client: ApiClient) => Promise<ApiResult<Data>>;

async function readSessionToken(store: AccountStore): Promise<string> {
  const token = await store.adapters.tokenStore.get().catch(() => {
    throw new ApiError('token_unreadable');
  });
  if (token === null || !isAccountActive(store)) throw new ApiError('unauthorized');
  return token;
}

/** `account_deleted` wipes this phone only if the deletion was confirmed on it. */
async function handleDeletedAccount(store: AccountStore): Promise<void> {
  const { accountId, adapters } = store;
  if (getDeletionStage(adapters.deviceStore, accountId) !== null) {
    await wipeAccount(adapters, accountId);
  } else if (isAccountActive(store)) {
    // Sign-in offers to export or erase this account's records.
    adapters.deviceStore.set('deletedAccountId', accountId);
    await signOut(adapters, 'requested');
  }
}

/** Sends a request with the session token. A refused token ends the session. */
export async function requestWithSession<Data>(
  store: AccountStore,
  sendRequest: SendRequest<Data>
): Promise<Data> {
  try {
    const client = createApiClient(store.adapters, await readSessionToken(store));
    return await unwrapResponse(sendRequest(client));
  } catch (error) {
    if (hasErrorCode(error, 'account_deleted')) {
      await handleDeletedAccount(store);
    } else if (hasErrorCode(error, 'unauthorized') && isAccountActive(store)) {
      await expireSession(store.adapters);
    }
    throw error;
  }
}

/** Sends a request that returns the changed account, and stores that account. */
export async function requestAccountChange(
  store: AccountStore,
  sendRequest: SendRequest<ApiSchemas['Account']>
): Promise<void> {
  const account = await requestWithSession(store, sendRequest);
  if (isAccountActive(store)) storeAccount(store, account);
}

/** Stores the server's account and the renewed token. */
export async function refreshAccount(store: AccountStore): Promise<void> {
  const { token, account } = await requestWithSession(store, (client) => client.GET('/account'));
  if (!isAccountActive(store)) return;
  storeAccount(store, account);
  await store.adapters.tokenStore.set(token);
}
