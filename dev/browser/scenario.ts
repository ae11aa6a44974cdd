import { saveDatabases } from '~/dev/browser/databasePersistence';
import { signInTestAccount, type TestPlan } from '~/dev/browser/testAccount';
import type { FakeAdapters } from '~/dev/fakeAdapters';
import type { SampleDataName } from '~/dev/sampleData';
import { loadSampleData } from '~/dev/sampleData/loadSampleData';

const STORAGE_KEY = 'simulator.pendingScenario';

/** A state for the app to start in. */
export interface Scenario {
  /** Signs in to a new account with this plan and all permissions. */
  plan?: TestPlan;
  data?: SampleDataName;
  /** An ISO 8601 instant. The clock runs on from it. */
  now?: string;
}

export function restartWithScenario(scenario: Scenario): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(scenario));
  location.assign('/');
}

/** Applies the stored scenario once. Must finish before the app's first render. */
export async function applyPendingScenario(adapters: FakeAdapters): Promise<void> {
  const { plan, data, now }: Scenario = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  localStorage.removeItem(STORAGE_KEY);

  // Sign-in comes first, because the server checks a subscription's expiry against its own clock.
  const store = plan && (await signInTestAccount(adapters, plan));
  if (now) {
    adapters.clock.setNow(now);
  }
  if (!store) {
    return;
  }

  adapters.geofencing.setState({ permission: 'always', insideWorkplaceIds: [] });
  adapters.notifier.setState({ hasPermission: true });
  if (data) {
    await loadSampleData(adapters, store, data);
  }
  await saveDatabases(adapters.databases);
}
