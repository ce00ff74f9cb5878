import { BACKUP_FIXTURE } from '@/test/support/fixtures';

import { chooseBackupFile, downloadBackup, openBackup } from '../support/backupActions';
import { defineState } from '../support/defineState';
import { getText, pressButtons, typeText } from '../support/userActions';

async function reviewFixture(page) {
  await openBackup(page, BACKUP_FIXTURE);
  await getText(page, 'Check the backup').waitFor();
}

defineState('backup-code', '/backup?scenario=demo');
defineState('backup-code-empty', '/backup?scenario=empty');
defineState('backup-confirm', '/backup?scenario=demo', (page) =>
  pressButtons(page, 'I have written it down'),
);
defineState('backup-confirm-error', '/backup?scenario=demo', async (page) => {
  await pressButtons(page, 'I have written it down');
  await typeText(page, /^Group \d$/, 'ABC');
  await pressButtons(page, 'Create backup');
});
defineState('backup-shared', '/backup?scenario=demo', downloadBackup);

defineState('restore-pick', '/restore');
defineState('restore-pick-error', '/restore', (page) =>
  chooseBackupFile(page, {
    name: 'balances.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('month,account'),
  }),
);
defineState('restore-code', '/restore', async (page) => {
  await chooseBackupFile(page, BACKUP_FIXTURE.path);
  await typeText(page, 'Recovery code', '7kqm 2xhd 9w');
});
defineState('restore-code-busy', '/restore', async (page) => {
  await page.evaluate(() => void (crypto.subtle.deriveBits = () => new Promise(() => undefined)));
  await openBackup(page, BACKUP_FIXTURE);
});
defineState('restore-code-wrong', '/restore', async (page) => {
  await openBackup(page, { ...BACKUP_FIXTURE, code: 'WWWW-2XHD-9WRT-4NBF-C6ZP-E3VA' });
  await page.getByRole('alert').waitFor();
});
defineState('restore-review-fresh', '/restore', reviewFixture);
for (const scenario of ['empty', 'collecting', 'negative', 'extreme', 'large']) {
  defineState(`restore-review-${scenario}`, `/restore?scenario=${scenario}`, reviewFixture);
}
defineState('restore-dialog', '/restore?scenario=collecting', async (page) => {
  await reviewFixture(page);
  await pressButtons(page, 'Restore this backup');
});

defineState('recovery-damaged', '/?scenario=damaged');
defineState('recovery-read-error', '/?scenario=read-error', (page) => pressButtons(page, 'Try again'));
defineState('recovery-share-dialog', '/?scenario=damaged', (page) =>
  pressButtons(page, 'Share the saved data'),
);
defineState('recovery-erase-dialog', '/?scenario=damaged', (page) =>
  pressButtons(page, 'Erase and start over'),
);
defineState('recovery-review', '/?scenario=damaged', async (page) => {
  await pressButtons(page, 'Restore a backup');
  await reviewFixture(page);
});
