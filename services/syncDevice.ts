import { resolveLanguage } from '~/locales/i18n';
import { type AccountStore, isAccountActive } from '~/services/accountStore';
import { createDatabaseContext } from '~/services/databaseContext';
import { listOpenShiftNotifications } from '~/services/detection/openShiftNotifications';
import { stopGeofences, syncGeofences } from '~/services/detection/syncGeofences';
import { getReceivables } from '~/services/ledger';
import { listPaymentReminders } from '~/services/money/paymentReminders';
import { refreshWidget } from '~/services/widget/refreshWidget';
import type { PlatformAdapters } from '~/types/platform';

const lastTaskByAdapters = new WeakMap<PlatformAdapters, Promise<void>>();

/** Runs tasks one at a time, so that an older state never overwrites a newer one. */
function enqueueTask(adapters: PlatformAdapters, runTask: () => Promise<void>): Promise<void> {
  const lastTask = lastTaskByAdapters.get(adapters) ?? Promise.resolve();
  const task = lastTask.then(runTask, runTask);
  lastTaskByAdapters.set(adapters, task);
  return task;
}

async function publishState(store: AccountStore): Promise<void> {
  const { adapters } = store;
  if (!isAccountActive(store)) return;

  const context = createDatabaseContext(store.database, adapters);
  const language = resolveLanguage(adapters);
  const receivables = getReceivables(context);
  const updates = [
    refreshWidget(store, receivables),
    syncGeofences(store),
    adapters.notifier.replaceScheduled([
      ...listOpenShiftNotifications(context, language),
      ...listPaymentReminders(context, receivables, language),
    ]),
  ];
  await Promise.all(updates.map((update) => update.catch(adapters.crashReporter.reportError)));
}

/** Updates the widget, geofences and scheduled notifications from the database. Never rejects. */
export function syncDevice(store: AccountStore): Promise<void> {
  const { adapters } = store;
  return enqueueTask(adapters, () => publishState(store)).catch(adapters.crashReporter.reportError);
}

/** Removes the account's widget data, geofences and notifications from the device. */
export function clearDevice(adapters: PlatformAdapters): Promise<void> {
  return enqueueTask(adapters, async () => {
    await Promise.all([
      adapters.widget.clear(),
      stopGeofences(adapters),
      adapters.notifier.clearAll(),
    ]);
  });
}
