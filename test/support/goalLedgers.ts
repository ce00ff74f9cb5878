import { createGoal, createLedger } from '@/dev/ledgers/createLedger';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { fitSavingsRate } from '@/lib/domain/fitSavingsRate';
import { addMonths } from '@/lib/domain/month';
import type { Cents, Goal, Ledger, Month } from '@/lib/domain/schema';
import { summarizeGoal } from '@/lib/domain/summarizeGoal';

/** A savings rate of exactly 300 a month. */
export const STEADY_TOTALS = [1000_00, 1300_00, 1600_00, 1900_00];

/** With `STEADY_TOTALS` it has saved 600 and is estimated for February 2027. */
export const ACTIVE_GOAL = createGoal('trip', { target: 1200_00, startMonth: '2026-11' });

export const REACHED_GOAL = createGoal('bike', {
  target: 600_00,
  startMonth: '2026-10',
  state: 'reached',
  reachedMonth: '2026-11',
});

export const REDEEMED_GOAL: Goal = {
  ...REACHED_GOAL,
  state: 'redeemed',
  redeemedAmount: 600_00,
  redeemedMonth: '2026-12',
};

/** `STEADY_TOTALS` after the spending of `REDEEMED_GOAL`. */
export const REDEEMED_TOTALS = [1000_00, 1300_00, 1600_00, 1300_00];

/** Creates a ledger with a single total in consecutive months that end in `lastMonth`. */
export function createGoalLedger(
  goals: Goal[],
  totals: Cents[] = STEADY_TOTALS,
  lastMonth: Month = '2026-12',
) {
  const firstMonth = addMonths(lastMonth, 1 - totals.length);
  const table = Object.fromEntries(totals.map((total, index) => [addMonths(firstMonth, index), { total }]));
  return createLedger(table, { goals, accounts: { total: {} } });
}

export function summarizeGoals(ledger: Ledger, currentMonth: Month = '2027-01') {
  const monthStats = calculateMonthStats(ledger);
  return ledger.goals.map((goal) =>
    summarizeGoal(goal, monthStats, fitSavingsRate(monthStats), currentMonth),
  );
}
