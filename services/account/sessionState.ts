import type { PlatformAdapters, Unsubscribe } from '~/types/platform';

export type SignOutReason = 'requested' | 'expired' | 'deleted';

export interface Session {
  /** Null while signed out. */
  accountId: string | null;
  /** True when the user signed in since the app launched. */
  isNew?: boolean;
  signOutReason?: SignOutReason;
}

type SessionListener = (session: Session) => void;

const listenersByAdapters = new WeakMap<PlatformAdapters, Set<SessionListener>>();

export function subscribeToSession(
  adapters: PlatformAdapters,
  listener: SessionListener
): Unsubscribe {
  const listeners = listenersByAdapters.get(adapters) ?? new Set();
  listenersByAdapters.set(adapters, listeners.add(listener));
  return () => listeners.delete(listener);
}

export function publishSession(adapters: PlatformAdapters, session: Session): void {
  listenersByAdapters.get(adapters)?.forEach((listener) => listener(session));
}
