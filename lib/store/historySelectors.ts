import { createSelector } from '@reduxjs/toolkit';

import { listHistoryYears } from '@/lib/domain/listHistoryYears';

import { selectCurrentMonth, selectGoals, selectMonthStats } from './selectors';

export const selectHistoryYears = createSelector(
  [selectMonthStats, selectGoals, selectCurrentMonth],
  listHistoryYears,
);
