import type { AppDatabase } from '~/database/types';
import type { Instant, LocalDate } from '~/domain/dates';
import { toLocalDate } from '~/domain/timeZones';
import type { PlatformAdapters } from '~/types/platform';

/** What a use case needs to read or write an account's data. The clock is read once. */
export interface DatabaseContext {
  database: AppDatabase;
  now: Instant;
  /** The date of `now` in the device's time zone. */
  today: LocalDate;
  createId(): string;
}

export function createDatabaseContext(
  database: AppDatabase,
  { clock, random }: Pick<PlatformAdapters, 'clock' | 'random'>
): DatabaseContext {
  const now = clock.now();
  return {
    database,
    now,
    today: toLocalDate(now, clock.getTimeZone()),
    createId: () => random.createId(),
  };
}

/** Returned by a use case to revert its change. */
export type Undo = (context: DatabaseContext) => void;

/** Thrown by an `Undo` that would also revert a later change. */
export class StaleUndoError extends Error {}
