import { createSelector } from '@reduxjs/toolkit';

import { findNextGoal } from '@/lib/domain/compareGoals';
import { summarizeGoal } from '@/lib/domain/summarizeGoal';
import { summarizeRedemptions } from '@/lib/domain/summarizeRedemptions';

import { selectCurrentMonth, selectGoals, selectMonthStats, selectSavingsRate } from './selectors';

export const selectGoalSummaries = createSelector(
  [selectGoals, selectMonthStats, selectSavingsRate, selectCurrentMonth],
  (goals, monthStats, savingsRate, currentMonth) =>
    goals.map((goal) => summarizeGoal(goal, monthStats, savingsRate, currentMonth)),
);
export const selectNextGoal = createSelector([selectGoalSummaries], findNextGoal);
export const selectRedemptionSummary = createSelector([selectGoals, selectMonthStats], summarizeRedemptions);
