import { savePresence } from '~/database/queries/presence';
import { findWorkplace } from '~/database/queries/workplaces';
import { isMonitored } from '~/domain/detection/detectionStatus';
import { applyDetectionEvent } from '~/domain/detection/transition';
import { resolveLanguage } from '~/locales/i18n';
import { isAccountActive, openActiveAccountStore } from '~/services/accountStore';
import { commitChange } from '~/services/commitChange';
import { createDatabaseContext } from '~/services/databaseContext';
import { describeOutcome } from '~/services/detection/outcomeNotification';
import { readDetectionState } from '~/services/detection/readDetectionState';
import { writeShifts } from '~/services/detection/shiftWrites';
import type { GeofenceEvent } from '~/types/geofencing';
import type { PlatformAdapters } from '~/types/platform';

/**
 * Records one geofence event without React. Overlapping calls apply one at a time in call order:
 * all wait for the same store, and each then reads and commits without awaiting.
 */
export async function handleGeofenceEvent(
  adapters: PlatformAdapters,
  { type, workplaceId }: GeofenceEvent
): Promise<void> {
  // Events carry no timestamp, and opening the database on a cold start takes time.
  const now = adapters.clock.now();
  const store = await openActiveAccountStore(adapters);
  if (!store || !isAccountActive(store)) return;

  const workplace = findWorkplace(store.database, workplaceId);
  if (!workplace || !isMonitored(workplace)) return;
  const context = { ...createDatabaseContext(store.database, adapters), now };
  const change = applyDetectionEvent(readDetectionState(context, workplace), { type, at: now });
  if (!change) return;

  const { deviceSynced } = commitChange(store, ({ database }) => {
    savePresence(database, workplaceId, change.presence);
    writeShifts(database, change);
  });
  if (change.outcome) {
    const language = resolveLanguage(adapters);
    const { title, body } = describeOutcome(change.outcome, workplace, now, language);
    await adapters.notifier.notify(title, body).catch(adapters.crashReporter.reportError);
  }
  await deviceSynced;
}
