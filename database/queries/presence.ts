import { eq } from 'drizzle-orm';

import { presenceStates } from '~/database/schema';
import type { AppDatabase } from '~/database/types';
import type { PresenceState } from '~/domain/detection/detectionState';

export function findPresence(database: AppDatabase, workplaceId: string) {
  return database
    .select()
    .from(presenceStates)
    .where(eq(presenceStates.workplaceId, workplaceId))
    .get();
}

export function savePresence(database: AppDatabase, workplaceId: string, presence: PresenceState) {
  database
    .insert(presenceStates)
    .values({ ...presence, workplaceId })
    .onConflictDoUpdate({ target: presenceStates.workplaceId, set: presence })
    .run();
}

export function deletePresence(database: AppDatabase, workplaceId: string): void {
  database.delete(presenceStates).where(eq(presenceStates.workplaceId, workplaceId)).run();
}
