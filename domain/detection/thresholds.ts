import { HOUR_MS, MINUTE_MS } from '~/domain/dates';

/** A shorter visit is discarded. */
export const MIN_VISIT_MS = 10 * MINUTE_MS;
/** An enter this soon after an exit continues the same presence interval. */
export const REENTRY_WINDOW_MS = 10 * MINUTE_MS;
/** How long before its start a planned shift matches an enter. */
export const EARLY_ARRIVAL_MS = 2 * HOUR_MS;
/** A repeated enter this long after the last close implies a lost exit. */
export const LOST_EXIT_MS = 8 * HOUR_MS;

/** A shorter shift needs confirmation when it is outside any plan or has flat pay. */
export const SHORT_SHIFT_MS = 2 * HOUR_MS;
/** Under flat pay, an unplanned shift this soon after another needs confirmation. */
export const MAX_BREAK_MS = 6 * HOUR_MS;
export const OVERLAP_TOLERANCE_MS = 10 * MINUTE_MS;
/** How far a presence interval may extend beyond its expected times without a review. */
export const OVERRUN_TOLERANCE_MS = 3 * HOUR_MS;
export const MAX_OPEN_MS = 40 * HOUR_MS;
/** Two workplaces are distant when the gap between their circles is wider. */
export const DISTANT_GAP_M = 500;
