import { createApiClient, unwrapResponse } from '~/services/apiClient';
import { neverRespond, respondWithError } from '~/test/createFakeApi';
import { createTestAdapters } from '~/test/createTestAdapters';

async function createAccountRequest(fetch: (request: Request) => unknown) {
  const adapters = await createTestAdapters({ fetch } as object);
  return () => unwrapResponse(createApiClient(adapters).GET('/account'));
}

afterEach(() => jest.useRealTimers());

test('a request is aborted with a timeout after 15 seconds', async () => {
  const fetch = jest.fn((_request: Request) => neverRespond());
  const sendRequest = await createAccountRequest(fetch);
  const onError = jest.fn();
  jest.useFakeTimers();

  sendRequest().catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError.mock.calls[0][0].code).toBe('timeout');
  expect(fetch.mock.calls[0]?.[0].signal.aborted).toBe(true);
});

test('the timeout covers a body that stalls', async () => {
  const sendRequest = await createAccountRequest(() => ({ status: 200, text: neverRespond }));
  jest.useFakeTimers();

  const pendingError = sendRequest().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect((await pendingError).code).toBe('timeout');
});

test.each([
  ['a rejected fetch', () => Promise.reject(new Error('FetchError')), 'network_unreachable'],
  ["a captive portal's page", () => new Response('<html>'), 'network_unreachable'],
  ["a proxy's error page", () => new Response('<html>', { status: 502 }), 'service_unavailable'],
  ['a 401 without a code', () => new Response('Denied', { status: 401 }), 'service_unavailable'],
])('%s rejects with a stable code', async (_name, fetch, code) => {
  const sendRequest = await createAccountRequest(fetch);

  await expect(sendRequest()).rejects.toMatchObject({ code });
});

test("an error keeps the server's code and retry delay", async () => {
  const sendRequest = await createAccountRequest(() =>
    respondWithError(429, 'rate_limited', { retryAfterSeconds: 90 })
  );

  await expect(sendRequest()).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 90,
  });
});
