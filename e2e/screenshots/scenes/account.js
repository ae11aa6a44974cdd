const { randomUUID } = require('node:crypto');

const { EMPTY_FREE, SIGNED_OUT } = require('./scenarios');

const signIn = { scenario: SIGNED_OUT, path: '/sign-in' };
const emailSignIn = { scenario: SIGNED_OUT, path: '/sign-in/email' };

async function requestCode({ fill, press }) {
  await fill('account.email.label', `plantao.${randomUUID()}@example.com`);
  await press('account.email.submit');
}

async function confirmDeletion({ fill, press, t }) {
  await fill('account.deletion.confirmationLabel', t('account.deletion.confirmationWord'));
  await press('account.deletion.submit');
}

/** The server answers the account's next sync with the error `code`. */
function createSignOutScene(code, expectedText) {
  return {
    scenario: EMPTY_FREE,
    isIsolated: true,
    path: '/',
    async act({ page, enterForeground }) {
      await page.route('**/account', (route) => route.fulfill({ status: 401, json: { code } }));
      await enterForeground();
    },
    expectedText,
  };
}

module.exports = {
  'sign-in': signIn,
  'sign-in-offline': { ...signIn, act: ({ goOffline }) => goOffline() },
  'sign-in-loading': {
    ...signIn,
    isIsolated: true,
    arrange: ({ page }) => page.route('**/auth/**', () => {}),
    act: ({ press }) => press('Google'),
  },
  'sign-in-error': {
    ...signIn,
    arrange: ({ page }) => page.route('**/auth/**', (route) => route.abort()),
    act: ({ press }) => press('Google'),
    expectedText: 'account.errors.network_unreachable',
  },
  'sign-in-invited': { ...signIn, isIsolated: true, path: '/invite/ABCD2345' },
  'sign-in-account-deleted': {
    scenario: EMPTY_FREE,
    isIsolated: true,
    path: '/delete-account',
    act: confirmDeletion,
    expectedText: 'account.signedOut.deleted.title',
  },
  'sign-in-session-expired': createSignOutScene('unauthorized', 'account.signedOut.expired.title'),
  'sign-in-deleted-elsewhere': createSignOutScene(
    'account_deleted',
    'account.deletedElsewhere.title'
  ),
  'sign-in-email': emailSignIn,
  'sign-in-email-field-error': {
    ...emailSignIn,
    act: ({ press }) => press('account.email.submit'),
    expectedText: 'account.errors.invalid_email',
  },
  'sign-in-code-wrong': {
    ...emailSignIn,
    async act(driver) {
      await requestCode(driver);
      await driver.fill('account.code.label', '000000');
    },
    expectedText: 'account.errors.invalid_code',
  },
  'invite-incomplete': { scenario: SIGNED_OUT, path: '/invite/AB' },
  privacy: { scenario: SIGNED_OUT, path: '/privacy' },
  'not-found': { scenario: SIGNED_OUT, path: '/unknown' },
  'settings-pro': { path: '/settings' },
  'settings-free': { scenario: EMPTY_FREE, path: '/settings' },
  'settings-language-sheet': { path: '/settings', act: ({ press }) => press('settings.language') },
  'settings-sign-out-dialog': {
    path: '/settings',
    act: ({ press }) => press('settings.signOut.action'),
  },
  'delete-account': { path: '/delete-account' },
  'delete-account-offline': { path: '/delete-account', act: ({ goOffline }) => goOffline() },
  'delete-account-error': {
    scenario: EMPTY_FREE,
    isIsolated: true,
    path: '/delete-account',
    arrange: ({ page }) => page.route('**/account', (route) => route.abort()),
    act: confirmDeletion,
    expectedText: 'account.deletion.failedTitle',
  },
  'settings-sign-out-pending-deletion': {
    scenario: EMPTY_FREE,
    isIsolated: true,
    path: '/settings',
    arrange: ({ page }) => page.route('**/account', (route) => route.abort()),
    async act(driver) {
      await driver.press('account.deletion.title');
      await confirmDeletion(driver);
      await driver.waitForText('account.deletion.failedTitle');
      await driver.press('common.actions.back');
      await driver.press('settings.signOut.action');
    },
    expectedText: 'settings.signOut.pendingDeletion.title',
  },
};
