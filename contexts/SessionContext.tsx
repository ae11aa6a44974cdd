import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import { usePlatform } from '~/contexts/PlatformContext';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { restoreSession } from '~/services/account/restoreSession';
import { type Session, subscribeToSession } from '~/services/account/sessionState';

const SessionContext = createContext<Session | null>(null);

/** Renders nothing until the stored session is read, so that Sign-in never flashes at launch. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { adapters } = usePlatform();
  const [session, setSession] = useState<Session | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    const unsubscribe = subscribeToSession(adapters, setSession);
    restoreSession(adapters).then(
      (storedSession) => setSession((current) => current ?? storedSession),
      setError
    );
    return unsubscribe;
  }, [adapters]);

  if (error) throw error;
  return session && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
