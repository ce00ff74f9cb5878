import { LEDGER_EXAMPLES } from '@/test/examples/ledgerExamples';

import { calculateGoalProgress } from './calculateGoalProgress';
import { calculateMonthStats } from './calculateMonthStats';
import { findLedgerViolation } from './findLedgerViolation';
import { fitSavingsRate } from './fitSavingsRate';

describe.each(LEDGER_EXAMPLES)('$name', ({ ledger, ...expected }) => {
  const monthStats = calculateMonthStats(ledger);

  test('is a valid ledger', () => {
    expect(findLedgerViolation(ledger)).toBeNull();
  });

  test('has the expected month statistics', () => {
    const expectedStats = ledger.entries.map(({ month }, index) => ({
      month,
      marketEffect: 0,
      openingBalance: 0,
      redeemedSpend: 0,
      carriedAccountIds: [],
      ...Object.fromEntries(
        Object.entries(expected.monthStats).map(([field, values]) => [field, values[index]]),
      ),
    }));

    expect(monthStats).toMatchObject(expectedStats);
  });

  test('has the expected savings rate to the cent', () => {
    const expectedRate =
      expected.savingsRate &&
      Object.fromEntries(
        Object.entries(expected.savingsRate).map(([field, value]) => [field, expect.closeTo(value, 0)]),
      );

    expect(fitSavingsRate(monthStats)).toEqual(expectedRate);
  });
});

test.each(LEDGER_EXAMPLES.filter((example) => example.goalProgress))(
  'goal progress: $name',
  ({ ledger, goalProgress }) => {
    const monthStats = calculateMonthStats(ledger);

    const progress = calculateGoalProgress(ledger.goals[0], monthStats, fitSavingsRate(monthStats));

    expect(progress).toMatchObject(goalProgress);
  },
);
