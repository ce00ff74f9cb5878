import { createLedger } from '@/dev/ledgers/createLedger';

import { defineState } from '../support/defineState';
import { pressButtons, pressControl, typeText } from '../support/userActions';

const ledgerWithoutEntries = createLedger({}, { accounts: { checking: {}, investment: {}, debt: {} } });
const convertedLedger = createLedger(
  {
    '2026-09': { total: 4700_00 },
    '2026-10': { total: 5000_00 },
    '2026-11': { checking: 2300_00, savings: 3100_00, credit_card: 100_00 },
    '2026-12': { checking: 2450_50, credit_card: -49_50 },
  },
  {
    accounts: {
      total: { archivedFromMonth: '2026-11' },
      checking: { includeFromMonth: '2026-11', isPreexisting: false },
      savings: { includeFromMonth: '2026-11', isPreexisting: false },
      credit_card: { includeFromMonth: '2026-11', isPreexisting: false },
    },
  },
);

async function saveKind(page, kind) {
  await pressControl(page, 'radio', kind);
  await pressButtons(page, 'Save account');
}

for (const scenario of ['demo', 'empty', 'total', 'negative', 'extreme', 'large']) {
  defineState(`accounts-${scenario}`, `/accounts?scenario=${scenario}`);
}
defineState('accounts-none', '/accounts', undefined, createLedger({}));
defineState('accounts-no-balances', '/accounts', undefined, ledgerWithoutEntries);
defineState('accounts-converted', '/accounts', undefined, convertedLedger);
defineState('accounts-archived', '/accounts?scenario=demo', async (page) => {
  await page.getByRole('heading', { name: 'Accounts' }).hover();
  await page.mouse.wheel(0, 1000);
});
defineState('accounts-reordering', '/accounts?scenario=demo', (page) =>
  pressButtons(page, 'Reorder accounts', 'Move Everyday down'),
);

defineState('account-demo', '/account/savings?scenario=demo');
defineState('account-debt', '/account/debt?scenario=demo');
defineState('account-investment', '/account/investment?scenario=demo');
defineState('account-archived', '/account/old_savings?scenario=demo');
defineState('account-negative', '/account/checking?scenario=negative');
defineState('account-extreme', '/account/investment?scenario=extreme');
defineState('account-one-balance', '/account/total?scenario=collecting');
defineState('account-no-balance', '/account/checking', undefined, ledgerWithoutEntries);
defineState('account-missing', '/account/unknown?scenario=demo');
defineState('account-menu', '/account/savings?scenario=demo', (page) =>
  pressButtons(page, 'Account options'),
);
defineState('account-delete', '/account/savings?scenario=demo', (page) =>
  pressButtons(page, 'Account options', 'Delete account'),
);
defineState('account-delete-total', '/account/total?scenario=total', (page) =>
  pressButtons(page, 'Account options', 'Delete account'),
);
defineState(
  'account-delete-converted',
  '/account/savings',
  (page) => pressButtons(page, 'Account options', 'Delete account'),
  convertedLedger,
);

defineState('account-form-new', '/account-form?scenario=demo');
defineState('account-form-first', '/account-form', undefined, createLedger({}));
defineState('account-form-converted', '/account-form?id=checking', undefined, convertedLedger);
defineState('account-form-errors', '/account-form?scenario=demo', async (page) => {
  await typeText(page, 'Name', 'Rainy day');
  await pressButtons(page, 'Save account');
});
defineState('account-form-origin-error', '/account-form?scenario=demo', async (page) => {
  await typeText(page, 'Name', 'Pension');
  await pressButtons(page, 'Save account');
});
defineState('account-form-kind-error', '/account-form?id=checking&scenario=negative', (page) =>
  saveKind(page, 'Savings'),
);
defineState('account-form-to-debt', '/account-form?id=investment&scenario=demo', (page) =>
  saveKind(page, 'Debt'),
);
defineState('account-form-to-investment', '/account-form?id=savings&scenario=demo', (page) =>
  saveKind(page, 'Investment'),
);

defineState('account-archive', '/archive-account?id=savings&scenario=demo');
defineState('account-archive-sale', '/archive-account?id=investment&scenario=demo');
defineState(
  'account-archive-carried',
  '/archive-account?id=savings',
  (page) => pressButtons(page, 'Previous month'),
  convertedLedger,
);
