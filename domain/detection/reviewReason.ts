export const REVIEW_REASONS = [
  'shortDuration',
  'followsPreviousShift',
  'overlap',
  'lateExit',
  'missingExit',
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];
