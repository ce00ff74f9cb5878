import { expect } from '@playwright/test';

import { chooseCsvFile, createHistoryLines } from '../support/importActions';
import { test } from '../support/test';
import { pressButtons, pressControl, typeText } from '../support/userActions';

test('imports 60 months of 8 accounts on a fresh install and shows the rate on Home', async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, 'Get started', 'Continue', 'Continue');
  await pressControl(page, 'radio', /^Import a spreadsheet/);
  await pressButtons(page, 'Continue', 'I understand');

  await chooseCsvFile(page, createHistoryLines());
  await typeText(page, 'Index fund paid in each month', '200');
  await typeText(page, 'Pension paid in each month', '150');
  await pressButtons(page, 'Import', 'Go to Home');

  const rate = page.getByRole('button', { name: /^Saving per month: 800 US dollars, likely between 800 / });
  await expect(rate).toBeVisible();
  await page.reload();
  await expect(rate).toBeVisible();
});
