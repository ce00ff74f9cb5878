import { expect } from '@playwright/test';

import { downloadBackup, openBackup } from '../support/backupActions';
import { preparePage, test } from '../support/test';
import { getText, pressButtons } from '../support/userActions';

test('a backup downloaded in one browser profile restores in another', async ({ page, browser, baseURL }) => {
  await page.goto('/?scenario=demo');
  const summary = await getText(page, /^Your net worth/).innerText();
  await pressButtons(page, 'Settings', /^Create encrypted backup/);
  const backup = await downloadBackup(page);

  const secondPage = await browser.newPage();
  const problems = await preparePage(secondPage, baseURL);
  await secondPage.goto('/');
  await pressButtons(secondPage, 'Restore a backup');
  await openBackup(secondPage, backup);
  await pressButtons(secondPage, 'Restore this backup');
  await getText(secondPage, 'Backup restored').waitFor();
  await secondPage.reload();

  await expect(getText(secondPage, summary)).toBeVisible();
  expect(problems).toEqual([]);
  await secondPage.close();
});
