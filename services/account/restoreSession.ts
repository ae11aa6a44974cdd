import { readSession } from '~/services/account/session';
import type { Session } from '~/services/account/sessionState';
import { finishInterruptedWipes } from '~/services/account/wipeAccount';
import { clearDevice } from '~/services/syncDevice';
import type { PlatformAdapters } from '~/types/platform';

/** Runs at launch. Finishes an interrupted deletion or sign-out, without the network. */
export async function restoreSession(adapters: PlatformAdapters): Promise<Session> {
  await finishInterruptedWipes(adapters);
  if (adapters.deviceStore.get('activeAccountId') === null) {
    clearDevice(adapters).catch(adapters.crashReporter.reportError);
  }
  return readSession(adapters);
}
