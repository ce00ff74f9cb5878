import fc from 'fast-check';

import { ACTIVE_GOAL, createGoalLedger, REACHED_GOAL } from '@/test/support/goalLedgers';

import { markReachedGoals } from './markReachedGoals';

test('marks a goal in the first month that meets its target', () => {
  const ledger = createGoalLedger([{ ...ACTIVE_GOAL, target: 300_00 }]);

  expect(markReachedGoals(ledger).goals).toMatchObject([{ state: 'reached', reachedMonth: '2026-11' }]);
});

test('marks a goal whose progress met the target and then fell', () => {
  const ledger = createGoalLedger([ACTIVE_GOAL], [0, 1200_00, 100_00]);

  expect(markReachedGoals(ledger).goals).toMatchObject([{ state: 'reached', reachedMonth: '2026-11' }]);
});

test('leaves a goal active one cent below its target', () => {
  const ledger = createGoalLedger([{ ...ACTIVE_GOAL, target: 600_01 }]);

  expect(markReachedGoals(ledger)).toEqual(ledger);
});

test('ignores higher saving before the start month', () => {
  const ledger = createGoalLedger([ACTIVE_GOAL], [5000_00, 0, 100_00, 200_00]);

  expect(markReachedGoals(ledger)).toEqual(ledger);
});

test('keeps a reached goal unchanged for any entries', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -5000_00, max: 5000_00 })), (totals) => {
      const ledger = createGoalLedger([REACHED_GOAL, ACTIVE_GOAL], totals);

      expect(markReachedGoals(ledger).goals[0]).toBe(REACHED_GOAL);
    }),
  );
});
