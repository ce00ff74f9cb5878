import type { Page } from '@playwright/test';

/** Drags the first month of History to the left and leaves the mouse button down. */
export async function dragFirstRow(page: Page) {
  const row = page.getByRole('button', { name: /net worth/ }).first();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + height / 2, { steps: 10 });
}
