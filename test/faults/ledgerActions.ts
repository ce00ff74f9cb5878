import fc from 'fast-check';

import { SELECTABLE_ACCOUNT_KINDS } from '@/constants/accountKinds';
import { createAccount, createEntry } from '@/dev/ledgers/createLedger';
import { findActiveTotal, hasMarketValue, isAccountActive } from '@/lib/domain/account';
import { getDefaultIncludeMonth, getMinArchiveMonth } from '@/lib/domain/accountBounds';
import { reopenAccount, upsertAccount } from '@/lib/domain/accountUpdates';
import { changeAccountKind } from '@/lib/domain/changeAccountKind';
import { convertTotal } from '@/lib/domain/convertTotal';
import { deleteAccount } from '@/lib/domain/deleteAccount';
import { addGoal, deleteGoal, redeemGoal, undoRedemption } from '@/lib/domain/goalChanges';
import { addMonths, getLaterMonth } from '@/lib/domain/month';
import { recordEntry } from '@/lib/domain/recordEntry';
import { removeEntry, removeEntryKeepingPaidIn } from '@/lib/domain/removeEntry';

let lastId = 0;
const createId = () => `id${(lastId += 1)}`;

/** Applies `updateLedger` to the account at `index`, or does nothing if the ledger has only a total. */
function updateAccount(ledger, index, updateLedger) {
  const accounts = ledger.accounts.filter(({ kind }) => kind !== 'total');
  return accounts.length > 0 ? updateLedger(accounts[index % accounts.length]) : ledger;
}

function getGoalId({ goals }, index) {
  return goals[index % goals.length]?.id;
}

/** Each action returns `ledger` unchanged where the screens would not offer it. */
export const LEDGER_ACTIONS = {
  recordMonth(ledger, { month, amount, index }) {
    const balances = ledger.accounts
      .filter((account, accountIndex) => isAccountActive(account, month) && accountIndex !== index)
      .map(({ id, kind }) => [id, { amount, paidIn: hasMarketValue(kind) ? 100_00 : null }]);
    if (balances.length === 0) return ledger;
    return recordEntry(ledger, { entry: createEntry(month, Object.fromEntries(balances)) });
  },
  removeMonth: (ledger, { month }) => removeEntry(ledger, month),
  removeMonthKeepingPaidIn: (ledger, { month }) => removeEntryKeepingPaidIn(ledger, month),
  addAccount(ledger, { month, amount, kind }) {
    const account = createAccount(createId(), {
      kind,
      includeFromMonth: getDefaultIncludeMonth(ledger, month),
    });
    if (!findActiveTotal(ledger.accounts)) return upsertAccount(ledger, account);
    const conversion = {
      month: getLaterMonth(month, ledger.entries.at(-1)?.month ?? month),
      accounts: [{ name: account.name, kind, amount, isOutsideTotal: false }],
      timestamp: account.createdAt,
    };
    return convertTotal(ledger, conversion, createId);
  },
  changeKind: (ledger, { index, kind }) =>
    updateAccount(ledger, index, (account) => changeAccountKind(ledger, account, kind, 'paidIn')),
  archiveAccount: (ledger, { index }) =>
    updateAccount(ledger, index, (account) =>
      upsertAccount(ledger, { ...account, archivedFromMonth: getMinArchiveMonth(account, ledger.entries) }),
    ),
  reopenAccount: (ledger, { index }) =>
    updateAccount(ledger, index, (account) => reopenAccount(ledger, account)),
  deleteAccount: (ledger, { index }) =>
    updateAccount(ledger, index, (account) => deleteAccount(ledger, account)),
  addGoal: (ledger, { month, amount }) =>
    addGoal(ledger, createId(), { name: 'Trip', target: amount, startMonth: month }),
  redeemGoal: (ledger, { index, month, amount }) =>
    redeemGoal(ledger, getGoalId(ledger, index), { amount, month, isTransfer: false }),
  undoRedemption: (ledger, { index }) => undoRedemption(ledger, getGoalId(ledger, index)),
  deleteGoal: (ledger, { index }) => deleteGoal(ledger, getGoalId(ledger, index)),
};

export const ledgerActionArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('recordMonth', 'recordMonth', 'addAccount'),
    fc.constantFrom(...Object.keys(LEDGER_ACTIONS)),
  ),
  month: fc.nat(5).map((offset) => addMonths('2026-07', offset)),
  amount: fc.integer({ min: 1, max: 5000_00 }),
  kind: fc.constantFrom(...SELECTABLE_ACCOUNT_KINDS),
  index: fc.nat(5),
});
