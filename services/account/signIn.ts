import type { Instant } from '~/domain/dates';
import { resolveLanguage } from '~/locales/language';
import { replaceDeletedAccount } from '~/services/account/replaceDeletedAccount';
import { startSession } from '~/services/account/session';
import {
  type ApiSchemas,
  createApiClient,
  hasErrorCode,
  unwrapResponse,
} from '~/services/apiClient';
import type { IdentityProvider } from '~/types/identity';
import type { PlatformAdapters } from '~/types/platform';

/** Its instants are on the app's clock, so a phone with the wrong time counts down correctly. */
export interface CodeDelivery {
  email: string;
  /** Null when the code came from an earlier request. */
  expiresAt: Instant | null;
  resendAt: Instant;
}

export async function requestEmailCode(
  adapters: PlatformAdapters,
  email: string
): Promise<CodeDelivery> {
  const addSecondsToNow = (secondCount: number) => adapters.clock.now() + secondCount * 1000;
  const body = { email, language: resolveLanguage(adapters) };
  try {
    const delivery = await unwrapResponse(
      createApiClient(adapters).POST('/auth/email/request', { body })
    );
    return {
      email,
      expiresAt: addSecondsToNow(delivery.expiresInSeconds),
      resendAt: addSecondsToNow(delivery.resendAfterSeconds),
    };
  } catch (error) {
    if (!hasErrorCode(error, 'resend_too_soon')) throw error;
    // The previous code is under a minute old, so the user can still enter it.
    return { email, expiresAt: null, resendAt: addSecondsToNow(error.retryAfterSeconds ?? 0) };
  }
}

async function completeSignIn(adapters: PlatformAdapters, session: ApiSchemas['Session']) {
  await replaceDeletedAccount(adapters, session.account);
  await startSession(adapters, session);
}

export async function signInWithEmailCode(
  adapters: PlatformAdapters,
  body: { email: string; code: string }
): Promise<void> {
  const client = createApiClient(adapters);
  await completeSignIn(adapters, await unwrapResponse(client.POST('/auth/email/verify', { body })));
}

async function exchangeProviderCredential(adapters: PlatformAdapters, provider: IdentityProvider) {
  const client = createApiClient(adapters);
  if (provider === 'apple') {
    const body = await adapters.identityProviders.signInWithApple();
    return body && unwrapResponse(client.POST('/auth/apple', { body }));
  }
  const body = await adapters.identityProviders.signInWithGoogle();
  return body && unwrapResponse(client.POST('/auth/google', { body }));
}

/** Does nothing when the user cancels the provider's dialog. */
export async function signInWithProvider(
  adapters: PlatformAdapters,
  provider: IdentityProvider
): Promise<void> {
  const session = await exchangeProviderCredential(adapters, provider);
  if (session) await completeSignIn(adapters, session);
}
