const { EMPTY_FREE, PHYSICIAN } = require('./scenarios');
const { navigateTo } = require('../../support/preview');

const PAYSLIP = '/money?segment=payslip';
const NEW_PAYMENT = '/payments/new?workplaceId=upa&month=2026-09';

module.exports = {
  money: { scenario: PHYSICIAN, path: '/money' },
  'money-partly-paid': { scenario: PHYSICIAN, path: '/money?month=2026-09' },
  'money-long-values': { path: '/money' },
  'money-overdue': { path: '/money?month=2026-08' },
  'money-future-month': { path: '/money?month=2026-12' },
  'money-empty-month': { path: '/money?month=2020-01' },
  'money-no-workplace': { scenario: EMPTY_FREE, path: '/money' },
  'money-pending-sheet': {
    path: '/money',
    act: ({ pressFirst }) => pressFirst('money.month.pending'),
  },
  'money-forecast-sheet': { path: '/money', act: ({ press }) => press('money.forecast.title') },
  'money-payslip': { scenario: PHYSICIAN, path: PAYSLIP },
  'money-payslip-long-values': { path: `${PAYSLIP}&month=2027-03` },
  'money-payslip-empty': { path: `${PAYSLIP}&month=2020-01` },
  'money-payslip-above-ceiling': {
    scenario: PHYSICIAN,
    isIsolated: true,
    path: '/workplaces/hm/terms',
    async act({ page, press, waitForText }) {
      await press('workplaces.scheme.label');
      await press('workplaces.scheme.descriptions.general');
      await press('common.actions.save');
      await waitForText('workplaces.terms.saved');
      await navigateTo(page, `${PAYSLIP}&month=2026-11`);
    },
    expectedText: 'tax.payslip.excessMessage',
  },
  'money-contribution-sheet': {
    path: PAYSLIP,
    act: ({ press }) => press('tax.contribution.atCeiling'),
  },
  'money-income-tax-sheet': { path: PAYSLIP, act: ({ press }) => press(/27[,.]5%/) },
  'money-self-employed': { path: '/money?segment=selfEmployed&month=2026-09' },
  'money-self-employed-empty': { path: '/money?segment=selfEmployed&month=2026-12' },
  'balance-overdue': { path: '/balance?workplaceId=upa&month=2026-08' },
  'balance-current-month': { path: '/balance?workplaceId=upa&month=2026-10' },
  'balance-salary': { path: '/balance?workplaceId=hsl&month=2026-09' },
  owed: { path: '/owed' },
  'owed-notifications-refused': {
    scenario: PHYSICIAN,
    path: '/owed',
    arrange: ({ setFakeState }) => setFakeState('notifier', { hasPermission: false }),
  },
  'owed-empty': { scenario: EMPTY_FREE, path: '/owed' },
  year: { path: '/year' },
  'year-payer-sheet': { path: '/year', act: ({ pressFirst }) => pressFirst('Maternidade') },
  'year-empty': { scenario: EMPTY_FREE, path: '/year' },
  'payment-new': { scenario: PHYSICIAN, path: NEW_PAYMENT },
  'payment-partial': {
    path: NEW_PAYMENT,
    async act({ fill, press }) {
      await fill('money.payment.amount', '1000000');
      await press('money.payment.remainder.withheld');
    },
  },
  'payment-field-error': {
    path: NEW_PAYMENT,
    async act({ fill, press }) {
      await fill('money.payment.amount', '99000000');
      await press('money.payment.save');
    },
    expectedText: 'common.validation.amountTooLarge',
  },
  'payment-save-error': {
    isIsolated: true,
    path: '/payments/upa-payment-2026-08',
    arrange: ({ keepToastsOpen }) => keepToastsOpen(),
    async act({ failStatements, press }) {
      await failStatements('insert', 'database or disk is full');
      await press('money.payment.save');
    },
    expectedText: 'common.diskFull',
  },
  'payment-edit': { path: '/payments/upa-payment-2026-08' },
  'pay-item-new': {
    path: '/pay-items/new?workplaceId=hsl',
    act: ({ press }) => press('tax.payItem.save'),
  },
  'pay-item-edit': { path: '/pay-items/hsl-item' },
  'pay-item-scope-dialog': {
    path: '/pay-items/hsl-item',
    act: ({ press }) => press('tax.payItem.delete'),
    expectedText: 'tax.payItem.scopeTitle',
  },
  'invoice-new': { path: '/invoices/new' },
  'invoice-edit': { path: '/invoices/upa-invoice-2026-09' },
  'tax-slip-new': { path: '/tax-slips/new' },
  'tax-slip-edit': { path: '/tax-slips/upa-invoice-2026-08-slip' },
};
