import { createCipheriv, pbkdf2Sync } from 'node:crypto';

import { BACKUP_FIXTURE } from './fixtures';

const header = JSON.parse(BACKUP_FIXTURE.text);
const secret = BACKUP_FIXTURE.code.replaceAll('-', '');
const key = pbkdf2Sync(secret, Buffer.from(header.salt, 'base64'), 200_000, 32, 'sha256');

/** Returns a backup of any `content` that opens with the fixture's code. It uses none of the app's code. */
export function encryptFixture(content: unknown) {
  const cipher = createCipheriv('aes-256-gcm', key, Buffer.from(header.nonce, 'base64'));
  const chunks = [cipher.update(JSON.stringify(content)), cipher.final(), cipher.getAuthTag()];
  return JSON.stringify({ ...header, ciphertext: Buffer.concat(chunks).toString('base64') });
}
