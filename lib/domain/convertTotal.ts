import { getNextSortOrder } from './account';
import { recordEntry } from './recordEntry';
import type { Account, Cents, Ledger, Month } from './schema';

export type ConvertedAccount = Pick<Account, 'name' | 'kind'> & { amount: Cents; isOutsideTotal: boolean };

type Conversion = { month: Month; accounts: ConvertedAccount[]; timestamp: string };

/** Returns true if the total keeps at least one entry when it is converted in `month`. */
export function keepsEarlierTotal({ entries }: Ledger, month: Month): boolean {
  return entries.some((entry) => entry.month < month);
}

/**
 * Replaces the active total with `accounts` from `month` on, which must not precede the latest entry. If no
 * earlier total remains, the total is deleted and the accounts count in every month, as after onboarding.
 */
export function convertTotal(
  ledger: Ledger,
  { month, accounts, timestamp }: Conversion,
  createId: () => string,
): Ledger {
  const isTotalKept = keepsEarlierTotal(ledger, month);
  const storedAccounts = ledger.accounts
    .filter((account) => isTotalKept || account.kind !== 'total')
    .map((account) => ({ ...account, archivedFromMonth: account.archivedFromMonth ?? month }));

  const additions = accounts.map((account) => ({ ...account, id: createId() }));
  const addedAccounts = additions.map(({ id, name, kind, isOutsideTotal }, index): Account => ({
    id,
    name,
    kind,
    sortOrder: getNextSortOrder(storedAccounts) + index,
    createdAt: timestamp,
    includeFromMonth: isTotalKept ? month : null,
    archivedFromMonth: null,
    isPreexisting: isOutsideTotal || !isTotalKept,
  }));

  const storedEntry = ledger.entries.find((entry) => entry.month === month);
  const entry = {
    ...(storedEntry ?? { id: createId(), month, netIncome: null, note: '' }),
    enteredAt: timestamp,
    balances: Object.fromEntries(additions.map(({ id, amount }) => [id, { amount, paidIn: null }])),
  };
  return recordEntry({ ...ledger, accounts: [...storedAccounts, ...addedAccounts] }, { entry });
}
