import { ACTIVE_GOAL, createGoalLedger, REACHED_GOAL } from '@/test/support/goalLedgers';

import { calculateGoalHistory } from './calculateGoalHistory';
import { calculateMonthStats } from './calculateMonthStats';

const monthStats = calculateMonthStats(createGoalLedger([]));

test('starts at 0 in the month before the start month', () => {
  expect(calculateGoalHistory(ACTIVE_GOAL, monthStats)).toEqual([
    { month: '2026-10', value: 0 },
    { month: '2026-11', value: 300_00 },
    { month: '2026-12', value: 600_00 },
  ]);
});

test('starts at the first entry if the start month is earlier', () => {
  const [firstPoint] = calculateGoalHistory({ ...ACTIVE_GOAL, startMonth: '2020-01' }, monthStats);

  expect(firstPoint).toEqual({ month: '2026-09', value: 0 });
});

test('ends in the month in which the goal was reached', () => {
  expect(calculateGoalHistory(REACHED_GOAL, monthStats).at(-1)).toEqual({ month: '2026-11', value: 600_00 });
});
