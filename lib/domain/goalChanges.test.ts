import { ACTIVE_GOAL, createGoalLedger, REACHED_GOAL, REDEEMED_GOAL } from '@/test/support/goalLedgers';

import {
  applyGoalFields,
  deleteGoal,
  editGoal,
  reactivateGoal,
  redeemGoal,
  undoRedemption,
} from './goalChanges';

const REDEMPTION = { amount: 600_00, month: '2026-12', isTransfer: false };

test('renaming keeps a goal reached', () => {
  const renamedGoal = { ...REACHED_GOAL, name: 'Tandem' };

  expect(applyGoalFields(REACHED_GOAL, renamedGoal)).toEqual(renamedGoal);
});

test.each([{ target: 700_00 }, { startMonth: '2026-12' }])(
  'editing %o reactivates a reached goal',
  (change) => {
    const goal = applyGoalFields(REACHED_GOAL, { ...REACHED_GOAL, ...change });

    expect(goal).toMatchObject({ ...change, state: 'active', reachedMonth: null });
  },
);

test('editing a redeemed goal changes only its name', () => {
  const goal = applyGoalFields(REDEEMED_GOAL, { name: 'Tandem', target: 1, startMonth: '2020-01' });

  expect(goal).toEqual({ ...REDEEMED_GOAL, name: 'Tandem' });
});

test('editing keeps the other goals by reference', () => {
  const ledger = editGoal(createGoalLedger([ACTIVE_GOAL, REACHED_GOAL]), 'trip', {
    ...ACTIVE_GOAL,
    target: 1,
  });

  expect(ledger.goals[1]).toBe(REACHED_GOAL);
});

test('redeems a reached goal', () => {
  expect(redeemGoal(createGoalLedger([REACHED_GOAL]), 'bike', REDEMPTION).goals).toEqual([REDEEMED_GOAL]);
});

test('does not redeem an active goal', () => {
  expect(redeemGoal(createGoalLedger([ACTIVE_GOAL]), 'trip', REDEMPTION).goals).toEqual([ACTIVE_GOAL]);
});

test('undoing a redemption restores the ledger', () => {
  const ledger = createGoalLedger([REACHED_GOAL]);

  const redeemedLedger = redeemGoal(ledger, 'bike', { ...REDEMPTION, isTransfer: true });

  expect(undoRedemption(redeemedLedger, 'bike')).toEqual(ledger);
});

test('does not reactivate a redeemed goal', () => {
  expect(reactivateGoal(createGoalLedger([REDEEMED_GOAL]), 'bike').goals).toEqual([REDEEMED_GOAL]);
});

test('deletes only the goal with the given id', () => {
  expect(deleteGoal(createGoalLedger([ACTIVE_GOAL, REACHED_GOAL]), 'trip').goals).toEqual([REACHED_GOAL]);
});
