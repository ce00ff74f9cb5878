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
