import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { MAX_AMOUNT_CENTS, MAX_GOAL_COUNT } from '@/constants/limits';
import { recordMonth } from '@/test/support/entryActions';
import {
  ACTIVE_GOAL,
  createGoalLedger,
  REACHED_GOAL,
  REDEEMED_GOAL,
  REDEEMED_TOTALS,
  STEADY_TOTALS,
} from '@/test/support/goalLedgers';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

const ACTIVE_GOAL_LABEL = 'Trip, 600 US dollars of 1,200 US dollars saved, 50 percent, Around February 2027';

const createActiveGoals = (goalCount) =>
  range(goalCount).map((index) => ({ ...ACTIVE_GOAL, id: `goal${index}` }));

describe('Home', () => {
  test('opens the next goal', async () => {
    await renderApp({ ledger: createGoalLedger([REACHED_GOAL, ACTIVE_GOAL]) });

    await pressButton(ACTIVE_GOAL_LABEL);

    expect(screen.getByRole('heading', { name: 'Trip' })).toBeVisible();
  });

  test.each([
    ['with', STEADY_TOTALS],
    ['without', [1000_00]],
  ])('offers once to set a goal %s a savings rate', async (_description, totals) => {
    await renderApp({ ledger: createGoalLedger([], totals) });

    expect(screen.getAllByRole('button', { name: /^Set a goal/ })).toHaveLength(1);
  });
});

describe('Goals tab', () => {
  test('opens with the estimate of the next goal', async () => {
    await renderApp({ ledger: createGoalLedger([ACTIVE_GOAL]), url: '/goals' });

    expect(screen.getByText(/you reach your next goal around February 2027/)).toBeVisible();
  });

  test('shows a notice if active goals overlap', async () => {
    await renderApp({ ledger: createGoalLedger(createActiveGoals(2)), url: '/goals' });

    expect(screen.getByText(/^Your goals overlap/)).toBeVisible();
  });

  test.each([
    ['two columns at 320 points', { width: 320 }, 1200_00, 138],
    ['one column at 200% text', { fontScale: 2 }, 1200_00, 358],
    ['one column for the largest target', {}, MAX_AMOUNT_CENTS, 358],
  ])('uses %s', async (_description, window, target, expectedWidth) => {
    await renderApp({ ledger: createGoalLedger([{ ...ACTIVE_GOAL, target }]), url: '/goals', window });

    expect(screen.getByRole('button', { name: /^Trip/ })).toHaveStyle({ width: expectedWidth });
  });

  test('initially renders only one screen of 100 tiles', async () => {
    await renderApp({ ledger: createGoalLedger(createActiveGoals(MAX_GOAL_COUNT)), url: '/goals' });

    expect(screen.getAllByRole('button', { name: /^Trip/ })).toHaveLength(8);
  });

  test('refuses goal 101 before opening the form', async () => {
    await renderApp({ ledger: createGoalLedger(createActiveGoals(MAX_GOAL_COUNT)), url: '/goals' });

    await pressButton('Add a goal');

    expect(screen.getByText(/holds up to 100 goals/)).toBeOnTheScreen();
    expect(screen).toHavePathname('/goals');
  });
});

