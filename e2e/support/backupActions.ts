import { expect, type FileChooser, type Page } from '@playwright/test';

import { pressButtons, typeText } from './userActions';

/** Returns the six groups that the backup screen shows. */
async function readCodeGroups(page: Page) {
  const groups = page.getByLabel(/^Group \d of 6/);
  await expect(groups).toHaveCount(6);
  return groups.allInnerTexts();
}

/** Completes the open backup screen, and returns its code and the path of the downloaded file. */
export async function downloadBackup(page: Page) {
  const groups = await readCodeGroups(page);
  await pressButtons(page, 'I have written it down');
  const input = page.getByRole('textbox', { name: /^Group \d$/ });
  const groupNumber = Number((await input.getAttribute('aria-label')).at(-1));
  await input.fill(groups[groupNumber - 1]);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButtons(page, 'Create backup')]);
  return { code: groups.join('-'), path: await download.path() };
}

export async function chooseBackupFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, 'Choose a file'),
  ]);
  await chooser.setFiles(file);
}

export async function openBackup(page: Page, { path, code }: { path: string; code: string }) {
  await chooseBackupFile(page, path);
  await typeText(page, 'Recovery code', code);
  await pressButtons(page, 'Open backup');
}
