import { MAX_PICKED_FILE_BYTES } from '@/constants/limits';

import type { FilesAdapter } from './adapters';
import type { Result } from './result';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Opens the file picker and reads the chosen file. Resolves to null if the user cancels. */
export async function pickFileBytes(
  files: FilesAdapter,
): Promise<Result<{ name: string; bytes: Uint8Array }> | null> {
  try {
    const file = await files.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_PICKED_FILE_BYTES) {
      const maxMegabytes = MAX_PICKED_FILE_BYTES / BYTES_PER_MEGABYTE;
      return {
        ok: false,
        error: `This file is larger than ${maxMegabytes} MB, the most Tallymoon can open.`,
      };
    }
    return { ok: true, value: { name: file.name, bytes: await file.readBytes() } };
  } catch {
    return { ok: false, error: 'This file could not be read. Save it to this phone and try again.' };
  }
}
