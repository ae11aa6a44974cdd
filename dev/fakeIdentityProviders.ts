import { createStateStore } from '~/dev/stateStore';
import type { IdentityProvider, IdentityProviders } from '~/types/identity';
import type { Network } from '~/types/platform';

interface IdentityState {
  available: IdentityProvider[];
  outcome: 'success' | 'cancelled' | 'failed';
  email: string;
}

async function computeSha256Hex(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Gets signed identity tokens from the development server's issuer. */
export function createFakeIdentityProviders(network: Network) {
  const store = createStateStore<IdentityState>('identityProviders', {
    available: ['apple', 'google'],
    outcome: 'success',
    email: 'dev@example.com',
  });

  async function issueToken(provider: IdentityProvider, email: string, nonce?: string) {
    const response = await network.fetch(
      new Request(`${network.apiUrl}/dev/identity-token`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider, subject: email, email, nonce }),
      })
    );
    if (!response.ok) {
      throw new Error(`POST /dev/identity-token returned status ${response.status}`);
    }
    return (await response.json()) as { identityToken: string; authorizationCode: string };
  }

  async function requestToken(provider: IdentityProvider, nonce?: string) {
    const { outcome, email } = store.getState();
    if (outcome === 'cancelled') {
      return null;
    }
    if (outcome === 'failed') {
      throw new Error(`Simulated ${provider} sign-in failure`);
    }
    return issueToken(provider, email, nonce);
  }

  const identityProviders: IdentityProviders = {
    listAvailable: async () => store.getState().available,
    async signInWithApple() {
      const nonce = crypto.randomUUID();
      const token = await requestToken('apple', await computeSha256Hex(nonce));
      return token && { ...token, nonce };
    },
    async signInWithGoogle() {
      const token = await requestToken('google');
      return token && { idToken: token.identityToken };
    },
    signOut: async () => {},
  };

  return { ...store, ...identityProviders, issueToken };
}
