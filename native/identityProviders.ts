import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { getAppConfig } from '~/native/appConfig';
import type { AppleCredential, IdentityProvider, IdentityProviders } from '~/types/identity';

function isGoogleConfigured(): boolean {
  const { googleIosClientId, googleWebClientId } = getAppConfig();
  return Boolean(Platform.OS === 'ios' ? googleIosClientId : googleWebClientId);
}

function configureGoogle(): void {
  const { googleIosClientId, googleWebClientId } = getAppConfig();
  GoogleSignin.configure({ iosClientId: googleIosClientId, webClientId: googleWebClientId });
}

async function signInWithApple(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      // signInAsync forwards the nonce unchanged, and the server expects its SHA-256 in the token.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function signInWithGoogle(): Promise<{ idToken: string } | null> {
  configureGoogle();
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  if (!response.data.idToken) throw new Error('The Google credential has no idToken');
  return { idToken: response.data.idToken };
}

export const identityProviders: IdentityProviders = {
  async listAvailable() {
    const providers: IdentityProvider[] = (await isAvailableAsync()) ? ['apple'] : [];
    return isGoogleConfigured() ? [...providers, 'google'] : providers;
  },
  signInWithApple,
  signInWithGoogle,
  // Without it, Android signs the same Google account in again and shows no account chooser.
  async signOut() {
    if (!isGoogleConfigured()) return;
    configureGoogle();
    await GoogleSignin.signOut();
  },
};
