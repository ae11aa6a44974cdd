export type IdentityProvider = 'apple' | 'google';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. `identityToken` holds its SHA-256 digest. */
  nonce: string;
}

/** The sign-in functions resolve to null when the user cancels. */
export interface IdentityProviders {
  listAvailable(): Promise<IdentityProvider[]>;
  signInWithApple(): Promise<AppleCredential | null>;
  signInWithGoogle(): Promise<{ idToken: string } | null>;
  signOut(): Promise<void>;
}
