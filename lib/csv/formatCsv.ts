import Papa from 'papaparse';

import { isAccountActive, sortAccounts, toSignedAmount } from '@/lib/domain/account';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import type { Cents, Ledger } from '@/lib/domain/schema';

import { BALANCE_HEADERS, escapeFormula, SUMMARY_HEADERS } from './exportFormat';

const LINE_END = '\r\n';

/** Returns one row for each stored balance. Amounts are as stored, so a debt is positive. */
export function formatBalanceCsv({ accounts, entries }: Ledger): string {
  // Only the name can need quotes, so it is encoded once for each account instead of once for each row.
  const encodedAccounts = sortAccounts(accounts).map(({ id, name, kind }) => ({
    id,
    cells: Papa.unparse([[escapeFormula(name), kind]], { quotes: hasDelimiter }),
  }));
  const lines = [BALANCE_HEADERS.join(',')];
  for (const { month, balances, netIncome } of entries) {
    const incomeCell = formatCell(netIncome);
    for (const { id, cells } of encodedAccounts) {
      const balance = balances[id];
      if (!balance) continue;
      lines.push(
        `${month},${cells},${formatCell(balance.amount)},${formatCell(balance.paidIn)},${incomeCell}`,
      );
    }
  }
  return joinLines(lines);
}

/** Returns one row for each entry. Carried balances are filled in, so that each row adds up to its net worth. */
export function formatSpreadsheetCsv(ledger: Ledger, decimalSeparator: string): string {
  const [decimalMark, delimiter] = decimalSeparator === ',' ? [',', ';'] : ['.', ','];
  const accounts = sortAccounts(ledger.accounts);
  const headers = ['Month', ...accounts.map(({ name }) => escapeFormula(name)), ...SUMMARY_HEADERS];
  const lastAmounts = new Map<string, Cents>();

  const lines = calculateMonthStats(ledger).map(({ month, netWorth, adjustedSaving }, entryIndex) => {
    const amounts = accounts.map((account) => {
      const balance = ledger.entries[entryIndex]?.balances[account.id];
      if (balance) lastAmounts.set(account.id, toSignedAmount(account.kind, balance.amount));
      return isAccountActive(account, month) ? (lastAmounts.get(account.id) ?? null) : null;
    });
    const cells = [...amounts, netWorth, adjustedSaving].map((amount) => formatCell(amount, decimalMark));
    return [month, ...cells].join(delimiter);
  });
  return joinLines([Papa.unparse([headers], { delimiter, quotes: hasDelimiter }), ...lines]);
}

/** A spreadsheet may split on any of these, and the remainder of an unquoted name could start a formula. */
function hasDelimiter(text: string): boolean {
  return /[,;\t]/.test(text);
}

function formatCell(amount: Cents | null, decimalMark = '.'): string {
  if (amount === null) return '';
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}${decimalMark}${digits.slice(-2)}`;
}

function joinLines(lines: string[]): string {
  return Papa.BYTE_ORDER_MARK + lines.join(LINE_END) + LINE_END;
}
