const { expect, test } = require('@playwright/test');

test('in a narrow window, the toggle opens the simulator and sample data loads', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-10-21T14:42:00-03:00');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
  await expect(page.getByRole('complementary', { name: 'Simulator' })).toBeHidden();

  await page.getByRole('button', { name: 'Simulator' }).click();
  await page.getByRole('button', { name: 'Load into a new Pro account' }).click();

  await expect(page.getByRole('button', { name: 'Close now' })).toBeVisible();
  await expect(page.getByText(/R\$\s2,800(\.00)? overdue/)).toBeVisible();
});
