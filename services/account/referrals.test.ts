import { findAccount } from '~/database/queries/account';
import { claimPendingReferral, refreshInvite } from '~/services/account/referrals';
import { buildApiAccount } from '~/test/accountFactories';
import { respondWithError, respondWithJson, respondWithSession } from '~/test/createFakeApi';
import { createSignedInStore } from '~/test/createSignedInStore';

const REGISTER_ROUTE = 'PUT /account/invite-code';
const CLAIM_ROUTE = 'POST /referrals/claim';

const respondCodeTaken = () => respondWithError(409, 'invite_code_taken');

test('a collision generates another invite code', async () => {
  const register = jest
    .fn(({ code }) => respondWithJson(buildApiAccount({ inviteCode: code })))
    .mockImplementationOnce(respondCodeTaken);
  const { adapters, database, store } = await createSignedInStore({ [REGISTER_ROUTE]: register });
  jest
    .spyOn(adapters.random, 'getBytes')
    .mockReturnValueOnce(new Uint8Array(8).fill(0))
    .mockReturnValueOnce(new Uint8Array(8).fill(1));

  await refreshInvite(store);

  expect(register.mock.calls).toEqual([[{ code: 'AAAAAAAA' }], [{ code: 'BBBBBBBB' }]]);
  expect(findAccount(database)?.inviteCode).toBe('BBBBBBBB');
});

test('registration stops after five collisions', async () => {
  const { api, store } = await createSignedInStore({ [REGISTER_ROUTE]: respondCodeTaken });

  await expect(refreshInvite(store)).rejects.toMatchObject({ code: 'invite_code_taken' });
  expect(api.listRequests(REGISTER_ROUTE)).toHaveLength(5);
});

test('a code that another phone registered is adopted', async () => {
  const { database, store } = await createSignedInStore({
    [REGISTER_ROUTE]: () => respondWithError(409, 'invite_code_already_set'),
    'GET /account': () => respondWithSession({ inviteCode: 'ABCD2345' }),
  });

  await refreshInvite(store);

  expect(findAccount(database)?.inviteCode).toBe('ABCD2345');
});

test('a pending invite is kept until the server answers', async () => {
  const { adapters, api, database, store } = await createSignedInStore({});
  adapters.deviceStore.set('pendingInviteCode', 'ABCD2345');
  await expect(claimPendingReferral(store)).rejects.toMatchObject({ code: 'network_unreachable' });
  api.handlers[CLAIM_ROUTE] = () =>
    respondWithJson(buildApiAccount({ proUntil: '2026-11-20T17:42:00Z' }));

  expect(await claimPendingReferral(store)).toEqual({});

  expect(findAccount(database)?.proUntil).toBe(Date.parse('2026-11-20T17:42:00Z'));
  expect(adapters.deviceStore.get('pendingInviteCode')).toBeNull();
});

test('a rejected pending invite is reported once', async () => {
  const { adapters, store } = await createSignedInStore({
    [CLAIM_ROUTE]: () => respondWithError(422, 'referral_self_invite'),
  });
  adapters.deviceStore.set('pendingInviteCode', 'ABCD2345');

  expect((await claimPendingReferral(store))?.rejection?.code).toBe('referral_self_invite');
  expect(await claimPendingReferral(store)).toBeUndefined();
});
