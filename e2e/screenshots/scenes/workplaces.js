const { DOWNGRADED, EMPTY_FREE } = require('./scenarios');

const newWorkplace = { scenario: EMPTY_FREE, path: '/workplaces/new' };
const downgraded = {
  scenario: DOWNGRADED,
  isIsolated: true,
  arrange: ({ press }) => press('common.actions.close'),
};

module.exports = {
  workplaces: { path: '/workplaces' },
  'workplaces-empty': { scenario: EMPTY_FREE, path: '/workplaces' },
  'workplaces-free': { ...downgraded, path: '/workplaces' },
  'workplace-archived': { ...downgraded, path: '/workplaces/upa' },
  workplace: { path: '/workplaces/upa' },
  'workplace-archive-sheet': {
    path: '/workplaces/hsl',
    act: ({ press }) => press(/Arquivar|Archive/),
  },
  'workplace-new': newWorkplace,
  'workplace-new-field-errors': {
    ...newWorkplace,
    async act({ press }) {
      await press('common.moreOptions');
      await press('workplaces.save');
    },
    expectedText: 'workplaces.errors.nameRequired',
  },
  'workplace-new-permission-refused': {
    ...newWorkplace,
    arrange: ({ setFakeState }) =>
      setFakeState('geofencing', { permission: 'denied', canAskAgain: false }),
    act: ({ press }) => press('workplaces.location.useMyLocation'),
    expectedText: 'workplaces.location.failures.denied',
  },
  'workplace-delete-dialog': {
    scenario: EMPTY_FREE,
    isIsolated: true,
    path: '/workplaces',
    async act({ fill, press }) {
      await press('workplaces.add');
      await fill('workplaces.details.name', 'Hospital Municipal');
      await fill('workplaces.rateLabels.perShift', '1500');
      await press('workplaces.location.useMyLocation');
      await press('workplaces.save');
      await press('Hospital Municipal');
      await press('workplaces.delete.action');
    },
    expectedText: 'workplaces.delete.message',
  },
  'workplace-edit': { path: '/workplaces/upa/edit' },
  'workplace-terms': { path: '/workplaces/upa/terms' },
  'workplace-terms-public-post': { path: '/workplaces/hm/terms' },
  'workplace-terms-scheme-sheet': {
    path: '/workplaces/hm/terms',
    act: ({ press }) => press('workplaces.scheme.label'),
  },
};
