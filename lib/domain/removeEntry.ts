import { isAccountActive } from './account';
import { addMonths } from './month';
import type { Account, Balance, Cents, Ledger, Month, MonthEntry } from './schema';

/** The `paidIn` of a removed balance, and the later entry that can take it. */
export type PaidInTransfer = { account: Account; paidIn: Cents; targetEntry: MonthEntry };

const ZERO_BALANCE: Balance = { amount: 0, paidIn: null };

/** Removes the entry of `month`. An account's earliest balance moves into the next entry if that carries it. */
export function removeEntry(ledger: Ledger, month: Month): Ledger {
  const nextEntry = findNextEntry(ledger, month);
  const movedIds = listMovedAccounts(ledger, month).map((account) => account.id);
  const movedBalances = Object.fromEntries(
    Object.entries(getBalances(ledger, month)).filter(([id]) => movedIds.includes(id)),
  );
  const entries = ledger.entries
    .filter((entry) => entry.month !== month)
    .map((entry) => (entry === nextEntry ? mergeBalances(entry, movedBalances) : entry));
  return { ...ledger, entries };
}

/** Removes the entry of `month` and applies each of `listPaidInTransfers`, which preserves total saving. */
export function removeEntryKeepingPaidIn(ledger: Ledger, month: Month): Ledger {
  return listPaidInTransfers(ledger, month).reduce(applyTransfer, removeEntry(ledger, month));
}

/** Returns the accounts whose earliest balance is in `month` and is carried by the next entry. */
export function listMovedAccounts(ledger: Ledger, month: Month): Account[] {
  const nextEntry = findNextEntry(ledger, month);
  if (!nextEntry) return [];
  return ledger.accounts.filter((account) => {
    const isCarried = !nextEntry.balances[account.id] && isAccountActive(account, nextEntry.month);
    return isCarried && ledger.entries.find((entry) => entry.balances[account.id])?.month === month;
  });
}

/** Returns the `paidIn` amounts that `removeEntry` discards although a later entry can take them. */
export function listPaidInTransfers(ledger: Ledger, month: Month): PaidInTransfer[] {
  const balances = getBalances(ledger, month);
  const movedAccounts = listMovedAccounts(ledger, month);
  return ledger.accounts.flatMap((account) => {
    const balance = balances[account.id];
    if (!balance?.paidIn || movedAccounts.includes(account)) return [];

    let targetEntry = ledger.entries.find((entry) => entry.month > month && entry.balances[account.id]);
    // A sale may have no later balance. It moves to the next entry, so that its gain stays a market effect.
    if (balance.amount === 0) targetEntry = findNextEntry(ledger, month);
    return targetEntry ? { account, paidIn: balance.paidIn, targetEntry } : [];
  });
}

function applyTransfer(ledger: Ledger, { account, paidIn, targetEntry }: PaidInTransfer): Ledger {
  const { month, balances } = targetEntry;
  const targetBalance = balances[account.id] ?? ZERO_BALANCE;
  const balance = { ...targetBalance, paidIn: (targetBalance.paidIn ?? 0) + paidIn };
  const activeAccount = isAccountActive(account, month)
    ? account
    : { ...account, archivedFromMonth: addMonths(month, 1) };
  return {
    ...ledger,
    accounts: ledger.accounts.map((other) => (other === account ? activeAccount : other)),
    entries: ledger.entries.map((entry) =>
      entry.month === month ? mergeBalances(entry, { [account.id]: balance }) : entry,
    ),
  };
}

function getBalances({ entries }: Ledger, month: Month): MonthEntry['balances'] {
  return entries.find((entry) => entry.month === month)?.balances ?? {};
}

function findNextEntry({ entries }: Ledger, month: Month): MonthEntry | undefined {
  return entries.find((entry) => entry.month > month);
}

function mergeBalances(entry: MonthEntry, balances: MonthEntry['balances']): MonthEntry {
  return { ...entry, balances: { ...entry.balances, ...balances } };
}
