import type { Page } from '@playwright/test';

import type { Goal } from '@/lib/domain/schema';
import {
  ACTIVE_GOAL,
  createGoalLedger,
  REACHED_GOAL,
  REDEEMED_GOAL,
  STEADY_TOTALS,
} from '@/test/support/goalLedgers';

import { defineState } from '../support/defineState';
import { getText, pressButtons, pressControl, typeText } from '../support/userActions';

const outdatedLedger = createGoalLedger(
  [{ ...ACTIVE_GOAL, startMonth: '2026-05' }],
  STEADY_TOTALS,
  '2026-06',
);
const enteredMonthLedger = createGoalLedger([REACHED_GOAL], [...STEADY_TOTALS, 2200_00], '2027-01');

/** Declares the detail screen of `goal` in a ledger with `totals`. */
function defineGoalState(name: string, goal: Goal, totals = STEADY_TOTALS) {
  defineState(name, `/goal/${goal.id}`, undefined, createGoalLedger([goal], totals));
}

async function scrollToText(page: Page, text: RegExp) {
  await getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

for (const scenario of ['demo', 'empty', 'negative', 'extreme', 'large']) {
  defineState(`goals-${scenario}`, `/goals?scenario=${scenario}`);
}
defineState('goals-outdated', '/goals', undefined, outdatedLedger);
defineState('goals-all-redeemed', '/goals', undefined, createGoalLedger([REDEEMED_GOAL]));
defineState('goals-demo-end', '/goals?scenario=demo', (page) => scrollToText(page, /^You put aside/));

defineState('goal-active', '/goal/emergency_fund?scenario=demo');
defineState('goal-active-end', '/goal/emergency_fund?scenario=demo', (page) =>
  scrollToText(page, /^The estimate extends/),
);
defineState('goal-reached', '/goal/new_bike?scenario=demo');
defineState('goal-redeemed', '/goal/laptop?scenario=demo');
defineState('goal-negative', '/goal/buffer?scenario=negative');
defineState('goal-extreme', '/goal/sabbatical?scenario=extreme');
defineState('goal-missing', '/goal/unknown?scenario=demo');
defineState('goal-outdated', '/goal/trip', undefined, outdatedLedger);
defineGoalState('goal-no-entries', ACTIVE_GOAL, []);
defineGoalState('goal-future-start', { ...ACTIVE_GOAL, startMonth: '2027-06' });
defineGoalState('goal-open-range', ACTIVE_GOAL, [1000_00, 1100_00, 2100_00, 1900_00]);
defineGoalState('goal-too-distant', { ...ACTIVE_GOAL, target: 500_000_00 });
defineGoalState('goal-reactivation', REACHED_GOAL, [1000_00, 1100_00, 1250_00, 1300_00]);
defineState('goal-menu', '/goal/laptop?scenario=demo', (page) => pressButtons(page, 'Goal options'));
defineState('goal-undo-dialog', '/goal/laptop?scenario=demo', (page) =>
  pressButtons(page, 'Goal options', 'Undo redeeming'),
);
defineState('goal-delete-dialog', '/goal/laptop?scenario=demo', (page) =>
  pressButtons(page, 'Goal options', 'Delete goal'),
);

defineState('goal-form-new', '/goal-form?scenario=demo');
defineState('goal-form-errors', '/goal-form?scenario=demo', (page) => pressButtons(page, 'Save'));
defineState('goal-form-reached', '/goal-form?id=new_bike&scenario=demo');
defineState('goal-form-redeemed', '/goal-form?id=laptop&scenario=demo');
defineState('goal-form-extreme', '/goal-form?id=sabbatical&scenario=extreme');

defineState('redeem-goal', '/redeem-goal?id=new_bike&scenario=demo');
defineState(
  'redeem-goal-errors',
  '/redeem-goal?id=bike',
  async (page) => {
    await typeText(page, 'Amount spent', '0');
    await pressButtons(page, 'Save');
  },
  enteredMonthLedger,
);
defineState(
  'redeem-goal-next-month',
  '/redeem-goal?id=bike',
  (page) => pressControl(page, 'radio', /^No, February/),
  enteredMonthLedger,
);

for (const scenario of ['demo', 'empty', 'extreme']) {
  defineState(`redeemed-goals-${scenario}`, `/redeemed-goals?scenario=${scenario}`);
}
defineState(
  'redeemed-goals-above-saving',
  '/redeemed-goals',
  undefined,
  createGoalLedger([{ ...REDEEMED_GOAL, redeemedAmount: 1050_00, redeemedMonth: '2027-02' }]),
);
