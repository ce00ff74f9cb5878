import { createSelector } from '@reduxjs/toolkit';

import { sortAccounts } from '@/lib/domain/account';
import { calculateIncomePercentage } from '@/lib/domain/calculateIncomePercentage';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { fitSavingsRate } from '@/lib/domain/fitSavingsRate';
import { getSuggestedMonth } from '@/lib/domain/getSuggestedMonth';
import type { Goal, Ledger, Month, Settings } from '@/lib/domain/schema';

import type { RootState } from './slices';

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectLedger = (state: RootState): Ledger => state.ledger;
export const selectGoals = (state: RootState): Goal[] => state.ledger.goals;
export const selectIsOnboarded = (state: RootState): boolean => state.settings.createdAt !== null;
export const selectCurrentMonth = (state: RootState): Month => state.runtime.today.month;
export const selectHasWriteFailed = (state: RootState): boolean => state.runtime.hasWriteFailed;

/** All accounts, including archived ones, in the user's order. */
export const selectAccounts = createSelector([(state: RootState) => state.ledger.accounts], sortAccounts);

/** The month that Home offers to record. */
export const selectSuggestedMonth = ({ ledger, runtime: { today }, settings }: RootState): Month =>
  getSuggestedMonth(ledger.entries.at(-1)?.month ?? today.month, today, settings.referenceDay);

export const selectMonthStats = createSelector([selectLedger], calculateMonthStats);
export const selectSavingsRate = createSelector([selectMonthStats], fitSavingsRate);
export const selectIncomePercentage = createSelector(
  [selectMonthStats, selectSavingsRate],
  calculateIncomePercentage,
);
