import { expect } from '@playwright/test';

import { test } from '../support/test';
import { pressButtons, pressControl, typeText } from '../support/userActions';

const LONG_PRESS_DURATION_MS = 800;

test('adds an account and drags it to the top', async ({ page }) => {
  await page.goto('/accounts?scenario=demo');
  await pressButtons(page, 'Add account');
  await typeText(page, 'Name', 'Cash');
  await pressControl(page, 'radio', /^It is new/);
  await pressButtons(page, 'Save account');

  const assetRows = page.getByRole('button', { name: /^(Everyday|Rainy day|Index fund|Cash),/ });
  await assetRows.last().hover();
  const { x, y, width } = await assetRows.first().boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(x + width / 2, y + 10, { steps: 20 });
  await page.mouse.up();

  await expect(assetRows).toContainText(['Cash', 'Everyday', 'Rainy day', 'Index fund']);
});
