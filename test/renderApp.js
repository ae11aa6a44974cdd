import { act, renderRouter } from 'expo-router/testing-library';

import { PlatformContext } from '~/contexts/PlatformContext';
import { openAccountStore } from '~/services/accountStore';
import { createDatabaseContext } from '~/services/databaseContext';
import { handleGeofenceEvent } from '~/services/detection/handleGeofenceEvent';
import { setTestPlan } from '~/test/accountFactories';
import { createTestAdapters } from '~/test/createTestAdapters';
import { testComponents } from '~/test/testComponents';

const ACCOUNT_ID = 'test-account';

async function signIn(adapters, plan) {
  adapters.deviceStore.set('activeAccountId', ACCOUNT_ID);
  await adapters.tokenStore.set('test-token');
  const store = await openAccountStore(adapters, ACCOUNT_ID);
  setTestPlan(createDatabaseContext(store.database, adapters), plan);
  return store;
}

/** Lets pending promises, queries and short timers finish. */
export function flushUpdates(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the routes in app/ on `adapters` as they are, as a launch of the app does. */
export async function launchApp(adapters, path = '/') {
  const platform = { adapters, components: testComponents };
  const app = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <PlatformContext value={platform}>{children}</PlatformContext>,
  });
  await flushUpdates();
  await flushUpdates();
  return app;
}

/**
 * Launches the app for an account with `plan`, or signed out when `plan` is null.
 * `seed(context, adapters)` runs first. Other options go to `createTestAdapters`.
 */
export async function renderApp({ path, plan = 'pro', language = 'en', seed, ...options } = {}) {
  const adapters = await createTestAdapters({ languageTag: language, ...options });
  adapters.geofencing.setEventHandler((event) => handleGeofenceEvent(adapters, event));
  const store = plan && (await signIn(adapters, plan));
  const context = store && createDatabaseContext(store.database, adapters);
  const seeded = await seed?.(context, adapters);
  const app = await launchApp(adapters, path);
  return { ...app, adapters, store, context, database: store?.database, seeded };
}
