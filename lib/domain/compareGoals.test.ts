import { createGoal } from '@/dev/ledgers/createLedger';
import {
  ACTIVE_GOAL,
  createGoalLedger,
  REACHED_GOAL,
  REDEEMED_GOAL,
  summarizeGoals,
} from '@/test/support/goalLedgers';

import { findNextGoal, hasOverlappingGoals } from './compareGoals';

describe('findNextGoal', () => {
  test('returns the goal with the earliest estimate', () => {
    const laterGoal = createGoal('gift', { target: 50_00, startMonth: '2027-10' });
    const summaries = summarizeGoals(createGoalLedger([REACHED_GOAL, laterGoal, ACTIVE_GOAL]));

    expect(findNextGoal(summaries)?.goal).toBe(ACTIVE_GOAL);
  });

  test('returns the goal with the smallest remaining amount if none is estimable', () => {
    const largerGoal = createGoal('car', { target: 9000_00, startMonth: '2026-11' });
    const summaries = summarizeGoals(createGoalLedger([largerGoal, ACTIVE_GOAL], []));

    expect(findNextGoal(summaries)?.goal).toBe(ACTIVE_GOAL);
  });

  test('returns the goal that was reached last if none is active', () => {
    const earlierGoal = { ...REACHED_GOAL, id: 'gift', reachedMonth: '2026-10' };
    const summaries = summarizeGoals(createGoalLedger([earlierGoal, REACHED_GOAL]));

    expect(findNextGoal(summaries)?.goal).toBe(REACHED_GOAL);
  });

  test('ignores redeemed goals', () => {
    expect(findNextGoal(summarizeGoals(createGoalLedger([REDEEMED_GOAL])))).toBeUndefined();
  });
});

describe('hasOverlappingGoals', () => {
  test.each([
    [true, '2027-02'],
    [false, '2027-03'],
  ])('is %s for a goal that starts in %s after one estimated for 2027-02', (expected, startMonth) => {
    const ledger = createGoalLedger([createGoal('car', { target: 9000_00, startMonth }), ACTIVE_GOAL]);

    expect(hasOverlappingGoals(summarizeGoals(ledger))).toBe(expected);
  });

  test('treats a goal without an estimate as unbounded', () => {
    const laterGoal = createGoal('car', { target: 9000_00, startMonth: '2030-01' });

    expect(hasOverlappingGoals(summarizeGoals(createGoalLedger([ACTIVE_GOAL, laterGoal], [])))).toBe(true);
  });

  test('ignores reached goals', () => {
    expect(hasOverlappingGoals(summarizeGoals(createGoalLedger([ACTIVE_GOAL, REACHED_GOAL])))).toBe(false);
  });
});
