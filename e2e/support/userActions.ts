import type { Page } from '@playwright/test';

type Name = string | RegExp;

export async function pressControl(
  page: Page,
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch',
  name: Name,
) {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Presses the buttons with the accessible names `names` in order. */
export async function pressButtons(page: Page, ...names: Name[]) {
  for (const name of names) await pressControl(page, 'button', name);
}

export async function typeText(page: Page, name: Name, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Finds `text` on the visible screen, not on a screen below it or in an announcement. */
export function getText(page: Page, text: Name) {
  return page.locator('#root').getByText(text).filter({ visible: true });
}
