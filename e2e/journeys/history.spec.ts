import { expect } from '@playwright/test';

import { dragFirstRow } from '../support/dragFirstRow';
import { test } from '../support/test';
import { getText, pressButtons } from '../support/userActions';

test.beforeEach(async ({ page }) => {
  await page.goto('/history?scenario=total');
  await dragFirstRow(page);
  await page.mouse.up();
});

test('removes a swiped month after confirmation', async ({ page }) => {
  await pressButtons(page, 'Remove month');

  await expect(getText(page, /^You have recorded 5\smonths/)).toBeVisible();
});

test('closes a swiped row if its removal is cancelled', async ({ page }) => {
  await pressButtons(page, 'Cancel');

  await expect(page.getByRole('button', { name: /net worth/ }).first()).toBeInViewport({ ratio: 1 });
});
