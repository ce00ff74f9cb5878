import { toLabel } from '@/lib/csv/rows/labels';

/** `balances` has one row for each balance, and `months` one row for each month. */
export type ExportFormat = 'balances' | 'months';

export const BALANCE_HEADERS = ['month', 'account', 'kind', 'amount', 'paid_in', 'net_income'];
/** The columns after the accounts in the spreadsheet export. */
export const SUMMARY_HEADERS = ['Net worth', 'Adjusted saving'];

/** Leading apostrophes are part of the match, so that `unescapeFormula` restores every name exactly. */
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Prefixes an apostrophe if a spreadsheet would evaluate `text` as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return FORMULA_START.test(text) ? text.replace(/^'/, '') : text;
}

/** Recognizes Tallymoon's own exports by their header. */
export function findExportFormat(header: string[]): ExportFormat | null {
  const labels = header.filter((cell) => cell !== '').map(toLabel);
  const lastLabels = labels.slice(-SUMMARY_HEADERS.length);
  if (SUMMARY_HEADERS.every((name, index) => toLabel(name) === lastLabels[index])) return 'months';
  return BALANCE_HEADERS.every((name) => labels.includes(toLabel(name))) ? 'balances' : null;
}
