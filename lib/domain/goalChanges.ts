import type { Cents, Goal, Ledger, Month } from './schema';

export type GoalFields = Pick<Goal, 'name' | 'target' | 'startMonth'>;

export type Redemption = {
  amount: Cents;
  /** The first month whose balances show the spending. */
  month: Month;
  isTransfer: boolean;
};

const UNREDEEMED_FIELDS = { redeemedAmount: null, redeemedMonth: null, isRedeemedAsTransfer: false };

export function createActiveGoal(id: string, { name, target, startMonth }: GoalFields): Goal {
  return { id, name, target, startMonth, state: 'active', reachedMonth: null, ...UNREDEEMED_FIELDS };
}

/** A new `target` or `startMonth` makes a reached goal active again. A redeemed goal takes only the `name`. */
export function applyGoalFields(goal: Goal, fields: GoalFields): Goal {
  const isRedefined = fields.target !== goal.target || fields.startMonth !== goal.startMonth;
  if (isRedefined && goal.state !== 'redeemed') return createActiveGoal(goal.id, fields);
  return { ...goal, name: fields.name };
}

export function addGoal(ledger: Ledger, goalId: string, fields: GoalFields): Ledger {
  return { ...ledger, goals: [...ledger.goals, createActiveGoal(goalId, fields)] };
}

export function editGoal(ledger: Ledger, goalId: string, fields: GoalFields): Ledger {
  return updateGoal(ledger, goalId, (goal) => applyGoalFields(goal, fields));
}

export function reactivateGoal(ledger: Ledger, goalId: string): Ledger {
  return updateGoal(ledger, goalId, (goal) =>
    goal.state === 'reached' ? createActiveGoal(goalId, goal) : goal,
  );
}

export function redeemGoal(
  ledger: Ledger,
  goalId: string,
  { amount, month, isTransfer }: Redemption,
): Ledger {
  const redeemedFields = { redeemedAmount: amount, redeemedMonth: month, isRedeemedAsTransfer: isTransfer };
  return updateGoal(ledger, goalId, (goal) =>
    goal.state === 'reached' ? { ...goal, state: 'redeemed', ...redeemedFields } : goal,
  );
}

export function undoRedemption(ledger: Ledger, goalId: string): Ledger {
  return updateGoal(ledger, goalId, (goal) =>
    goal.state === 'redeemed' ? { ...goal, state: 'reached', ...UNREDEEMED_FIELDS } : goal,
  );
}

export function deleteGoal(ledger: Ledger, goalId: string): Ledger {
  return { ...ledger, goals: ledger.goals.filter((goal) => goal.id !== goalId) };
}

function updateGoal(ledger: Ledger, goalId: string, applyChange: (goal: Goal) => Goal): Ledger {
  return { ...ledger, goals: ledger.goals.map((goal) => (goal.id === goalId ? applyChange(goal) : goal)) };
}
