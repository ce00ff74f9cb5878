import { createSelector } from '@reduxjs/toolkit';

import { findNextGoal } from '@/lib/domain/compareGoals';
import type { Goal } from '@/lib/domain/schema';
import { summarizeGoal } from '@/lib/domain/summarizeGoal';
import { summarizeRedemptions } from '@/lib/domain/summarizeRedemptions';

import { selectCurrentMonth, selectMonthStats, selectSavingsRate } from './selectors';
import type { RootState } from './slices';

const selectGoals = (state: RootState): Goal[] => state.ledger.goals;

export const selectGoalSummaries = createSelector(
  [selectGoals, selectMonthStats, selectSavingsRate, selectCurrentMonth],
  (goals, monthStats, savingsRate, currentMonth) =>
    goals.map((goal) => summarizeGoal(goal, monthStats, savingsRate, currentMonth)),
);
export const selectNextGoal = createSelector([selectGoalSummaries], findNextGoal);
export const selectRedemptionSummary = createSelector([selectGoals, selectMonthStats], summarizeRedemptions);
