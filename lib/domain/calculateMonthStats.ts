import { hasMarketValue, isAccountActive, isLiability } from './account';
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

/** One account during the pass over the entries. Its kind's rules are looked up once, not for each balance. */
type AccountCursor = { account: Account; sign: number; isMarketValued: boolean; lastAmount: Cents | null };

/** Returns one statistic for each entry of `ledger`, oldest first. */
export function calculateMonthStats({ accounts, entries, goals }: Ledger): MonthStat[] {
  const spentGoals = goals.filter((goal) => goal.state === 'redeemed' && !goal.isRedeemedAsTransfer);
  const cursors = accounts.map((account): AccountCursor => ({
    account,
    sign: isLiability(account.kind) ? -1 : 1,
    isMarketValued: hasMarketValue(account.kind),
    lastAmount: null,
  }));
  const monthStats: MonthStat[] = [];
  for (const entry of entries) {
    const summary = summarizeBalances(entry, cursors);
    const previousStat = monthStats.at(-1);
    monthStats.push(
      previousStat
        ? createLaterStat(entry, summary, previousStat, spentGoals)
        : createFirstStat(entry, summary),
    );
  }
  return monthStats;
}

/** Sums the balances of `entry` and advances each cursor's `lastAmount` to them. */
function summarizeBalances({ month, balances }: MonthEntry, cursors: AccountCursor[]): BalanceSummary {
  const summary: BalanceSummary = {
    netWorth: 0,
    marketEffect: 0,
    openingBalance: 0,
    carriedAccountIds: [],
    emptyPaidInAccountIds: [],
    isTotalOnly: false,
  };
  for (const cursor of cursors) {
    const { account, sign, isMarketValued, lastAmount } = cursor;
    const balance = balances[account.id];
    const amount = balance?.amount ?? lastAmount;
    if (amount === null || !isAccountActive(account, month)) continue;

    summary.netWorth += sign * amount;
    if (account.kind === 'total') summary.isTotalOnly = true;
    if (!balance) {
      summary.carriedAccountIds.push(account.id);
      continue;
    }

    const paidIn = balance.paidIn ?? 0;
    if (lastAmount === null) {
      if (account.isPreexisting) summary.openingBalance += sign * amount - paidIn;
    } else if (isMarketValued) {
      summary.marketEffect += amount - lastAmount - paidIn;
      if (balance.paidIn === null) summary.emptyPaidInAccountIds.push(account.id);
    }
    cursor.lastAmount = amount;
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
