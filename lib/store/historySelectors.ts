import { createSelector } from '@reduxjs/toolkit';

import { listHistoryYears } from '@/lib/domain/listHistoryYears';

import { selectCurrentMonth, selectMonthStats } from './selectors';
import type { RootState } from './slices';

export const selectHistoryYears = createSelector(
  [selectMonthStats, (state: RootState) => state.ledger.goals, selectCurrentMonth],
  listHistoryYears,
);
