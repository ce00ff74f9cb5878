import { calculateGoalBaseline } from './calculateGoalProgress';
import { calculateMonthStats, type MonthStat } from './calculateMonthStats';
import type { Goal, Ledger, Month } from './schema';

/** Returns the first entry month, from `goal.startMonth` on, whose progress meets the target. */
export function findReachedMonth(goal: Goal, monthStats: MonthStat[]): Month | null {
  const requiredSaving = calculateGoalBaseline(goal.startMonth, monthStats) + goal.target;
  const reachedStat = monthStats.find(
    (stat) => stat.cumulativeSaving >= requiredSaving && stat.month >= goal.startMonth,
  );
  return reachedStat?.month ?? null;
}

export function markGoalIfReached(goal: Goal, monthStats: MonthStat[]): Goal {
  const reachedMonth = goal.state === 'active' ? findReachedMonth(goal, monthStats) : null;
  return reachedMonth ? { ...goal, state: 'reached', reachedMonth } : goal;
}

/** Marks each active goal that meets its target as reached. It never reverts a goal. */
export function markReachedGoals(ledger: Ledger): Ledger {
  if (!ledger.goals.some((goal) => goal.state === 'active')) return ledger;

  const monthStats = calculateMonthStats(ledger);
  return { ...ledger, goals: ledger.goals.map((goal) => markGoalIfReached(goal, monthStats)) };
}
