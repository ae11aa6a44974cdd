/** The states in which the preview starts (see dev/browser/scenario.ts). */
module.exports = {
  SIGNED_OUT: {},
  EMPTY_FREE: { plan: 'free' },
  EMPTY_MAX: { plan: 'max' },
  PHYSICIAN: { plan: 'pro', data: 'physician' },
  LONG_VALUES: { plan: 'pro', data: 'longValues' },
  OFF_SHIFT: { plan: 'pro', data: 'longValues', now: '2026-10-22T13:00:00Z' },
  REVIEW_CASES: { plan: 'pro', data: 'reviewCases' },
  DOWNGRADED: { plan: 'free', data: 'longValues' },
};
