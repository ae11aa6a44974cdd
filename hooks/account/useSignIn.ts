import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { usePlatform } from '~/contexts/PlatformContext';
import { MAX_SIGN_IN_CODE_ATTEMPT_COUNT } from '~/domain/account/codes';
import { useRequest } from '~/hooks/account/useRequest';
import {
  type CodeDelivery,
  requestEmailCode,
  signInWithEmailCode,
  signInWithProvider,
} from '~/services/account/signIn';
import { hasErrorCode } from '~/services/apiClient';
import type { IdentityProvider } from '~/types/identity';

export function useProviderSignIn() {
  const { adapters } = usePlatform();
  const { data: providers = [] } = useQuery({
    queryKey: ['identityProviders'],
    queryFn: () => adapters.identityProviders.listAvailable(),
  });
  const signIn = useRequest((provider: IdentityProvider) => signInWithProvider(adapters, provider));
  return { providers, signIn };
}

export function useCodeRequest(onDelivered: (delivery: CodeDelivery) => void) {
  const { adapters } = usePlatform();
  return useRequest((email: string) => requestEmailCode(adapters, email), onDelivered);
}

/** The server gives one error for a wrong and an exhausted code, so the attempts are counted here. */
export function useCodeVerification(email: string, onWrongCode: () => void) {
  const { adapters } = usePlatform();
  const [wrongCodeCount, setWrongCodeCount] = useState(0);

  const verification = useRequest(async (code: string) => {
    try {
      await signInWithEmailCode(adapters, { email, code });
    } catch (error) {
      if (hasErrorCode(error, 'invalid_code')) {
        setWrongCodeCount((count) => count + 1);
        onWrongCode();
      }
      throw error;
    }
  });
  return { verification, hasAttemptsLeft: wrongCodeCount < MAX_SIGN_IN_CODE_ATTEMPT_COUNT };
}
