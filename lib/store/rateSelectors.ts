import { createSelector } from '@reduxjs/toolkit';

import { fitRecentSavingsRate } from '@/lib/domain/fitRecentSavingsRate';

import { selectMonthStats } from './selectors';

export const selectRecentSavingsRate = createSelector([selectMonthStats], fitRecentSavingsRate);