describe('goal detail', () => {
  test.each([
    ['a savings rate needs 4 recorded months', []],
    ['your past savings rate is not above zero', [900_00, 800_00, 700_00, 600_00]],
    ['it is more than 100 years away at your past savings rate', [0, 5, 10, 15]],
  ])('is not estimable because %s', async (reason, totals) => {
    await renderApp({ ledger: createGoalLedger([ACTIVE_GOAL], totals), url: '/goal/trip' });

    expect(screen.getByRole('button', { name: `Not estimable, Because ${reason}` })).toBeVisible();
  });

  test('shows the earliest and latest month', async () => {
    const ledger = createGoalLedger([ACTIVE_GOAL], [1000_00, 1200_00, 1600_00, 1900_00]);
    await renderApp({ ledger, url: '/goal/trip' });

    expect(screen.getByLabelText('Earliest: February 2027')).toBeVisible();
    expect(screen.getByLabelText('Latest: April 2027')).toBeVisible();
  });

  test('summarizes the chart for screen readers', async () => {
    await renderApp({ ledger: createGoalLedger([ACTIVE_GOAL]), url: '/goal/trip' });

    expect(screen.getByRole('adjustable')).toHaveAccessibleName(
      'Goal chart: 600 US dollars saved by December 2026. The target is 1,200 US dollars, estimated for February 2027.',
    );
  });

  test('asks for balances instead of showing a past estimate', async () => {
    const ledger = createGoalLedger([{ ...ACTIVE_GOAL, startMonth: '2026-05' }], STEADY_TOTALS, '2026-06');
    await renderApp({ ledger, url: '/goal/trip' });

    expect(screen.getByRole('button', { name: 'Record January' })).toBeVisible();
    expect(screen.queryByLabelText(/August 2026/)).toBeNull();
  });

  test('does not offer reactivation while a month meets the target', async () => {
    const ledger = createGoalLedger([REACHED_GOAL], [1000_00, 1300_00, 1600_00, 0]);
    await renderApp({ ledger, url: '/goal/bike' });

    expect(screen.getByText('You reached this goal in November.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Set back to active' })).toBeNull();
  });

  test('reactivates a goal after the typo that reached it is corrected', async () => {
    const adapters = await renderApp({
      ledger: createGoalLedger([REACHED_GOAL], [1000_00, 1100_00, 2100_00], '2026-11'),
    });
    await recordMonth('2026-11', { 'Total balance': '1200' });

    await pressButton(/^Bike/);
    await pressButton('Set back to active');

    expect(readStoredState(adapters).ledger.goals).toMatchObject([{ state: 'active', reachedMonth: null }]);
  });

  test('undoes a redemption', async () => {
    const adapters = await renderApp({ ledger: createGoalLedger([REDEEMED_GOAL]), url: '/goal/bike' });

    await pressButton('Goal options');
    await pressButton('Undo redeeming');
    await pressButton('Undo redeeming');

    expect(readStoredState(adapters).ledger.goals).toEqual([REACHED_GOAL]);
  });

  test.each([
    ['a spent goal', REDEEMED_GOAL, /savings rate changes from \$300 to \$120 a month/],
    [
      'a goal spent next month',
      { ...REDEEMED_GOAL, redeemedMonth: '2027-02' },
      /can lower your savings rate/,
    ],
    ['a transferred goal', { ...REDEEMED_GOAL, isRedeemedAsTransfer: true }, /savings rate stay the same/],
    ['a reached goal', REACHED_GOAL, /savings rate stay the same/],
  ])('states the effect on the rate before deleting %s', async (_description, goal, expectedText) => {
    await renderApp({ ledger: createGoalLedger([goal], REDEEMED_TOTALS), url: '/goal/bike' });

    await pressButton('Goal options');
    await pressButton('Delete goal');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('returns to the list after deleting', async () => {
    await renderApp({ ledger: createGoalLedger([ACTIVE_GOAL]), url: '/goals' });
    await pressButton(ACTIVE_GOAL_LABEL);

    await pressButton('Goal options');
    await pressButton('Delete goal');
    await pressButton('Delete goal');

    expect(screen.getByText('You have not set a goal yet.')).toBeVisible();
  });

  test('keeps the goal if the deletion is cancelled', async () => {
    const adapters = await renderApp({ ledger: createGoalLedger([ACTIVE_GOAL]), url: '/goal/trip' });

    await pressButton('Goal options');
    await pressButton('Delete goal');
    await pressButton('Cancel');

    expect(readStoredState(adapters).ledger.goals).toEqual([ACTIVE_GOAL]);
  });
});

describe('Redeemed goals', () => {
  test.each([
    ['You put aside $900, and $600 of it went into goals.', REDEEMED_TOTALS],
    ['You put aside $100, and $600 went into goals.', [1000_00, 1300_00, 1600_00, 500_00]],
    ['So far, $600 went into goals.', [1000_00, 1300_00, 1600_00, 0]],
  ])('opens with "%s"', async (expectedText, totals) => {
    await renderApp({ ledger: createGoalLedger([REDEEMED_GOAL], totals), url: '/redeemed-goals' });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('links from the empty state to the Goals tab', async () => {
    await renderApp({ ledger: createGoalLedger([REACHED_GOAL]), url: '/redeemed-goals' });

    await pressButton('See your goals');

    expect(screen).toHavePathname('/goals');
  });
});

test.each(['/goal/unknown', '/goal-form?id=unknown', '/redeem-goal?id=unknown'])(
  '%s reports a missing goal',
  async (url) => {
    await renderApp({ ledger: createGoalLedger([]), url });

    expect(screen.getByRole('heading', { name: 'This goal is not here' })).toBeVisible();
  },
);
