import { expect, type Page } from '@playwright/test';

import { pressButtons } from './userActions';

/** Waits until the keypad is empty, types `pin` and presses `submitLabel`. */
export async function submitPin(page: Page, pin: string, submitLabel = 'Unlock') {
  await expect(page.getByRole('img', { name: '0 digits entered' })).toBeVisible();
  await pressButtons(page, ...pin, submitLabel);
}
