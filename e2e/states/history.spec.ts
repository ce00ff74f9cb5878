import { createSparseLedger } from '@/dev/ledgers/createSparseLedger';

import { defineState } from '../support/defineState';
import { dragFirstRow } from '../support/dragFirstRow';
import { SALE_LEDGER } from '../support/saleLedger';
import { pressButtons } from '../support/userActions';

for (const scenario of ['demo', 'empty', 'collecting', 'total', 'negative', 'extreme', 'large']) {
  defineState(`history-${scenario}`, `/history?scenario=${scenario}`);
}

defineState('history-sparse', '/history', undefined, createSparseLedger('2027-01'));

const DEMO_URL = '/history?scenario=demo';

async function openMenu(page, ...buttonNames) {
  await page
    .getByRole('button', { name: /^Actions for/ })
    .nth(1)
    .click();
  await pressButtons(page, ...buttonNames);
}

defineState('history-notes', DEMO_URL, async (page) => {
  await page
    .getByText('Moved the old savings over')
    .evaluate((note) => note.scrollIntoView({ block: 'center' }));
});
defineState('history-menu', DEMO_URL, (page) => openMenu(page));
defineState('history-remove', DEMO_URL, (page) => openMenu(page, 'Remove month'));
defineState(
  'history-remove-sale',
  '/history',
  (page) => pressButtons(page, 'Actions for December 2026', 'Remove month'),
  SALE_LEDGER,
);
defineState('history-paid-in', DEMO_URL, (page) => openMenu(page, 'Remove month', 'Remove month'));
defineState('history-paid-in-extreme', '/history?scenario=extreme', (page) =>
  openMenu(page, 'Remove month', 'Remove month'),
);

defineState('history-swiping', DEMO_URL, dragFirstRow);
