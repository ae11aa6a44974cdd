import type { FakeClock } from '~/dev/fakeClock';
import { createStateStore } from '~/dev/stateStore';
import type { StateStorage } from '~/dev/stateStore';
import type { Notifier, ScheduledNotification } from '~/types/notifier';

interface NotifierState {
  hasPermission: boolean;
  /** The user's answer to the next permission request. */
  grantsPermission: boolean;
  sent: { title: string; body: string; path?: string }[];
  scheduled: ScheduledNotification[];
}

/** Records notifications, and delivers scheduled ones when `clock` is moved past them. */
export function createFakeNotifier(clock: FakeClock, storage?: StateStorage) {
  const store = createStateStore<NotifierState>(
    'notifier',
    { hasPermission: false, grantsPermission: true, sent: [], scheduled: [] },
    storage
  );
  const openListeners = new Set<(path: string) => void>();

  function deliver(notifications: NotifierState['sent']) {
    const { hasPermission, sent } = store.getState();
    if (hasPermission) {
      store.setState({ sent: [...sent, ...notifications] });
    }
  }

  clock.onStateChange(() => {
    const now = clock.now();
    const { scheduled } = store.getState();
    store.setState({ scheduled: scheduled.filter(({ deliverAt }) => deliverAt > now) });
    deliver(
      scheduled
        .filter(({ deliverAt }) => deliverAt <= now)
        .map(({ title, body, path }) => ({ title, body, path }))
    );
  });

  const notifier: Notifier = {
    async requestPermission() {
      const { hasPermission, grantsPermission } = store.getState();
      store.setState({ hasPermission: hasPermission || grantsPermission });
      return store.getState().hasPermission;
    },
    hasPermission: async () => store.getState().hasPermission,
    notify: async (title, body) => deliver([{ title, body }]),
    replaceScheduled: async (scheduled) => store.setState({ scheduled }),
    clearAll: async () => store.setState({ sent: [], scheduled: [] }),
    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
  };

  return {
    ...store,
    ...notifier,
    /** Simulates a tap on a notification. */
    open: (path: string) => openListeners.forEach((listener) => listener(path)),
  };
}
