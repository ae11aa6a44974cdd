import Constants from 'expo-constants';

import { getReleaseApiUrl } from '~/native/appConfig';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('a release build accepts an HTTPS address', () => {
  Constants.expoConfig.extra = { apiUrl: 'https://api.test' };

  expect(getReleaseApiUrl()).toBe('https://api.test');
});

test.each(['http://api.test', undefined])('a release build refuses the address %s', (apiUrl) => {
  Constants.expoConfig.extra = { apiUrl };

  expect(getReleaseApiUrl).toThrow('Set API_URL');
});
