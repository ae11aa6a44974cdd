import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '~/test/controls';
import {
  createFakeApi,
  neverRespond,
  respondWithError,
  respondWithJson,
  respondWithSession,
} from '~/test/createFakeApi';
import { flushUpdates, renderApp } from '~/test/renderApp';

const REQUEST_ROUTE = 'POST /auth/email/request';
const VERIFY_ROUTE = 'POST /auth/email/verify';

async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  await flushUpdates();
  await flushUpdates();
}

async function requestCode(handlers = {}, email = ' ana@example.com ') {
  const api = createFakeApi({
    [REQUEST_ROUTE]: () => respondWithJson({ expiresInSeconds: 600, resendAfterSeconds: 60 }),
    [VERIFY_ROUTE]: () => respondWithError(400, 'invalid_code'),
    ...handlers,
  });
  const app = await renderApp({ path: '/sign-in/email', plan: null, fetch: api.fetch });
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await pressControl('Send code');

  async function advanceClock(durationMs: number) {
    app.adapters.clock.advance(durationMs);
    await flushUpdates(1000);
  }
  return { ...app, api, advanceClock };
}

test('a pasted code signs in and opens onboarding', async () => {
  const { api, adapters, getPathname } = await requestCode({
    [VERIFY_ROUTE]: () => respondWithSession({}, 'new-token'),
  });

  await enterCode('Your code is 012345. It is valid for 10 minutes.');

  expect(api.listRequests(REQUEST_ROUTE)[0].body).toEqual({
    email: 'ana@example.com',
    language: 'en',
  });
  expect(api.listRequests(VERIFY_ROUTE)[0].body).toEqual({
    email: 'ana@example.com',
    code: '012345',
  });
  expect(await adapters.tokenStore.get()).toBe('new-token');
  expect(getPathname()).toBe('/onboarding');
});

test('a malformed address gets a field error and no request', async () => {
  const { api } = await requestCode({}, 'ana@example');

  expect(screen.getByText('Enter an address such as you@example.com.')).toBeOnTheScreen();
  expect(api.listRequests(REQUEST_ROUTE)).toEqual([]);
});

test('a wrong code is explained and cleared', async () => {
  await requestCode();

  await enterCode('111111');

  expect(screen.getByText('Wrong code. Check the latest e-mail.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('the fifth wrong code asks for a new one', async () => {
  const { api } = await requestCode();

  for (const digit of '123456') await enterCode(digit.repeat(6));

  expect(screen.getByText(/Too many attempts with this code/)).toBeOnTheScreen();
  expect(api.listRequests(VERIFY_ROUTE)).toHaveLength(5);
});

test('a new code can be requested when the countdown ends', async () => {
  const { api, advanceClock } = await requestCode();
  await advanceClock(55_000);
  expect(screen.getByText('New code in 0:05')).toBeOnTheScreen();
  await advanceClock(5000);

  await pressControl('Send a new code');

  expect(api.listRequests(REQUEST_ROUTE)).toHaveLength(2);
  expect(screen.getByText('The code is valid for another 10:00.')).toBeOnTheScreen();
});

test("a code expires by the app's clock", async () => {
  const { api, advanceClock } = await requestCode();
  await advanceClock(600_000);

  await enterCode('012345');

  expect(screen.getByText('This code has expired. Ask for a new one.')).toBeOnTheScreen();
  expect(api.listRequests(VERIFY_ROUTE)).toEqual([]);
});

test('a request within the resend delay goes on to the earlier code', async () => {
  await requestCode({
    [REQUEST_ROUTE]: () => respondWithError(429, 'resend_too_soon', { retryAfterSeconds: 42 }),
  });

  expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  expect(screen.getByText('New code in 0:42')).toBeOnTheScreen();
});

test.each([
  [1500, 'Too many attempts. Try again in 25 min.'],
  [36_000, 'Too many attempts. Try again in 10 h.'],
])('a rate limit of %i seconds says when to try again', async (retryAfterSeconds, message) => {
  await requestCode({
    [REQUEST_ROUTE]: () => respondWithError(429, 'rate_limited', { retryAfterSeconds }),
  });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a timeout keeps the code and offers a retry', async () => {
  const { api, getPathname } = await requestCode({ [VERIFY_ROUTE]: neverRespond });
  await enterCode('012345');
  await flushUpdates(15_000);
  expect(screen.getByText('The server took too long to answer. Try again.')).toBeOnTheScreen();
  api.handlers[VERIFY_ROUTE] = () => respondWithSession();

  await pressControl('Try again');
  await flushUpdates();

  expect(getPathname()).toBe('/onboarding');
});

test('sign-in says when the phone is offline', async () => {
  const { adapters } = await renderApp({ path: '/sign-in', plan: null });

  act(() => adapters.network.setState({ isOnline: false }));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test.each([
  ['cancelled', 0],
  ['failed', 1],
] as const)('a %s provider sign-in shows %i error', async (outcome, errorCount) => {
  const { adapters, getPathname } = await renderApp({ path: '/sign-in', plan: null });
  adapters.identityProviders.setState({ outcome });

  await pressControl(/Google/);

  expect(screen.queryAllByText('Something went wrong. Try again.')).toHaveLength(errorCount);
  expect(getPathname()).toBe('/sign-in');
});
