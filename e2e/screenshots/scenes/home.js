const { EMPTY_FREE, OFF_SHIFT, PHYSICIAN, REVIEW_CASES } = require('./scenarios');

const onboarding = { scenario: EMPTY_FREE, path: '/onboarding' };

function createLocationScene(access, problem) {
  return {
    scenario: OFF_SHIFT,
    path: '/',
    async act({ setFakeState, enterForeground }) {
      await setFakeState('geofencing', access);
      await enterForeground();
    },
    expectedText: `detection.problems.${problem}.title`,
  };
}

function createCrashScene(message, cause) {
  return {
    scenario: EMPTY_FREE,
    isIsolated: true,
    arrange: ({ failStatements }) => failStatements('select', message),
    path: '/portfolio',
    expectedText: `errors.${cause}.title`,
  };
}

module.exports = {
  home: { scenario: PHYSICIAN, path: '/' },
  'home-long-values': { path: '/' },
  'home-empty': { scenario: EMPTY_FREE, path: '/' },
  'home-several-open-shifts': { scenario: REVIEW_CASES, path: '/' },
  'home-next-shift': { scenario: OFF_SHIFT, path: '/' },
  'home-permission-refused': createLocationScene(
    { permission: 'denied', canAskAgain: false },
    'permission'
  ),
  'home-location-off': createLocationScene({ isServiceEnabled: false }, 'serviceOff'),
  'home-location-approximate': createLocationScene({ isPrecise: false }, 'approximate'),
  'home-first-workplace': {
    scenario: EMPTY_FREE,
    isIsolated: true,
    path: '/workplaces/new?detection=off',
    async act({ fill, press }) {
      await fill('workplaces.details.name', 'UPA Vila Mariana');
      await fill('workplaces.rateLabels.perShift', '1500');
      await press('workplaces.save');
    },
    expectedText: 'home.offShift.title',
  },
  review: { scenario: PHYSICIAN, path: '/review' },
  'review-every-card': { scenario: REVIEW_CASES, path: '/review' },
  'review-empty': { scenario: EMPTY_FREE, path: '/review' },
  'onboarding-location': onboarding,
  'onboarding-permission-refused': {
    ...onboarding,
    arrange: ({ setFakeState }) => setFakeState('geofencing', { requestedPermission: 'denied' }),
    act: ({ press }) => press('onboarding.location.allow'),
    expectedText: 'onboarding.notifications.title',
  },
  'onboarding-workplace': {
    ...onboarding,
    async act({ press }) {
      await press('onboarding.location.allow');
      await press('onboarding.notifications.allow');
    },
    expectedText: 'onboarding.workplace.title',
  },
  'error-unexpected': createCrashScene('disk I/O error', 'unexpected'),
  'error-disk-full': createCrashScene('database or disk is full', 'diskFull'),
};
