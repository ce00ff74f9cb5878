import { createSelector } from '@reduxjs/toolkit';

import { calculateAccountHistory } from '@/lib/domain/calculateAccountHistory';
import { calculateInvestmentHistory, type InvestmentStat } from '@/lib/domain/calculateInvestmentHistory';
import type { Account, MonthEntry } from '@/lib/domain/schema';
import { summarizeAccounts } from '@/lib/domain/summarizeAccounts';

import { selectAccounts } from './selectors';
import type { RootState } from './slices';

const PORTFOLIO_KINDS = ['investment', 'property'] as const;

/** All accounts of one kind with a market value, including archived ones. */
export type Portfolio = {
  kind: (typeof PORTFOLIO_KINDS)[number];
  accounts: Account[];
  history: InvestmentStat[];
  firstStat: InvestmentStat;
  latestStat: InvestmentStat;
};

const selectEntries = (state: RootState): MonthEntry[] => state.ledger.entries;
const selectAccountArgument = (_state: RootState, account: Account): Account => account;

export const selectAccountsOverview = createSelector([selectAccounts, selectEntries], summarizeAccounts);

export const selectAccountHistory = createSelector(
  [selectAccountArgument, selectEntries],
  calculateAccountHistory,
);

export const selectInvestmentHistory = createSelector(
  [selectAccountArgument, selectEntries],
  (account, entries) => calculateInvestmentHistory([account], entries),
);

/** The portfolios that have a balance, investments first. */
export const selectPortfolios = createSelector([selectAccounts, selectEntries], (allAccounts, entries) =>
  PORTFOLIO_KINDS.flatMap((kind): Portfolio[] => {
    const accounts = allAccounts.filter((account) => account.kind === kind);
    const history = calculateInvestmentHistory(accounts, entries);
    const [firstStat] = history;
    const latestStat = history.at(-1);
    return firstStat && latestStat ? [{ kind, accounts, history, firstStat, latestStat }] : [];
  }),
);
