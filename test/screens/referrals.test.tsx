import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { startSession } from '~/services/account/session';
import { buildApiAccount } from '~/test/accountFactories';
import { pressControl } from '~/test/controls';
import {
  createFakeApi,
  respondWithError,
  respondWithJson,
  respondWithSession,
} from '~/test/createFakeApi';
import { renderApp } from '~/test/renderApp';

const CLAIM_ROUTE = 'POST /referrals/claim';
const INVITER = {
  inviteCode: 'ABCD2345',
  inviteUrl: 'https://api.test/invite/ABCD2345',
  creditedReferralCount: 2,
  canClaimReferral: true,
};

const respondCredited = () =>
  respondWithJson(buildApiAccount({ proUntil: '2026-11-20T17:42:00Z' }));

async function renderInviter(path: string, handlers = {}) {
  const api = createFakeApi({ 'GET /account': () => respondWithSession(INVITER), ...handlers });
  return { api, ...(await renderApp({ path, plan: 'free', fetch: api.fetch })) };
}

async function claimCode(text: string, respond: () => Response) {
  const app = await renderInviter('/referrals', { [CLAIM_ROUTE]: respond });
  await pressControl(/I have an invite code/);
  fireEvent.changeText(await screen.findByLabelText('Invite code'), text);
  await pressControl('Use code');
  return app;
}

test('the link can be copied and shared, beside the credited count', async () => {
  const { adapters } = await renderInviter('/referrals');

  await pressControl('Copy link');
  await pressControl('Share');

  expect(screen.getByText('2 of 12')).toBeOnTheScreen();
  expect(adapters.device.getState()).toMatchObject({
    clipboardText: 'https://api.test/invite/ABCD2345',
    sharedText: expect.stringContaining('https://api.test/invite/ABCD2345 (code ABCD2345)'),
  });
});

test('a link that could not be created can be retried', async () => {
  const api = createFakeApi();
  await renderApp({ path: '/referrals', fetch: api.fetch });
  expect(screen.getByText('Could not create your link')).toBeOnTheScreen();
  api.handlers['PUT /account/invite-code'] = () => respondWithJson(buildApiAccount(INVITER));

  await pressControl('Try again');

  expect(screen.getByText('ABCD2345')).toBeOnTheScreen();
});

test('a typed code is normalized and claimed', async () => {
  const { api } = await claimCode(' wxyz-6789 ', respondCredited);

  expect(api.listRequests(CLAIM_ROUTE)[0].body).toEqual({ code: 'WXYZ6789' });
  expect(screen.getByText('Invite accepted. You got 30 days of Pro.')).toBeOnTheScreen();
});

test('a malformed code gets a field error and no request', async () => {
  const { api } = await claimCode('WXYZ', respondCredited);

  expect(screen.getByText(/A code has 8 letters and digits/)).toBeOnTheScreen();
  expect(api.listRequests(CLAIM_ROUTE)).toEqual([]);
});

test.each([
  ['referral_code_not_found', /That code does not exist/],
  ['referral_self_invite', /That is your own invite/],
  ['referral_already_claimed', /You have already used an invite/],
  ['referral_window_expired', /Invites work only in an account’s first 7 days/],
  ['referral_email_unverified', /needs a verified e-mail address/],
  ['referral_limit_reached', /has reached the limit of 12 invites/],
])('the rejection %s is explained', async (code, message) => {
  await claimCode('WXYZ6789', () => respondWithError(422, code));

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['credited', respondCredited, /Invite accepted/],
  ['rejected', () => respondWithError(422, 'referral_self_invite'), /That is your own invite/],
])('a link opened before sign-in is %s after it', async (_, respond, message) => {
  const api = createFakeApi({ [CLAIM_ROUTE]: respond });
  const { adapters } = await renderApp({ path: '/invite/wxyz6789', plan: null, fetch: api.fetch });
  expect(screen.getByText('Invite WXYZ6789')).toBeOnTheScreen();

  await act(() => startSession(adapters, { token: 'new-token', account: buildApiAccount() }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(api.listRequests(CLAIM_ROUTE)[0].body).toEqual({ code: 'WXYZ6789' });
});

test('a link that launches the signed-in app offers its code', async () => {
  await renderInviter('/invite/WXYZ6789');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('WXYZ6789');
});

test('a link opened in the running app keeps one signed-in layout', async () => {
  const { getRouterState } = await renderInviter('/settings');

  act(() => router.navigate('/invite/WXYZ6789'));

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('WXYZ6789');
  expect(getRouterState()?.routes[0]?.state?.routes.map(({ name }) => name)).toEqual(['(account)']);
});

test('a truncated link is explained and not kept', async () => {
  const { adapters } = await renderApp({ path: '/invite/WXYZ', plan: null });

  expect(screen.getByText('This invite link is incomplete')).toBeOnTheScreen();
  expect(adapters.deviceStore.get('pendingInviteCode')).toBeNull();
});
