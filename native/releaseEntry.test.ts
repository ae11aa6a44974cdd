import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';

import { migrateDatabase } from '~/database/migrate';
import { listOpenShifts } from '~/database/queries/shifts';
import { openDatabase } from '~/native/database';
import { deviceStore } from '~/native/deviceStore';
import { insertWorkplace } from '~/test/factories';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.test' } } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }],
  getCalendars: () => [{ timeZone: 'America/Sao_Paulo' }],
}));
jest.mock('expo-sqlite', () => require('~/test/fakeExpoSqlite'));
jest.mock('expo-sqlite/kv-store', () => {
  const items = new Map();
  return {
    getItemSync: (key) => items.get(key) ?? null,
    setItemSync: (key, value) => items.set(key, value),
    removeItemSync: (key) => items.delete(key),
  };
});
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// These modules need native code as soon as they load, or Metro's require.context.
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('~/components/AppRoot', () => ({}));
jest.mock('~/native/DateTimePicker', () => ({}));
jest.mock('~/native/DocumentPreview', () => ({}));
jest.mock('~/native/MapPicker', () => ({}));
jest.mock('~/native/ProviderButton', () => ({}));
jest.mock('~/native/identityProviders', () => ({}));
jest.mock('~/native/crashReporter', () => ({
  initializeCrashReporter: () => ({
    reportError(error) {
      throw error;
    },
  }),
}));
jest.mock('~/native/geofencing', () => ({
  geofencing: require('~/dev/fakeGeofencing').createFakeGeofencing(),
}));
jest.mock('~/native/notifier', () => ({
  notifier: { notify: async () => {}, replaceScheduled: async () => {} },
}));
jest.mock('~/native/widget', () => ({ initializeWidget: () => ({ write: async () => {} }) }));

test('loading the release entry is enough for an arrival to open a shift, with nothing rendered', async () => {
  const { database } = await openDatabase('account');
  await migrateDatabase(database);
  insertWorkplace({ database, createId: () => 'upa' });
  deviceStore.set('activeAccountId', 'account');

  require('~/index');
  const [, runTask] = defineTask.mock.lastCall;
  await runTask({ data: { eventType: 1, region: { identifier: 'upa', state: 1 } }, error: null });

  expect(listOpenShifts(database)).toMatchObject([{ workplaceId: 'upa', source: 'geofence' }]);
  expect(registerRootComponent).toHaveBeenCalledTimes(1);
});
