import type { Result } from '@/lib/result';

const NOT_CSV_MESSAGE =
  'This is a workbook, or text that is not UTF-8. In your spreadsheet app, choose Save As or Export, then “CSV UTF-8”.';

export function decodeCsv(bytes: Uint8Array): Result<string> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return text.includes('\0') ? { ok: false, error: NOT_CSV_MESSAGE } : { ok: true, value: text };
  } catch {
    return { ok: false, error: NOT_CSV_MESSAGE };
  }
}
