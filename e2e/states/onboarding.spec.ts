import { defineState } from '../support/defineState';
import { pressButtons, pressControl, typeText } from '../support/userActions';

defineState('onboarding-welcome', '/');
defineState('onboarding-currency', '/onboarding/currency');
defineState('onboarding-currency-no-match', '/onboarding/currency', (page) =>
  typeText(page, 'Search currencies', 'zzz'),
);
defineState('onboarding-reference-day', '/onboarding/reference-day');
defineState('onboarding-notice', '/onboarding/notice');

defineState('onboarding-accounts', '/onboarding/accounts', async (page) => {
  await pressControl(page, 'radio', /^A list of accounts/);
  await pressControl(page, 'checkbox', 'Checking');
  await pressControl(page, 'checkbox', 'Pension');
});

defineState('onboarding-accounts-error', '/onboarding/accounts', async (page) => {
  await pressControl(page, 'radio', /^A list of accounts/);
  await pressButtons(page, 'Continue');
});

defineState('onboarding-account-sheet', '/onboarding/accounts', async (page) => {
  await pressControl(page, 'radio', /^A list of accounts/);
  await pressButtons(page, 'Another account', 'Add account');
});
