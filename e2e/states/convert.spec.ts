import type { Page } from '@playwright/test';

import { defineState } from '../support/defineState';
import { pressButtons, pressControl, typeText } from '../support/userActions';

async function chooseAccounts(page: Page) {
  for (const name of ['Checking', 'Pension', 'Credit card']) await pressControl(page, 'checkbox', name);
}

async function typeBalances(page: Page, pensionText = '3000') {
  await chooseAccounts(page);
  await pressButtons(page, 'Continue');
  await typeText(page, 'Checking balance', '4500');
  await typeText(page, 'Pension balance', pensionText);
  await typeText(page, 'Credit card balance', '400');
}

defineState('convert-accounts', '/convert?scenario=total', chooseAccounts);
defineState('convert-accounts-error', '/convert?scenario=total', (page) => pressButtons(page, 'Continue'));
defineState('convert-balances', '/convert?scenario=total', typeBalances);
defineState('convert-only-month', '/convert?scenario=collecting', typeBalances);
defineState('convert-no-total', '/convert?scenario=demo');

defineState('convert-balances-error', '/convert?scenario=total', async (page) => {
  await typeBalances(page, '');
  await pressButtons(page, 'Save');
});

defineState('convert-extreme', '/convert?scenario=total', async (page) => {
  await typeBalances(page, '999999999999.99');
  await pressControl(page, 'checkbox', 'Pension was in my total');
  await page.getByText('Difference', { exact: true }).scrollIntoViewIfNeeded();
});
