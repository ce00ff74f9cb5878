import { createLedger } from '@/dev/ledgers/createLedger';
import {
  ACTIVE_GOAL,
  createGoalLedger,
  REACHED_GOAL,
  STEADY_TOTALS,
  summarizeGoals,
} from '@/test/support/goalLedgers';

/** A rate of 310 a month, between about 140 and 480. */
const UNEVEN_TOTALS = [1000_00, 1200_00, 1600_00, 1900_00];

function summarizeActiveGoal(overrides = {}, totals = STEADY_TOTALS, currentMonth = '2027-01') {
  return summarizeGoals(createGoalLedger([{ ...ACTIVE_GOAL, ...overrides }], totals), currentMonth)[0];
}

describe('savedAmount', () => {
  test.each([
    ['before the first entry', '2020-01', 900_00],
    ['in the month of the first entry', '2026-09', 900_00],
    ['in the month of the latest entry', '2026-12', 300_00],
    ['after the latest entry', '2027-03', 0],
  ])('of a goal that starts %s', (_description, startMonth, expectedAmount) => {
    expect(summarizeActiveGoal({ startMonth }).savedAmount).toBe(expectedAmount);
  });

  test('is interpolated to the cent for a start inside a gap', () => {
    const table = { '2026-09': { total: 0 }, '2026-12': { total: 100_00 } };

    const [summary] = summarizeGoals(createLedger(table, { goals: [ACTIVE_GOAL] }));

    expect(summary.savedAmount).toBe(66_67);
  });

  test('excludes market effects', () => {
    const table = {
      '2026-10': { investment: 1000_00 },
      '2026-11': { investment: { amount: 1900_00, paidIn: 200_00 } },
    };

    const [summary] = summarizeGoals(createLedger(table, { goals: [ACTIVE_GOAL] }));

    expect(summary.savedAmount).toBe(200_00);
  });

  test('is 0 without entries', () => {
    expect(summarizeActiveGoal({}, []).savedAmount).toBe(0);
  });

  test('stays at the target of a reached goal after a decrease', () => {
    const [summary] = summarizeGoals(createGoalLedger([REACHED_GOAL], [1000_00, 1300_00, 1600_00, 0]));

    expect(summary).toMatchObject({ savedAmount: 600_00, percentage: 100 });
  });
});

describe('percentage', () => {
  test('is 99 one cent below the target', () => {
    expect(summarizeActiveGoal({ target: 600_01 }).percentage).toBe(99);
  });

  test('is 0 for a negative savedAmount', () => {
    expect(summarizeActiveGoal({}, [1000_00, 400_00]).percentage).toBe(0);
  });
});

describe('status', () => {
  test('rounds a partial month up', () => {
    expect(summarizeActiveGoal({ target: 1200_01 }).status).toMatchObject({ month: '2027-03' });
  });

  test('rounds the rate to the cent before dividing', () => {
    const totalsWithFractionalRate = [1000_01, 1300_00, 1600_00, 1900_00];

    expect(summarizeActiveGoal({}, totalsWithFractionalRate).status).toMatchObject({ month: '2027-02' });
  });

  test('counts from the month before a future start', () => {
    expect(summarizeActiveGoal({ startMonth: '2027-06' }).status).toMatchObject({ month: '2027-09' });
  });

  test('takes the earliest and latest month from the bounds of the rate', () => {
    expect(summarizeActiveGoal({ target: 2000_00 }, UNEVEN_TOTALS).status).toMatchObject({
      earliestMonth: '2027-03',
      month: '2027-05',
      latestMonth: '2027-10',
    });
  });

  test('has no latest month if the lower bound is negative', () => {
    const { status } = summarizeActiveGoal({}, [1000_00, 1900_00, 1600_00, 1900_00]);

    expect(status).toMatchObject({ kind: 'estimated', latestMonth: null });
  });

  test('never has an earliest month in the past', () => {
    const { status } = summarizeActiveGoal({ target: 2000_00 }, UNEVEN_TOTALS, '2027-04');

    expect(status).toMatchObject({ earliestMonth: '2027-04' });
  });

  test('does not count past months without an entry as remaining', () => {
    const { status } = summarizeActiveGoal({}, STEADY_TOTALS, '2027-02');

    expect(status).toMatchObject({ month: '2027-02', remainingMonthCount: 1 });
  });

  test('is outdated once the estimated month is past', () => {
    expect(summarizeActiveGoal({}, STEADY_TOTALS, '2027-03').status).toEqual({ kind: 'outdated' });
  });

  test('is estimated at exactly 1,200 months', () => {
    expect(summarizeActiveGoal({ target: 360_600_00 }).status).toMatchObject({ month: '2126-12' });
  });

  test.each([
    ['three entries', {}, STEADY_TOTALS.slice(1), 'noRate'],
    ['a rate of 0', {}, [500_00, 500_00, 500_00, 500_00], 'rateNotPositive'],
    ['a rate that rounds to 0', {}, [500_00, 500_00, 500_00, 500_01], 'rateNotPositive'],
    ['a negative rate', {}, [900_00, 800_00, 700_00, 600_00], 'rateNotPositive'],
    ['1,201 remaining months', { target: 360_600_01 }, STEADY_TOTALS, 'tooDistant'],
  ])('is not estimable with %s', (_description, overrides, totals, reason) => {
    expect(summarizeActiveGoal(overrides, totals).status).toEqual({ kind: 'notEstimable', reason });
  });
});
