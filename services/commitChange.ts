import { runTransaction } from '~/database/runTransaction';
import type { AccountStore } from '~/services/accountStore';
import { createDatabaseContext, type DatabaseContext } from '~/services/databaseContext';
import { syncDevice } from '~/services/syncDevice';

export interface CommittedChange<Result> {
  result: Result;
  /** Resolves when the widget, notifications and geofences reflect the change. Never rejects. */
  deviceSynced: Promise<void>;
}

/**
 * The one write path: runs the synchronous `applyChange` in a transaction and publishes it.
 * `waitBeforeSync` postpones the device's update, which reads the whole history.
 */
export function commitChange<Result>(
  store: AccountStore,
  applyChange: (context: DatabaseContext) => Result,
  waitBeforeSync?: () => Promise<void>
): CommittedChange<Result> {
  const context = createDatabaseContext(store.database, store.adapters);
  const result = runTransaction(store.database, () => applyChange(context));
  store.changeListeners.forEach((listener) => listener());
  const deviceSynced = waitBeforeSync?.().then(() => syncDevice(store)) ?? syncDevice(store);
  return { result, deviceSynced };
}
