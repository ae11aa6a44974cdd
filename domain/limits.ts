export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_SHIFT_HOURS = 168;
export const FREE_ACTIVE_WORKPLACE_COUNT = 1;
/** iOS monitors at most 20 regions. */
export const MAX_ACTIVE_WORKPLACE_COUNT = 20;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 1000;
export const MAX_PAYMENT_DELAY_MONTHS = 6;
export const MAX_DEPENDENT_COUNT = 20;
export const MAX_CONTRACT_HOURS = 31 * 24;
