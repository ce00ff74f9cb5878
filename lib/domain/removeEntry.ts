import { hasMarketValue, isAccountActive } from './account';
import { reopenAccount, setAccountBalances, upsertAccount } from './accountUpdates';
import { listStoredBalances, type AccountStat } from './calculateAccountHistory';
import { addMonths } from './month';
import type { Account, Balance, Cents, Ledger, Month, MonthEntry } from './schema';

/** A balance to write into the later entry of `targetMonth`. */
type BalanceUpdate = { account: Account; targetMonth: Month; balance: Balance };

/** The `paidIn` of a removed balance, with the account's next balance after adding it. */
export type PaidInTransfer = BalanceUpdate & { paidIn: Cents };

/** What removing an entry does to other records. An account is in at most one list. */
export type RemovalPlan = {
  /** Balances that the next entry carries. They move into it, so that its net worth does not change. */
  carriedBalances: BalanceUpdate[];
  /** Sales that move into the next entry, so that their gain stays a market effect. */
  movedSales: BalanceUpdate[];
  /** Sold accounts that are reopened, because no later entry can take the sale. */
  reopenedAccounts: Account[];
  /** Applied only by `removeEntryKeepingPaidIn`. */
  paidInTransfers: PaidInTransfer[];
};

export function createRemovalPlan({ accounts, entries }: Ledger, month: Month): RemovalPlan {
  const removedEntry = entries.find((entry) => entry.month === month);
  const nextEntry = entries.find((entry) => entry.month > month);
  const plan: RemovalPlan = {
    carriedBalances: [],
    movedSales: [],
    reopenedAccounts: [],
    paidInTransfers: [],
  };
  for (const account of accounts) {
    const balance = removedEntry?.balances[account.id];
    if (!balance) continue;

    if (findSaleMonth(account, entries) === month) {
      if (nextEntry) plan.movedSales.push({ account, targetMonth: nextEntry.month, balance });
      else plan.reopenedAccounts.push(account);
    } else if (nextEntry && !nextEntry.balances[account.id] && isAccountActive(account, nextEntry.month)) {
      plan.carriedBalances.push({ account, targetMonth: nextEntry.month, balance });
    } else if (balance.paidIn) {
      const nextBalance = listStoredBalances(account, entries).find((stat) => stat.month > month);
      if (nextBalance) plan.paidInTransfers.push(createTransfer(account, balance.paidIn, nextBalance));
    }
  }
  return plan;
}

/** Removes the entry of `month` without changing the net worth of any other entry. */
export function removeEntry(ledger: Ledger, month: Month): Ledger {
  const { carriedBalances, movedSales, reopenedAccounts } = createRemovalPlan(ledger, month);
  const entries = ledger.entries.filter((entry) => entry.month !== month);
  const updatedLedger = [...carriedBalances, ...movedSales].reduce(applyUpdate, { ...ledger, entries });
  return reopenedAccounts.reduce(reopenAccount, updatedLedger);
}

/** Like `removeEntry`, and also applies the `paidInTransfers`, which preserves total saving. */
export function removeEntryKeepingPaidIn(ledger: Ledger, month: Month): Ledger {
  return createRemovalPlan(ledger, month).paidInTransfers.reduce(applyUpdate, removeEntry(ledger, month));
}

/** Returns the month of an archived investment's or property's last balance, if it fell to 0 in that month. */
function findSaleMonth(account: Account, entries: MonthEntry[]): Month | null {
  if (!hasMarketValue(account.kind) || account.archivedFromMonth === null) return null;
  const lastBalance = listStoredBalances(account, entries).at(-1);
  return lastBalance?.amount === 0 && lastBalance.change !== 0 ? lastBalance.month : null;
}

function createTransfer(account: Account, paidIn: Cents, nextBalance: AccountStat): PaidInTransfer {
  const balance = { amount: nextBalance.amount, paidIn: (nextBalance.paidIn ?? 0) + paidIn };
  return { account, targetMonth: nextBalance.month, balance, paidIn };
}

/** Writes `balance`. An account that is archived by `targetMonth` is archived from the month after instead. */
function applyUpdate(ledger: Ledger, { account, targetMonth, balance }: BalanceUpdate): Ledger {
  const updatedLedger = setAccountBalances(ledger, account.id, { [targetMonth]: balance });
  if (isAccountActive(account, targetMonth)) return updatedLedger;
  return upsertAccount(updatedLedger, { ...account, archivedFromMonth: addMonths(targetMonth, 1) });
}
