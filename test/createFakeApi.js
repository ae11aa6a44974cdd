import { buildApiAccount } from '~/test/accountFactories';

export function respondWithJson(body, status = 200) {
  return new Response(JSON.stringify(body), { status });
}

export function respondWithError(status, code, details = {}) {
  return respondWithJson({ code, message: code, ...details }, status);
}

export function respondWithSession(account = {}, token = 'renewed-token') {
  return respondWithJson({ token, account: buildApiAccount(account) });
}

export function respondWithNoContent() {
  return new Response(null, { status: 204 });
}

/** A request that never gets a response. */
export function neverRespond() {
  return new Promise(() => {});
}

/**
 * Answers with `handlers['GET /account'](body)`, which a test may replace. A route without a
 * handler fails like an unreachable server.
 */
export function createFakeApi(handlers = {}) {
  const requests = [];

  async function fetch(request) {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const text = await request.text();
    const body = text ? JSON.parse(text) : undefined;
    requests.push({ route, body, authorization: request.headers.get('Authorization') });
    if (!handlers[route]) throw new TypeError('Network request failed');
    return handlers[route](body);
  }

  const listRequests = (route) => requests.filter((request) => request.route === route);
  return { fetch, handlers, listRequests };
}
