import { close, flush, setExtra, setUser } from '@sentry/react-native';

import { initializeCrashReporter } from '~/native/crashReporter';

// The SDK starts an interval on import, which would keep Jest from exiting.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.test/1';

function createSensitiveError() {
  const error = new Error(
    'Failed query: insert into "procedures" values (?, ?)\nparams: Intubação,-23.589,-46.634\n' +
      '    at Leito12 (Enfermaria:3:4)',
    { cause: new Error('CHECK constraint failed: Intubação') }
  );
  error.stack += '\n    at saveProcedure (app:///main.jsbundle:1:5150)';
  return Object.assign(error, { region: { latitude: -23.589, longitude: -46.634 } });
}

async function reportAndReadBodies(reporter, error) {
  reporter.reportError(error);
  await flush();
  return fetch.mock.calls.map(([, request]) => request.body);
}

// The SDK keeps the first `fetch` that it sees.
global.fetch = jest.fn();

beforeEach(() => {
  fetch.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

afterEach(() => close());

test('without a DSN nothing is sent', async () => {
  const reporter = initializeCrashReporter(undefined, '1.0.0');

  expect(await reportAndReadBodies(reporter, new Error('failure'))).toEqual([]);
});

test('coordinates, procedure text, SQL parameters and the user never leave', async () => {
  const reporter = initializeCrashReporter(DSN, '1.0.0');
  setExtra('pin', { lat: -23.589 });
  setUser({ email: 'dev@example.com' });

  const bodies = await reportAndReadBodies(reporter, createSensitiveError());

  expect(bodies).toHaveLength(1);
  expect(bodies[0]).not.toMatch(/23\.589|46\.634|Intuba|insert into|Leito|Enfermaria|example\.com/);
});

test('an event keeps the error class, a known cause and the bundle positions', async () => {
  const reporter = initializeCrashReporter(DSN, '1.0.0');
  const error = new TypeError('database is locked by Intubação');
  error.stack =
    'TypeError: database is locked\n    at save (address at app:///main.jsbundle:1:5150)';

  const [body] = await reportAndReadBodies(reporter, error);

  const event = JSON.parse(body.split('\n')[2]);
  expect(event.release).toMatch(/^rendeu-(ios|android)@1\.0\.0$/);
  expect(event.exception.values).toMatchObject([
    { type: 'TypeError', value: 'database is locked', stacktrace: { frames: [{ colno: 5150 }] } },
  ]);
});

test('a thrown object that is not an Error is filtered too', async () => {
  const reporter = initializeCrashReporter(DSN, '1.0.0');

  const bodies = await reportAndReadBodies(reporter, { name: 'Intubação', lat: -23.589 });

  expect(bodies).toHaveLength(1);
  expect(bodies[0]).not.toMatch(/23\.589|Intuba/);
});

test('the app carries on when Sentry is unreachable', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  const reporter = initializeCrashReporter(DSN, '1.0.0');

  await expect(reportAndReadBodies(reporter, new Error('failure'))).resolves.toHaveLength(1);
});
