const { EMPTY_FREE, PHYSICIAN, REVIEW_CASES } = require('./scenarios');

const WORKED_SHIFT = '/shifts/upa-2026-10-14';
const NEW_SHIFT = '/shifts/new?workplaceId=upa&date=2026-10-30';

module.exports = {
  calendar: { scenario: PHYSICIAN, path: '/calendar' },
  'calendar-long-values': { scenario: REVIEW_CASES, path: '/calendar' },
  'calendar-empty': { scenario: EMPTY_FREE, path: '/calendar' },
  'calendar-empty-month': {
    scenario: REVIEW_CASES,
    path: '/calendar',
    act: ({ press }) => press('common.month.next'),
    expectedText: 'calendar.empty.title',
  },
  'calendar-day-sheet': {
    scenario: REVIEW_CASES,
    path: '/calendar',
    act: ({ pressFirst }) => pressFirst(/, 6 (de outubro|October)|October 6\b/),
  },
  'calendar-day-sheet-empty': {
    path: '/calendar',
    act: ({ press }) => press('calendar.day.noShifts'),
  },
  'calendar-month-sheet': {
    path: '/calendar',
    act: ({ pressFirst }) => pressFirst(/^(Outubro|October) 2026/),
  },
  'calendar-filter-sheet': { path: '/calendar', act: ({ press }) => press('calendar.filter.all') },
  'shift-new': { scenario: PHYSICIAN, path: NEW_SHIFT },
  'shift-new-no-workplace': { scenario: EMPTY_FREE, path: '/shifts/new' },
  'shift-new-overlap': {
    path: '/shifts/new?workplaceId=hsl&date=2026-10-14',
    act: ({ press }) => press('shifts.kind.extra'),
  },
  'shift-new-field-errors': {
    path: NEW_SHIFT,
    async act({ fill, press }) {
      await press('shifts.form.moreOptions');
      await fill('shifts.form.override', '1,2,3');
      await press('shifts.form.plan');
    },
    expectedText: 'common.validation.amountInvalid',
  },
  'shift-new-date-sheet': { path: NEW_SHIFT, act: ({ pressFirst }) => pressFirst(/^Dat[ae]:/) },
  'shift-new-discard-dialog': {
    path: NEW_SHIFT,
    async act({ press }) {
      await press('shifts.presets.fullDay');
      await press('common.actions.close');
    },
    expectedText: 'common.unsavedChanges.title',
  },
  'rota-weekly': { path: `${NEW_SHIFT}&repeat=1` },
  'rota-by-days': {
    path: `${NEW_SHIFT}&repeat=1`,
    act: ({ press }) => press('12×36'),
    expectedText: 'shifts.overlap.title_other',
  },
  'rota-monthly': {
    path: `${NEW_SHIFT}&repeat=1`,
    act: ({ press }) => press('shifts.recurrence.kind.nthWeekday'),
  },
  'shift-edit': { path: `${WORKED_SHIFT}/edit` },
  'shift-edit-series': { path: '/shifts/hsl-2026-10-22/edit' },
  'shift-worked': { path: WORKED_SHIFT },
  'shift-open': { path: '/shifts/upa-2026-10-21' },
  'shift-planned': { path: '/shifts/hsl-2026-10-22' },
  'shift-unconfirmed': { path: '/shifts/upa-2026-10-19' },
  'shift-missed': { path: '/shifts/upa-2026-10-12' },
  'shift-handed-over': { path: '/shifts/upa-2026-10-26' },
  'shift-not-found': { path: '/shifts/unknown' },
  'shift-paid': {
    isIsolated: true,
    path: WORKED_SHIFT,
    arrange: ({ keepToastsOpen }) => keepToastsOpen(),
    act: ({ press }) => press('money.markPaid.action'),
    expectedText: 'money.markPaid.unmark',
  },
  'shift-mark-paid-dialog': {
    path: '/shifts/upa-2026-08-12',
    act: ({ press }) => press('money.markPaid.action'),
    expectedText: 'money.markPaid.coverTitle',
  },
  'shift-delete-dialog': {
    path: '/shifts/hsl-2026-10-22',
    act: ({ press }) => press('shifts.detail.delete'),
    expectedText: 'shifts.scope.deleteTitle',
  },
  'shift-hand-over-sheet': {
    path: '/shifts/hsl-2026-10-22',
    async act({ press }) {
      await press('shifts.transfer.title');
      await press('common.actions.confirm');
    },
    expectedText: 'shifts.transfer.colleagueRequired',
  },
  'procedure-sheet': { path: WORKED_SHIFT, act: ({ press }) => press('common.actions.add') },
};
