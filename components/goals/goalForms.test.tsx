import { fireEvent, screen } from '@testing-library/react-native';

import { createTestAdapters } from '@/test/support/createTestAdapters';
import {
  ACTIVE_GOAL,
  createGoalLedger,
  REACHED_GOAL,
  REDEEMED_GOAL,
  STEADY_TOTALS,
} from '@/test/support/goalLedgers';
import { REGIONS } from '@/test/support/regions';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { pickMonth, pressButton, pressControl, typeText } from '@/test/support/userActions';

const readGoals = (adapters) => readStoredState(adapters).ledger.goals;

describe('goal form', () => {
  async function fillNewGoal(target: string, adapters = createTestAdapters()) {
    await renderApp({ ledger: createGoalLedger([]), url: '/goals', adapters });
    await pressButton('Set a goal');
    await typeText('Name', ' Trip ');
    await typeText('Target amount', target);
    return adapters;
  }

  test('stores a new goal', async () => {
    const adapters = await fillNewGoal('1,200');

    await pickMonth('Start month', '2026-11');
    await pressButton('Save');

    expect(readGoals(adapters)).toEqual([{ ...ACTIVE_GOAL, id: expect.any(String) }]);
  });

  test('reads a target in German format', async () => {
    const adapters = createTestAdapters();
    adapters.device.region = REGIONS.german;
    await fillNewGoal('1.200,50', adapters);

    await pressButton('Save');

    expect(readGoals(adapters)).toMatchObject([{ target: 1200_50 }]);
  });

  test('ignores a second tap on Save', async () => {
    const adapters = await fillNewGoal('1200');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(readGoals(adapters)).toHaveLength(1);
  });

  test('previews the estimate before saving', async () => {
    await fillNewGoal('1200');

    expect(screen.getByLabelText(/^Trip, .* Around April 2027$/)).toBeVisible();
  });

  test('previews that an earlier start already reaches the target', async () => {
    await fillNewGoal('600');

    await pickMonth('Start month', '2026-10');

    expect(screen.getByLabelText(/^Trip, .* Reached in November 2026$/)).toBeVisible();
  });

  test.each([
    ['', 'Enter an amount.'],
    ['0', 'Enter an amount above zero.'],
    ['-5', 'Enter an amount above zero.'],
    ['1000000000000', 'Enter an amount below one trillion.'],
  ])('refuses the target "%s"', async (target, expectedMessage) => {
    await fillNewGoal(target);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('limits the start month to ten years ahead', async () => {
    await fillNewGoal('1200');

    await pickMonth('Start month', '2037-01');

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('asks before discarding changes', async () => {
    await fillNewGoal('1200');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test.each([
    ['5000', { state: 'active', reachedMonth: null }],
    ['900', { state: 'reached', reachedMonth: '2026-12' }],
  ])('re-evaluates a reached goal for the target %s', async (target, expectedFields) => {
    const adapters = await renderApp({ ledger: createGoalLedger([REACHED_GOAL]), url: '/goal-form?id=bike' });

    await typeText('Target amount', target);
    await pressButton('Save');

    expect(readGoals(adapters)).toMatchObject([expectedFields]);
  });

  test('renames a redeemed goal', async () => {
    const adapters = await renderApp({
      ledger: createGoalLedger([REDEEMED_GOAL]),
      url: '/goal-form?id=bike',
    });

    await typeText('Name', 'Tandem');
    await pressButton('Save');

    expect(readGoals(adapters)).toEqual([{ ...REDEEMED_GOAL, name: 'Tandem' }]);
  });
});

describe('redemption form', () => {
  function openRedemptionForm(lastEntryMonth: string) {
    const ledger = createGoalLedger([REACHED_GOAL], STEADY_TOTALS, lastEntryMonth);
    return renderApp({ ledger, url: '/redeem-goal?id=bike' });
  }

  test('defaults to the target and to this month if it has no entry', async () => {
    const adapters = await openRedemptionForm('2026-12');

    await pressButton('Save');

    expect(readGoals(adapters)).toEqual([{ ...REDEEMED_GOAL, redeemedMonth: '2027-01' }]);
  });

  test('stores another amount and an earlier month', async () => {
    const adapters = await openRedemptionForm('2026-12');

    await typeText('Amount spent', '649.99');
    await pressButton('Previous month');
    await pressButton('Save');

    expect(readGoals(adapters)).toMatchObject([{ redeemedAmount: 649_99, redeemedMonth: '2026-12' }]);
  });

  test('refuses an amount of 0', async () => {
    await openRedemptionForm('2026-12');

    await typeText('Amount spent', '0');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount above zero.');
  });

  test('requires an answer if this month has an entry', async () => {
    await openRedemptionForm('2027-01');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose whether your balances already show it.');
  });

  test('moves the screen reader to the unanswered question', async () => {
    const adapters = await openRedemptionForm('2027-01');

    await pressButton('Save');

    expect(adapters.screenReader.focusElement).toHaveBeenCalled();
  });

  test.each([
    [/^Yes, January/, '2027-01'],
    [/^No, February/, '2027-02'],
  ])('stores the answer %s as %s', async (answer, redeemedMonth) => {
    const adapters = await openRedemptionForm('2027-01');

    await pressControl('radio', answer);
    await pressButton('Save');

    expect(readGoals(adapters)).toMatchObject([{ redeemedMonth }]);
  });

  test('redirects to a goal that is not reached', async () => {
    await renderApp({ ledger: createGoalLedger([ACTIVE_GOAL]), url: '/redeem-goal?id=trip' });

    expect(screen).toHavePathname('/goal/trip');
  });
});
