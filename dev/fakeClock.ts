import { createStateStore } from '~/dev/stateStore';
import type { StateStorage } from '~/dev/stateStore';
import type { Instant } from '~/domain/dates';

/** A clock at an adjustable offset from `getBaseTime`. A constant base time freezes it. */
export function createFakeClock(getBaseTime: () => Instant, storage?: StateStorage) {
  const store = createStateStore('clock', { offsetMs: 0, timeZone: 'America/Sao_Paulo' }, storage);

  return {
    ...store,
    now: (): Instant => getBaseTime() + store.getState().offsetMs,
    getTimeZone: () => store.getState().timeZone,
    setNow: (now: Instant | string) =>
      store.setState({ offsetMs: new Date(now).getTime() - getBaseTime() }),
    advance: (durationMs: number) =>
      store.setState({ offsetMs: store.getState().offsetMs + durationMs }),
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
