import { createStateStore } from '~/dev/stateStore';

export function createFakeCrashReporter() {
  const store = createStateStore('crashReporter', { errors: [] as unknown[] });
  return {
    ...store,
    reportError: (error: unknown) =>
      store.setState({ errors: [...store.getState().errors, error] }),
  };
}
