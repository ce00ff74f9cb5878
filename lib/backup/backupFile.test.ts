import { BACKUP_FIXTURE } from '@/test/support/fixtures';

import { parseBackupFile, serializeBackupFile } from './backupFile';

const FIELDS = JSON.parse(BACKUP_FIXTURE.text);

function parseText(text, fileName = 'backup.json') {
  return parseBackupFile(fileName, new TextEncoder().encode(text));
}

test.each([
  ['a BOM', `\ufeff${BACKUP_FIXTURE.text}`],
  ['CRLF line ends', `${BACKUP_FIXTURE.text}\n`.replaceAll('\n', '\r\n')],
  ['no white space', JSON.stringify(FIELDS)],
])('reads a file that was saved again with %s', (_, text) => {
  expect(parseText(text)).toEqual({ ok: true, value: parseText(BACKUP_FIXTURE.text).value });
});

test('reads a renamed file', () => {
  expect(parseText(BACKUP_FIXTURE.text, 'backup.csv').ok).toBe(true);
});

test.each([
  ['Balances.CSV', 'month,account\n', 'spreadsheet'],
  ['statement.pdf', '%PDF-1.7', 'notBackup'],
  ['empty.json', '', 'notBackup'],
  ['other.json', '{"version":3}', 'malformed'],
  ['future.json', '{"version":2,"appVersion":"9.0.0"}', 'newerVersion'],
])('classifies %s', (fileName, text, error) => {
  expect(parseText(text, fileName)).toEqual({ ok: false, error });
});

test.each([{ salt: 'AAAA' }, { nonce: '' }, { ciphertext: 'not base64!!' }, { createdAt: 'yesterday' }])(
  'rejects %j',
  (fields) => {
    expect(parseText(JSON.stringify({ ...FIELDS, ...fields }))).toEqual({ ok: false, error: 'malformed' });
  },
);

test('serializes only the bytes of a view, not its whole buffer', () => {
  const ciphertext = Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4);

  const text = serializeBackupFile({ ...parseText(BACKUP_FIXTURE.text).value, ciphertext });

  expect(JSON.parse(text).ciphertext).toBe('AQID');
});
