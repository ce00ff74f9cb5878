import { expect } from '@playwright/test';

import { TEST_PIN } from '@/dev/fakes/createPinStore';

import { submitPin } from '../support/submitPin';
import { test } from '../support/test';
import { getText, pressButtons, pressControl, typeText } from '../support/userActions';

test('sets a PIN, reloads and unlocks', async ({ page }) => {
  await page.goto('/');
  await pressButtons(page, 'Get started', 'Continue', 'Continue', 'Continue', 'I understand');
  await pressButtons(page, 'Record your first month');
  await typeText(page, 'Total balance', '5000');
  await pressButtons(page, 'Save', 'Settings', 'Lock, Off');
  await pressControl(page, 'radio', /^PIN/);
  await submitPin(page, TEST_PIN, 'Continue');
  await submitPin(page, TEST_PIN, 'Continue');
  await pressControl(page, 'radio', /^Erase and restore a backup/);
  await pressButtons(page, 'Turn on lock');
  await expect(getText(page, 'Lock turned on')).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(page).toHaveURL('/');

  await page.reload();
  await submitPin(page, '0000');
  await expect(getText(page, /^Wrong PIN/)).toBeVisible();
  await expect(page.locator('body')).not.toContainText('5,000');

  await submitPin(page, TEST_PIN);
  await expect(getText(page, /^Your net worth is \$5,000/)).toBeVisible();
});
