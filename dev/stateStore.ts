import type { Unsubscribe } from '~/types/platform';

export type StateStorage = Pick<Storage, 'getItem' | 'setItem'>;

export interface StateStore<State> {
  getState(): State;
  setState(changes: Partial<State>): void;
  onStateChange(listener: () => void): Unsubscribe;
}

/** The observable state of a stand-in. With `storage`, it survives a restart under `key`. */
export function createStateStore<State extends object>(
  key: string,
  initialState: State,
  storage?: StateStorage
): StateStore<State> {
  const storageKey = `simulator.${key}`;
  const listeners = new Set<() => void>();
  let state: State = { ...initialState, ...JSON.parse(storage?.getItem(storageKey) ?? '{}') };

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      storage?.setItem(storageKey, JSON.stringify(state));
      listeners.forEach((listener) => listener());
    },
    onStateChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
