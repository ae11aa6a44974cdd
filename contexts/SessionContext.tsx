import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import { usePlatform } from '~/contexts/PlatformContext';
import { useRequiredContext } from '~/hooks/useRequiredContext';
import { readSession } from '~/services/account/session';
import { type Session, subscribeToSession } from '~/services/account/sessionState';
import { finishInterruptedWipes } from '~/services/account/wipeAccount';

const SessionContext = createContext<Session | null>(null);

/** Renders nothing until the stored session is read, which keeps the splash screen visible. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { adapters } = usePlatform();
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    const unsubscribe = subscribeToSession(adapters, setSession);
    finishInterruptedWipes(adapters)
      .then(() => readSession(adapters))
      .then((storedSession) => setSession((current) => current ?? storedSession));
    return unsubscribe;
  }, [adapters]);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
