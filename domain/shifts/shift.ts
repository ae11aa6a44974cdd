import type { Instant, LocalDate } from '~/domain/dates';
import type { ReviewReason } from '~/domain/detection/reviewReason';
import type { Cents } from '~/domain/money';

export const SHIFT_SOURCES = ['geofence', 'manual', 'planned'] as const;
export const SHIFT_STATUSES = ['planned', 'open', 'closed'] as const;
export const SHIFT_KINDS = ['workload', 'extra'] as const;

/** The fields that the user or detection sets. */
export interface ShiftData {
  id: string;
  workplaceId: string;
  seriesId: string | null;
  /** True once this occurrence was changed individually; series edits then skip it. */
  detachedFromSeries: boolean;
  source: (typeof SHIFT_SOURCES)[number];
  status: (typeof SHIFT_STATUSES)[number];
  kind: (typeof SHIFT_KINDS)[number];
  /** Equal to `plannedStart` while the shift is planned. */
  start: Instant;
  /** Null if and only if the shift is open. Equal to `plannedEnd` while the shift is planned. */
  end: Instant | null;
  plannedStart: Instant | null;
  plannedEnd: Instant | null;
  /** Detection never changes a typed time. */
  startTyped: boolean;
  endTyped: boolean;
  /** True once the user started, edited or confirmed the worked shift. Detection never discards it. */
  editedByUser: boolean;
  notes: string;
  amountOverrideCents: Cents | null;
  /** The colleague who took the shift over. A transferred shift counts nothing. */
  transferredTo: string | null;
  reviewReason: ReviewReason | null;
  /** While true, the shift is left out of all totals. */
  needsConfirmation: boolean;
  /** When the user last answered a review of this shift. An answered review does not return. */
  reviewedAt: Instant | null;
}

/** Derived from `ShiftData` and the workplace on every write, so that totals are plain SQL sums. */
export interface DerivedShiftFields {
  /** The date of `start` in the workplace's time zone. It decides the shift's month. */
  startDate: LocalDate;
  countedMinutes: number;
  amountCents: Cents;
}

export type Shift = ShiftData & DerivedShiftFields;

type RequiredShiftFields = Pick<
  ShiftData,
  'id' | 'workplaceId' | 'source' | 'status' | 'start' | 'end'
>;

export function createShiftData(fields: RequiredShiftFields & Partial<ShiftData>): ShiftData {
  const isPlanned = fields.status === 'planned';
  return {
    seriesId: null,
    detachedFromSeries: false,
    kind: 'workload',
    plannedStart: isPlanned ? fields.start : null,
    plannedEnd: isPlanned ? fields.end : null,
    startTyped: false,
    endTyped: false,
    editedByUser: false,
    notes: '',
    amountOverrideCents: null,
    transferredTo: null,
    reviewReason: null,
    needsConfirmation: false,
    reviewedAt: null,
    ...fields,
  };
}

export function toPlannedShift(shift: ShiftData): ShiftData {
  return {
    ...shift,
    source: 'planned',
    status: 'planned',
    plannedStart: shift.start,
    plannedEnd: shift.end,
    startTyped: false,
    endTyped: false,
    editedByUser: false,
    reviewReason: null,
    needsConfirmation: false,
    reviewedAt: null,
  };
}

/** `counted` joins the totals, `unconfirmed` is listed apart, and `forecast` is yet to be worked. */
export function getStatusGroup(
  shift: Pick<ShiftData, 'status' | 'needsConfirmation'>
): 'counted' | 'unconfirmed' | 'forecast' {
  if (shift.status !== 'closed') return 'forecast';
  return shift.needsConfirmation ? 'unconfirmed' : 'counted';
}

export function isCountedShift(shift: ShiftData): boolean {
  return shift.transferredTo === null && getStatusGroup(shift) === 'counted';
}
