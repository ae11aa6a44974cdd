import { listShifts } from '~/database/queries/shifts';
import type { FakeAdapters } from '~/dev/fakeAdapters';
import { SAMPLE_DATA, type SampleDataName } from '~/dev/sampleData';
import { addDaysToDate, MINUTE_MS } from '~/domain/dates';
import type { AccountStore } from '~/services/accountStore';
import { commitChange } from '~/services/commitChange';
import type { DatabaseContext } from '~/services/databaseContext';

const ARRIVAL_LEAD_MS = 4 * MINUTE_MS;

function findShiftInProgress({ database, now, today }: DatabaseContext) {
  return listShifts(database, addDaysToDate(today, -1), today).find(
    ({ status, start, end }) => status === 'planned' && start <= now && now < (end ?? now)
  );
}

/** Fills an empty account. A shift planned for the present moment is opened by a real arrival. */
export async function loadSampleData(
  adapters: FakeAdapters,
  store: AccountStore,
  name: SampleDataName
): Promise<void> {
  const { result: shiftInProgress, deviceSynced } = commitChange(store, (context) => {
    SAMPLE_DATA[name](context);
    return findShiftInProgress(context);
  });
  if (!shiftInProgress) {
    return deviceSynced;
  }

  const elapsedMs = adapters.clock.now() - shiftInProgress.start + ARRIVAL_LEAD_MS;
  adapters.clock.advance(-elapsedMs);
  await deviceSynced;
  await adapters.geofencing.enter(shiftInProgress.workplaceId);
  adapters.clock.advance(elapsedMs);
}
