import { loadDatabases } from '~/dev/browser/databasePersistence';
import { createFakeAdapters } from '~/dev/fakeAdapters';
import type { FakeAdapters } from '~/dev/fakeAdapters';
import type { PickedFile } from '~/types/files';

/** Playwright sets the stored value, so that one exported preview serves any server. */
function getApiUrl(): string {
  return (
    localStorage.getItem('simulator.apiUrl') ??
    process.env.EXPO_PUBLIC_DEV_API_URL ??
    'http://127.0.0.1:8080'
  );
}

function openFilePicker(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

/** The stand-ins, with their state kept in the browser's storage. */
export async function createBrowserAdapters(): Promise<FakeAdapters> {
  const adapters = createFakeAdapters({
    apiUrl: getApiUrl(),
    databases: await loadDatabases(),
    languageTag: navigator.language,
    getBaseTime: () => Date.now(),
    sendRequest: (request) => fetch(request),
    openFilePicker,
    storage: localStorage,
  });
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') {
      adapters.device.enterForeground();
    }
  });
  return adapters;
}
