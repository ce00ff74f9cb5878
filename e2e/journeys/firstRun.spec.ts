import { expect } from '@playwright/test';

import { test } from '../support/test';
import { getText, pressButtons, pressControl, typeText } from '../support/userActions';

const RATE_LABEL =
  'Saving per month: 300 US dollars, likely between 300 US dollars and 300 US dollars per month';

test('the four entries and the rate of a new user persist after a reload', async ({ page }) => {
  async function recordMonth(monthName: string, checkingText: string, loanText: string, buttonName: string) {
    await expect(page.getByRole('button', { name: `Month: ${monthName}` })).toBeVisible();
    await typeText(page, 'Checking balance', checkingText);
    await typeText(page, 'Loan balance', loanText);
    await pressButtons(page, buttonName);
  }

  await page.goto('/');
  await pressButtons(page, 'Get started', 'Continue', 'Continue');
  await pressControl(page, 'radio', /^A list of accounts/);
  await pressControl(page, 'checkbox', 'Checking');
  await pressControl(page, 'checkbox', 'Loan');
  await pressButtons(page, 'Continue', 'I understand', 'Record your first month');

  await recordMonth('January 2027', '2,600', '500', 'Save');
  await expect(getText(page, 'Collecting: 1 of 4 months')).toBeVisible();

  await pressButtons(page, /^Add earlier months/);
  await recordMonth('December 2026', '2,400', '600', 'Save and add the month before');
  await recordMonth('November 2026', '2,200', '700', 'Save and add the month before');
  await recordMonth('October 2026', '2,000', '800', 'Save');
  await expect(page.getByRole('button', { name: RATE_LABEL })).toBeVisible();

  await page.reload();

  await expect(getText(page, 'Your net worth is $2,100, up $300 since December.')).toBeVisible();
  await expect(page.getByRole('button', { name: RATE_LABEL })).toBeVisible();
  await pressButtons(page, 'Edit January', 'Previous month');
  await expect(page.getByRole('textbox', { name: 'Loan balance' })).toHaveValue('600');
});
