import { allowsNegativeAmount, hasMarketValue, isLiability } from './account';
import { setAccountBalances, upsertAccount } from './accountUpdates';
import { listStoredBalances } from './calculateAccountHistory';
import { negateAmount } from './cents';
import type { Account, AccountKind, Balance, Cents, Ledger, Month, MonthEntry } from './schema';

/** What a change of kind does to an account's stored balances. */
export type KindChange = {
  /** An asset becomes a liability, or the reverse. */
  isSideChanged: boolean;
  /** The amounts already meant the other side, like a loan kept as an overdraft, so they lose their sign. */
  areAmountsNegated: boolean;
  /** The months whose negative amount the new kind cannot hold. The change is valid only if there is none. */
  invalidMonths: Month[];
  /** Past differences between balances start or stop being split into `paidIn` and market effect. */
  marketValueChange: 'added' | 'removed' | null;
  removedPaidInCount: number;
};

/** How past differences between balances count once an account has a market value. */
export type ChangeAttribution = 'paidIn' | 'marketEffect';

export function analyzeKindChange(account: Account, kind: AccountKind, entries: MonthEntry[]): KindChange {
  const balances = listStoredBalances(account, entries);
  const negativeMonths = balances.filter(({ amount }) => amount < 0).map(({ month }) => month);
  const isSideChanged = isLiability(account.kind) !== isLiability(kind);
  const areAmountsNegated =
    isSideChanged && negativeMonths.length > 0 && balances.every(({ amount }) => amount <= 0);

  const paidInCount = balances.filter(({ paidIn }) => paidIn !== null).length;
  const isHistoryAffected =
    hasMarketValue(account.kind) !== hasMarketValue(kind) && (balances.length > 1 || paidInCount > 0);
  const direction = hasMarketValue(kind) ? 'added' : 'removed';
  return {
    isSideChanged,
    areAmountsNegated,
    invalidMonths: areAmountsNegated || allowsNegativeAmount(kind) ? [] : negativeMonths,
    marketValueChange: isHistoryAffected ? direction : null,
    removedPaidInCount: hasMarketValue(kind) ? 0 : paidInCount,
  };
}

/** Sets the kind of `account` and converts its balances. `analyzeKindChange` must report no `invalidMonths`. */
export function changeAccountKind(
  ledger: Ledger,
  account: Account,
  kind: AccountKind,
  attribution?: ChangeAttribution,
): Ledger {
  if (kind === account.kind) return ledger;
  const { areAmountsNegated } = analyzeKindChange(account, kind, ledger.entries);
  const convertAmount = (amount: Cents): Cents => (areAmountsNegated ? negateAmount(amount) : amount);

  const balancesByMonth: Record<Month, Balance> = {};
  for (const { month, amount, change, paidIn } of listStoredBalances(account, ledger.entries)) {
    const attributedPaidIn = attribution === 'paidIn' && change !== null ? convertAmount(change) : paidIn;
    balancesByMonth[month] = {
      amount: convertAmount(amount),
      paidIn: hasMarketValue(kind) ? attributedPaidIn : null,
    };
  }
  return setAccountBalances(upsertAccount(ledger, { ...account, kind }), account.id, balancesByMonth);
}
