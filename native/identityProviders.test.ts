import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';

import { getAppConfig } from '~/native/appConfig';
import { identityProviders } from '~/native/identityProviders';

jest.mock('~/native/appConfig');
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
  randomUUID: () => 'raw-nonce',
}));

const appleSignIn = signInAsync as jest.Mock;
const googleSignIn = GoogleSignin.signIn as jest.Mock;

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(getAppConfig).mockReturnValue({ googleIosClientId: 'ios', googleWebClientId: 'web' });
});

test('both providers are listed when Apple is available and Google is configured', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);

  expect(await identityProviders.listAvailable()).toEqual(['apple', 'google']);
});

test('a build without Google client IDs neither lists nor calls Google', async () => {
  jest.mocked(getAppConfig).mockReturnValue({});

  await identityProviders.signOut();

  expect(await identityProviders.listAvailable()).toEqual([]);
  expect(GoogleSignin.signOut).not.toHaveBeenCalled();
});

test('Apple gets the hashed nonce and the server gets the raw one', async () => {
  appleSignIn.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code', email: null });

  expect(await identityProviders.signInWithApple()).toEqual({
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'raw-nonce',
  });
  expect(appleSignIn).toHaveBeenCalledWith({ requestedScopes: [1], nonce: 'SHA-256(raw-nonce)' });
});

test('a cancelled Apple sign-in resolves to null', async () => {
  appleSignIn.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await identityProviders.signInWithApple()).toBeNull();
});

test('any other Apple failure rejects', async () => {
  appleSignIn.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(identityProviders.signInWithApple()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});

test('Google is configured with both client IDs and returns the ID token', async () => {
  googleSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

  expect(await identityProviders.signInWithGoogle()).toEqual({ idToken: 'token' });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ iosClientId: 'ios', webClientId: 'web' });
});

test('a cancelled Google sign-in resolves to null', async () => {
  googleSignIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await identityProviders.signInWithGoogle()).toBeNull();
});

test('a Google credential without an ID token rejects', async () => {
  googleSignIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

  await expect(identityProviders.signInWithGoogle()).rejects.toThrow('has no idToken');
});

test('signing out forgets the Google account', async () => {
  await identityProviders.signOut();

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});
