import { createFakeAdapters } from '~/dev/fakeAdapters';
import { createFakeDatabases } from '~/dev/fakeDatabases';
import { loadSqlJs } from '~/test/loadSqlJs';

async function rejectRequest() {
  throw new TypeError('Network request failed');
}

/** Stand-ins with a frozen clock and all permissions. Without `fetch`, every request fails. */
export async function createTestAdapters({
  now = '2026-10-21T17:42:00Z',
  timeZone = 'America/Sao_Paulo',
  languageTag = 'en-US',
  fetch = rejectRequest,
  databaseFiles,
} = {}) {
  const adapters = createFakeAdapters({
    apiUrl: 'https://api.test',
    databases: createFakeDatabases(await loadSqlJs(), databaseFiles),
    languageTag,
    getBaseTime: () => 0,
    sendRequest: fetch,
  });
  adapters.clock.setState({ timeZone });
  adapters.clock.setNow(now);
  adapters.geofencing.setState({ permission: 'always' });
  adapters.notifier.setState({ hasPermission: true });
  return adapters;
}
