import type { Instant } from '~/domain/dates';
import type { ShiftData } from '~/domain/shifts/shift';
import type { WorkplaceWithTerms } from '~/domain/workplaces/workplace';

/** What detection remembers about one workplace between events. It holds no coordinate. */
export interface PresenceState {
  isInside: boolean;
  /** The time of the last exit. Null while inside. */
  exitedAt: Instant | null;
  /** Whether a shift was open at that exit. */
  wasShiftOpenAtExit: boolean;
  /** The start of the short visit that the exit discarded, kept for the re-entry window. */
  discardedVisitStart: Instant | null;
  /** The shift that was opened last. It may have been deleted since. */
  lastShiftId: string | null;
  /** When that shift was opened, or removed by the user. */
  lastShiftChangedAt: Instant | null;
}

export const INITIAL_PRESENCE: PresenceState = {
  isInside: false,
  exitedAt: null,
  wasShiftOpenAtExit: false,
  discardedVisitStart: null,
  lastShiftId: null,
  lastShiftChangedAt: null,
};

/** The input of one transition at `workplace`. */
export interface DetectionState {
  workplace: WorkplaceWithTerms;
  distantWorkplaceIds: string[];
  presence: PresenceState;
  openShift: ShiftData | undefined;
  /** Whether `openShift` has a procedure or a linked payment. */
  hasAttachments: boolean;
  /** Shifts of all workplaces around the event, earliest first, without transferred ones. */
  nearbyShifts: ShiftData[];
  createId(): string;
}

export type DetectionEvent =
  | { type: 'enter' | 'exit' | 'closeNow' | 'setEnd'; at: Instant }
  | { type: 'startNow'; at: Instant; plannedShift?: ShiftData };

export interface DetectionOutcome {
  kind: 'opened' | 'reopened' | 'closed' | 'discarded';
  /** For a presence interval divided into several shifts, the last one. */
  shift: ShiftData;
}

/** The output of one transition. */
export interface DetectionChange {
  presence: PresenceState;
  savedShifts: ShiftData[];
  /** A shift to delete. Its procedures and payment move to `successorId`. */
  removal?: { shiftId: string; successorId?: string };
  /** Absent when no shift opened or closed. */
  outcome?: DetectionOutcome;
}
