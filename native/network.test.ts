import { addEventListener } from '@react-native-community/netinfo';

import { createNetwork } from '~/native/network';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, isOnline) => {
  addEventListener.mockImplementation((listener) => listener({ isConnected }));
  const listener = jest.fn();

  createNetwork('https://api.test').subscribe(listener);

  expect(listener.mock.calls).toEqual([[isOnline]]);
});
