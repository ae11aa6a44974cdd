const { expect, test } = require('@playwright/test');
const { randomUUID } = require('node:crypto');

const WORKPLACE_NAME = 'UPA Vila Mariana';

test.use({ viewport: { width: 1400, height: 920 } });

test('a new user signs in, registers a workplace, works a shift and sees what is owed', async ({
  page,
}) => {
  const app = page.frameLocator('iframe[title="Rendeu"]');
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  const pressButton = (name) => app.getByRole('button', { name }).click();
  const getStatCard = (label) => app.getByText(label, { exact: true }).locator('..');
  const email = `e2e-${randomUUID()}@example.com`;

  await page.clock.setFixedTime('2026-10-21T07:00:00-03:00');
  await page.goto('/');

  await test.step('sign in with the e-mailed code', async () => {
    await pressButton('Continue with e-mail');
    await app.getByLabel('E-mail', { exact: true }).fill(email);
    await pressButton('Send code');
    const code = await panel.getByRole('group', { name: email }).getByRole('status').innerText();
    await app.getByLabel('Code', { exact: true }).fill(code);
  });

  await test.step('pass onboarding and register a workplace', async () => {
    await pressButton('Allow location');
    await pressButton('Allow notifications');
    await pressButton('Add my first workplace');
    await app.getByLabel('Name', { exact: true }).fill(WORKPLACE_NAME);
    await app.getByLabel('Rate per shift').fill('1.500');
    await pressButton('Use my location');
    await pressButton('Save workplace');
    await expect(app.getByText('Off shift')).toBeVisible();
  });

  await test.step('arrive, and leave 12 h later', async () => {
    const workplace = panel.getByRole('group', { name: WORKPLACE_NAME });
    await expect(workplace).toContainText('Outside, monitored');
    await workplace.getByRole('button', { name: 'Arrive' }).click();
    await expect(app.getByRole('button', { name: 'Close now' })).toBeVisible();
    await panel.getByRole('button', { name: '+12 h' }).click();
    await workplace.getByRole('button', { name: 'Leave' }).click();
  });

  async function expectShiftOnHome() {
    const owedCard = app.getByRole('button', { name: 'Owed, all months' });
    await expect(owedCard).toContainText('R$ 1,500.00');
    await expect(owedCard).toContainText('Next due: 5 Nov');
    await expect(getStatCard('worked').getByText('12 h', { exact: true })).toBeVisible();
    await expect(getStatCard('shift').getByText('1', { exact: true })).toBeVisible();
  }

  await test.step('Home and the widget show the result', async () => {
    await expectShiftOnHome();
    await expect(panel.getByRole('region', { name: 'Widget' })).toContainText('R$ 1,500.00');
  });

  await test.step('a restart changes nothing', async () => {
    await page.reload();
    await expectShiftOnHome();
  });
});
