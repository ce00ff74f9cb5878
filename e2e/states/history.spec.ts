import { expect } from '@playwright/test';

import { createSparseLedger } from '@/dev/ledgers/createSparseLedger';
import { toLocalMonth } from '@/lib/domain/month';

import { defineState } from '../support/defineState';
import { pressButtons } from '../support/userActions';

for (const scenario of ['demo', 'empty', 'collecting', 'total', 'negative', 'extreme', 'large']) {
  defineState(`history-${scenario}`, `/history?scenario=${scenario}`);
}

defineState('history-sparse', '/history', undefined, createSparseLedger(toLocalMonth(new Date())));

const DEMO_URL = '/history?scenario=demo';
const MENU_LABEL = /^Actions for/;

async function openMenu(page, ...buttonNames) {
  await page.getByRole('button', { name: MENU_LABEL }).nth(1).click();
  await pressButtons(page, ...buttonNames);
}

defineState('history-notes', DEMO_URL, async (page) => {
  await page
    .getByText('Moved the old savings over')
    .evaluate((note) => note.scrollIntoView({ block: 'center' }));
});
defineState('history-menu', DEMO_URL, (page) => openMenu(page));
defineState('history-remove', DEMO_URL, (page) => openMenu(page, 'Remove month'));
defineState('history-paid-in', DEMO_URL, (page) => openMenu(page, 'Remove month', 'Remove month'));
defineState('history-paid-in-extreme', '/history?scenario=extreme', (page) =>
  openMenu(page, 'Remove month', 'Remove month'),
);

defineState('history-swiped', DEMO_URL, async (page) => {
  const row = page.getByRole('button', { name: /net worth/ }).first();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 150, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: /^Remove / })).toBeVisible();
  await expect(page).toHaveURL(/\/history/);
});
