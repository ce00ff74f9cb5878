import { createAmountFormatter } from '@/lib/format/amountFormatter';
import { formatPhrase } from '@/lib/format/phrase';
import {
  ACTIVE_GOAL,
  createGoalLedger,
  REACHED_GOAL,
  REDEEMED_GOAL,
  STEADY_TOTALS,
  summarizeGoals,
} from '@/test/support/goalLedgers';
import { REGIONS } from '@/test/support/regions';

import { describeGoal, describeNextGoal } from './goalSentences';

const formatter = createAmountFormatter('USD', REGIONS.us, false);
const FUTURE_GOAL = { ...ACTIVE_GOAL, startMonth: '2027-06' };

test.each([
  [
    'You have saved $900 since January 2026, with about 1 month to go.',
    { ...ACTIVE_GOAL, startMonth: '2026-01' },
    STEADY_TOTALS,
  ],
  ['You have saved $300 since November.', ACTIVE_GOAL, [0, 300_00]],
  ['Your savings are down $300 since November.', ACTIVE_GOAL, [300_00, 0]],
  ['This goal starts in June 2027, and you reach it around September 2027.', FUTURE_GOAL, STEADY_TOTALS],
  ['This goal starts in June 2027.', FUTURE_GOAL, []],
  ['You spent $600 on this goal.', REDEEMED_GOAL, STEADY_TOTALS],
])('describeGoal returns "%s"', (expectedText, goal, totals) => {
  const [summary] = summarizeGoals(createGoalLedger([goal], totals));

  expect(formatPhrase(describeGoal(summary, '2027-01'), formatter)).toBe(expectedText);
});

test.each([
  ['Your next goal is not estimable, because a savings rate needs 4 recorded months.', ACTIVE_GOAL],
  ['You have reached every goal that you set.', REACHED_GOAL],
])('describeNextGoal returns "%s"', (expectedText, goal) => {
  const [summary] = summarizeGoals(createGoalLedger([goal], []));

  expect(formatPhrase(describeNextGoal(summary, '2027-01'), formatter)).toBe(expectedText);
});
