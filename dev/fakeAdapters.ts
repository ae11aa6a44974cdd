import { createFakeBilling } from '~/dev/fakeBilling';
import { createFakeClock } from '~/dev/fakeClock';
import { createFakeCrashReporter } from '~/dev/fakeCrashReporter';
import type { FakeDatabases } from '~/dev/fakeDatabases';
import { createFakeDevice } from '~/dev/fakeDevice';
import { createFakeDeviceStore } from '~/dev/fakeDeviceStore';
import { createFakeFiles } from '~/dev/fakeFiles';
import { createFakeGeofencing } from '~/dev/fakeGeofencing';
import { createFakeIdentityProviders } from '~/dev/fakeIdentityProviders';
import { createFakeNetwork } from '~/dev/fakeNetwork';
import { createFakeNotifier } from '~/dev/fakeNotifier';
import { createFakeTokenStore } from '~/dev/fakeTokenStore';
import { createFakeWidget } from '~/dev/fakeWidget';
import type { StateStorage } from '~/dev/stateStore';
import type { Instant } from '~/domain/dates';
import type { Files } from '~/types/files';
import type { Network, PlatformAdapters } from '~/types/platform';

interface FakeAdapterOptions {
  apiUrl: string;
  databases: FakeDatabases;
  languageTag: string;
  getBaseTime(): Instant;
  sendRequest: Network['fetch'];
  openFilePicker?: Files['pickFile'];
  storage?: StateStorage;
}

/** Every stand-in with its controls, for the browser preview and for Jest. */
export function createFakeAdapters(options: FakeAdapterOptions) {
  const { databases, storage } = options;
  const clock = createFakeClock(options.getBaseTime, storage);
  const network = createFakeNetwork(options.apiUrl, options.sendRequest, storage);

  const adapters = {
    openDatabase: databases.openDatabase,
    deleteDatabase: databases.deleteDatabase,
    billing: createFakeBilling(clock, storage),
    clock,
    crashReporter: createFakeCrashReporter(),
    device: createFakeDevice(options.languageTag),
    deviceStore: createFakeDeviceStore(storage),
    files: createFakeFiles(options.openFilePicker),
    geofencing: createFakeGeofencing(storage),
    identityProviders: createFakeIdentityProviders(network),
    network,
    notifier: createFakeNotifier(clock, storage),
    random: {
      createId: (): string => crypto.randomUUID(),
      getBytes: (byteCount: number): Uint8Array =>
        crypto.getRandomValues(new Uint8Array(byteCount)),
    },
    tokenStore: createFakeTokenStore(storage),
    widget: createFakeWidget(storage),
  } satisfies PlatformAdapters;

  return { ...adapters, databases };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
