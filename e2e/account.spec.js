const { expect, test } = require('@playwright/test');
const { randomUUID } = require('node:crypto');

const { navigateTo, openPreview } = require('./support/preview');

const DAY_MS = 86_400_000;
// The server dates plans by its own clock, so the app's must match it.
const REAL_TIME = { now: undefined };

const createEmail = () => `e2e-${randomUUID()}@example.com`;
const getButton = (page, name) => page.getByRole('button', { name });
const readToken = (page) => page.evaluate(() => window.simulator.tokenStore.get());
const listDatabaseIds = (page) => page.evaluate(() => window.simulator.databases.listAccountIds());

async function requestFromServer(page, path, token) {
  const apiUrl = await page.evaluate(() => window.simulator.network.apiUrl);
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return (await page.request.get(apiUrl + path, { headers })).json();
}

async function readServerAccount(page) {
  return (await requestFromServer(page, '/account', await readToken(page))).account;
}

async function signInWithEmail(page, email) {
  await getButton(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await getButton(page, 'Send code').click();
  const codeInput = page.getByLabel('Code', { exact: true });
  await codeInput.waitFor();
  const inbox = await requestFromServer(page, '/dev/inbox');
  await codeInput.fill(inbox.find((message) => message.to === email).code);
}

async function signInWithProvider(page, providerName, email) {
  await page.evaluate(
    (value) => window.simulator.identityProviders.setState({ email: value }),
    email
  );
  await getButton(page, providerName).click();
  await expect(page).toHaveURL('/onboarding');
}

async function confirmDeletion(page) {
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete account and data').click();
}

for (const providerName of ['Apple', 'Google']) {
  test(`${providerName} sign-in creates an account and returns to it`, async ({ page }) => {
    const email = createEmail();
    await openPreview(page, '/', REAL_TIME);
    await signInWithProvider(page, providerName, email);
    const firstAccount = await readServerAccount(page);
    await navigateTo(page, '/settings');
    await getButton(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await signInWithProvider(page, providerName, email);

    expect(await readServerAccount(page)).toMatchObject({ id: firstAccount.id, email });
  });
}

test('a purchase is recorded by the server, and its refund returns to Free', async ({ page }) => {
  await openPreview(page, '/settings', { ...REAL_TIME, plan: 'free' });
  await getButton(page, /Free plan/).click();

  await getButton(page, 'Start 14-day free trial').click();

  await expect(getButton(page, /Rendeu Pro/)).toBeVisible();
  await expect.poll(async () => (await readServerAccount(page)).plan).toBe('pro');
  await page.evaluate(() => {
    window.simulator.billing.expire();
    window.simulator.device.enterForeground();
  });
  await expect(getButton(page, /Free plan/)).toBeVisible();
});

test('acceptance check 11: deletion shows Sign-in and leaves no local data', async ({ page }) => {
  await openPreview(page, '/settings', { plan: 'pro', data: 'physician' });
  await expect(page.getByText('3 active')).toBeVisible();
  const token = await readToken(page);

  await confirmDeletion(page);

  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  await expect.poll(() => listDatabaseIds(page)).toEqual([]);
  expect(await readToken(page)).toBeNull();
  expect(await page.evaluate(() => window.simulator.geofencing.getState().regions)).toEqual([]);
  expect((await requestFromServer(page, '/account', token)).code).toBe('account_deleted');
});

test('a deletion whose reply is lost finishes at the next launch', async ({ page }) => {
  await openPreview(page, '/settings', { plan: 'free' });
  await page.route('**/account', async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    await route.fetch();
    return route.abort();
  });
  await confirmDeletion(page);
  await expect(page.getByText('Deletion not confirmed')).toBeVisible();
  expect(await listDatabaseIds(page)).toHaveLength(1);

  await page.reload();

  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect.poll(() => listDatabaseIds(page)).toEqual([]);
});

test('acceptance check 12: an invite link gives both users 30 days of Pro', async ({
  browser,
  page: inviterPage,
}) => {
  await openPreview(inviterPage, '/referrals', { ...REAL_TIME, plan: 'free' });
  await getButton(inviterPage, 'Copy link').click();
  const link = await inviterPage.evaluate(() => window.simulator.device.getState().clipboardText);
  const inviteePage = await browser.newPage();
  await openPreview(inviteePage, new URL(link).pathname, REAL_TIME);

  await signInWithEmail(inviteePage, createEmail());

  await expect(inviteePage.getByText('Invite accepted. You got 30 days of Pro.')).toBeVisible();
  for (const page of [inviterPage, inviteePage]) {
    const { proUntil } = await readServerAccount(page);
    expect((Date.parse(proUntil) - Date.now()) / DAY_MS).toBeCloseTo(30, 1);
    await page.evaluate(() => window.simulator.device.enterForeground());
    await navigateTo(page, '/settings');
    await expect(getButton(page, /Rendeu Pro.*From invites/)).toBeVisible();
  }
  await expect(getButton(inviterPage, /1 invite accepted/)).toBeVisible();
  await inviteePage.close();
});
