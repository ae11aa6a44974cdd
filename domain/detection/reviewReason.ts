/** Why a stored shift awaits the user's answer. */
export const REVIEW_REASONS = [
  'shortDuration',
  'followsPreviousShift',
  'overlap',
  'lateExit',
  'missingArrival',
  'missingExit',
  'detectionStopped',
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];
