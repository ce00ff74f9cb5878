import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FIXTURE_DIRECTORY = join(__dirname, '../../dev/fixtures');

export function readFixture(name: string) {
  return readFileSync(join(FIXTURE_DIRECTORY, name), 'utf8');
}

/** A backup of the state in state-v1.json: 17 months up to December 2026, 6 accounts and 4 goals. */
export const BACKUP_FIXTURE = {
  path: join(FIXTURE_DIRECTORY, 'backup-v1.json'),
  text: readFixture('backup-v1.json'),
  code: readFixture('backup-v1.code.txt').trim(),
};

export const STATE_FIXTURE = JSON.parse(readFixture('state-v1.json'));
