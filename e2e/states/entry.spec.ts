import { createLedger } from '@/dev/ledgers/createLedger';

import { defineState } from '../support/defineState';
import { SALE_LEDGER } from '../support/saleLedger';
import { pressButtons, pressControl, typeText } from '../support/userActions';

for (const scenario of ['empty', 'total', 'extreme', 'large']) {
  defineState(`entry-${scenario}`, `/entry?scenario=${scenario}`);
}
for (const scenario of ['negative', 'extreme']) {
  defineState(`entry-edit-${scenario}`, `/entry?scenario=${scenario}&month=2026-12`);
}

defineState('entry-typing', '/entry?scenario=demo', async (page) => {
  await typeText(page, 'Student loan balance', '7280');
  await typeText(page, 'Credit card balance', '395');
  await typeText(page, 'Index fund paid in', '200');
  await typeText(page, 'Everyday balance', '2480.10');
  await typeText(page, 'Index fund balance', '14205');
});

defineState('entry-note', '/entry?scenario=extreme&month=2026-12', (page) =>
  page.getByRole('textbox', { name: 'Note' }).focus(),
);

defineState('entry-warnings', '/entry?scenario=demo', async (page) => {
  await typeText(page, 'Everyday balance', '24800');
  await typeText(page, 'Rainy day balance', '');
  await pressButtons(page, /Switch to withdrawn$/);
});

defineState('entry-errors', '/entry?scenario=demo', async (page) => {
  await typeText(page, 'Everyday balance', '2.480');
  await typeText(page, 'Index fund paid in', '200');
  await typeText(page, 'Credit card balance', '-395');
  await pressButtons(page, 'Save');
});

defineState('entry-in-credit', '/entry?scenario=demo', async (page) => {
  await typeText(page, 'Credit card balance', '60');
  await pressControl(page, 'checkbox', 'Credit card in credit');
});

defineState('entry-no-balance', '/entry?scenario=demo', (page) => pressButtons(page, 'Save'));

defineState('entry-gap', '/entry?scenario=demo&month=2026-09', async (page) => {
  await typeText(page, 'Index fund balance', '12400');
  await typeText(page, 'Index fund paid in', '150');
});

defineState('entry-after-gap', '/entry?scenario=demo&month=2026-10');

defineState('entry-backfill', '/entry?scenario=collecting&month=2026-12', async (page) => {
  await typeText(page, 'Total balance', '4700');
  await pressButtons(page, 'Save and add the month before');
});

defineState('entry-opening-question', '/entry?scenario=demo&month=2025-06', async (page) => {
  await typeText(page, 'Everyday balance', '1700');
  await pressButtons(page, 'Save');
});

defineState('entry-discard', '/entry?scenario=demo', async (page) => {
  await typeText(page, 'Everyday balance', '2480');
  await pressButtons(page, 'Previous month');
});

defineState('entry-sale', '/entry?scenario=demo&saleAccountId=investment', (page) =>
  typeText(page, 'Index fund withdrawn', '14100'),
);

defineState('entry-no-accounts', '/entry', undefined, createLedger({}));

defineState(
  'entry-inactive-month',
  '/entry?month=2026-11',
  undefined,
  createLedger({}, { accounts: { checking: { includeFromMonth: '2026-12' } } }),
);

defineState('entry-zero-value', '/entry?scenario=demo', (page) => typeText(page, 'Index fund balance', '0'));

defineState(
  'entry-sale-errors',
  '/entry?month=2026-12',
  async (page) => {
    await typeText(page, 'House balance', '300000');
    await typeText(page, 'House withdrawn', '');
    await pressButtons(page, 'Save');
  },
  SALE_LEDGER,
);

defineState('entry-month-picker', '/entry?scenario=demo', (page) => pressButtons(page, /^Month: /));
