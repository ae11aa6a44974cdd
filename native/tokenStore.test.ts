import * as SecureStore from 'expo-secure-store';

import { createFakeDeviceStore } from '~/dev/fakeDeviceStore';
import { createTokenStore } from '~/native/tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const random = { createId: () => 'installation' };

test('the token survives a restart', async () => {
  const deviceStore = createFakeDeviceStore();
  await createTokenStore(deviceStore, random).set('token');

  expect(await createTokenStore(deviceStore, random).get()).toBe('token');
});

test('a token from an earlier installation is deleted', async () => {
  await createTokenStore(createFakeDeviceStore(), random).set('token');

  expect(await createTokenStore(createFakeDeviceStore(), random).get()).toBeNull();
  expect(await SecureStore.getItemAsync('sessionToken')).toBeNull();
});

test('the token is stored for use on a locked phone, and only on this one', async () => {
  await createTokenStore(createFakeDeviceStore(), random).set('token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('sessionToken', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('an unreadable keychain rejects and keeps the token', async () => {
  const tokenStore = createTokenStore(createFakeDeviceStore(), random);
  await tokenStore.set('token');
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));

  await expect(tokenStore.get()).rejects.toThrow('locked');
  expect(await tokenStore.get()).toBe('token');
});

test('clear removes the token', async () => {
  const tokenStore = createTokenStore(createFakeDeviceStore(), random);
  await tokenStore.set('token');
  await tokenStore.clear();

  expect(await tokenStore.get()).toBeNull();
});
