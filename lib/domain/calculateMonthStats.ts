import { hasMarketValue, isAccountActive, toSignedAmount } from './account';
import { countMonthsBetween } from './month';
import type { Account, Cents, Goal, Ledger, Month, MonthEntry } from './schema';

type BalanceSummary = {
  netWorth: Cents;
  marketEffect: Cents;
  /** First balances of preexisting accounts, less what was paid in. */
  openingBalance: Cents;
  /** Active accounts without a balance in this entry, counted at their last amount. */
  carriedAccountIds: string[];
  /** Accounts whose market effect treats an empty `paidIn` as 0. */
  emptyPaidInAccountIds: string[];
  isTotalOnly: boolean;
};

export type MonthStat = BalanceSummary & {
  month: Month;
  note: string;
  netIncome: Cents | null;
  /** Calendar months since the previous entry; 0 in the first entry. */
  elapsedMonths: number;
  /** Null in the first entry. */
  change: Cents | null;
  redeemedSpend: Cents;
  /** `change - marketEffect - openingBalance + redeemedSpend`; null in the first entry. */
  adjustedSaving: Cents | null;
  cumulativeSaving: Cents;
  savedPctOfIncome: number | null;
};

/** Returns one statistic for each entry of `ledger`, oldest first. */
export function calculateMonthStats({ accounts, entries, goals }: Ledger): MonthStat[] {
  const spentGoals = goals.filter((goal) => goal.state === 'redeemed' && !goal.isRedeemedAsTransfer);
  const lastAmounts = new Map<string, Cents>();
  const monthStats: MonthStat[] = [];
  for (const entry of entries) {
    const summary = summarizeBalances(entry, accounts, lastAmounts);
    const previousStat = monthStats.at(-1);
    monthStats.push(
      previousStat
        ? createLaterStat(entry, summary, previousStat, spentGoals)
        : createFirstStat(entry, summary),
    );
  }
  return monthStats;
}

/** Sums the balances of `entry` and records them in `lastAmounts`, which is keyed by account id. */
function summarizeBalances(
  { month, balances }: MonthEntry,
  accounts: Account[],
  lastAmounts: Map<string, Cents>,
): BalanceSummary {
  const summary: BalanceSummary = {
    netWorth: 0,
    marketEffect: 0,
    openingBalance: 0,
    carriedAccountIds: [],
    emptyPaidInAccountIds: [],
    isTotalOnly: false,
  };
  for (const account of accounts) {
    const { id, kind } = account;
    const balance = balances[id];
    const lastAmount = lastAmounts.get(id);
    const amount = balance?.amount ?? lastAmount;
    if (amount === undefined || !isAccountActive(account, month)) continue;

    const signedAmount = toSignedAmount(kind, amount);
    summary.netWorth += signedAmount;
    if (kind === 'total') summary.isTotalOnly = true;
    if (!balance) {
      summary.carriedAccountIds.push(id);
      continue;
    }

    const paidIn = balance.paidIn ?? 0;
    if (lastAmount === undefined) {
      if (account.isPreexisting) summary.openingBalance += signedAmount - paidIn;
    } else if (hasMarketValue(kind)) {
      summary.marketEffect += amount - lastAmount - paidIn;
      if (balance.paidIn === null) summary.emptyPaidInAccountIds.push(id);
    }
    lastAmounts.set(id, amount);
  }
  return summary;
}

function createFirstStat({ month, note, netIncome }: MonthEntry, summary: BalanceSummary): MonthStat {
  return {
    month,
    note,
    netIncome,
    elapsedMonths: 0,
    change: null,
    redeemedSpend: 0,
    adjustedSaving: null,
    cumulativeSaving: 0,
    savedPctOfIncome: null,
    ...summary,
    openingBalance: 0,
  };
}

function createLaterStat(
  { month, note, netIncome }: MonthEntry,
  summary: BalanceSummary,
  previousStat: MonthStat,
  spentGoals: Goal[],
): MonthStat {
  const elapsedMonths = countMonthsBetween(previousStat.month, month);
  const change = summary.netWorth - previousStat.netWorth;
  const redeemedSpend = sumRedeemedAmounts(spentGoals, previousStat.month, month);
  const adjustedSaving = change - summary.marketEffect - summary.openingBalance + redeemedSpend;
  const hasIncome = netIncome !== null && netIncome > 0;
  return {
    month,
    note,
    netIncome,
    elapsedMonths,
    change,
    redeemedSpend,
    adjustedSaving,
    cumulativeSaving: previousStat.cumulativeSaving + adjustedSaving,
    savedPctOfIncome: hasIncome ? (100 * adjustedSaving) / elapsedMonths / netIncome : null,
    ...summary,
  };
}

/** Sums the redemptions after `previousMonth`, up to and including `month`. */
function sumRedeemedAmounts(goals: Goal[], previousMonth: Month, month: Month): Cents {
  let total = 0;
  for (const { redeemedMonth, redeemedAmount } of goals) {
    if (redeemedMonth && redeemedAmount && previousMonth < redeemedMonth && redeemedMonth <= month) {
      total += redeemedAmount;
    }
  }
  return total;
}
