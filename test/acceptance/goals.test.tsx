import { screen } from '@testing-library/react-native';

import { recordMonth } from '@/test/support/entryActions';
import { createGoalLedger, STEADY_TOTALS } from '@/test/support/goalLedgers';
import { renderApp } from '@/test/support/renderApp';
import { openTab, pickMonth, pressButton, typeText } from '@/test/support/userActions';

async function addGoal(name: string, target: string, startMonth: string) {
  await openTab('Goals');
  await pressButton('Set a goal');
  await typeText('Name', name);
  await typeText('Target amount', target);
  await pickMonth('Start month', startMonth);
  await pressButton('Save');
}

async function openGoalByName(name: string) {
  await openTab('Goals');
  await pressButton(new RegExp(`^${name}, `));
}

test('check 6: a goal of 1,200 with 600 saved is estimated 2 months ahead at a rate of 300', async () => {
  await renderApp({ ledger: createGoalLedger([], STEADY_TOTALS, '2027-01') });
  await addGoal('Trip', '1200', '2026-12');

  await openGoalByName('Trip');

  expect(screen.getByText('You have saved $600 since December, with about 2 months to go.')).toBeVisible();
  expect(screen.getByLabelText('Estimated: March 2027')).toBeVisible();
});

test('check 7: a goal stays reached after a lower balance', async () => {
  await renderApp({ ledger: createGoalLedger([]) });
  await addGoal('Bike', '900', '2026-10');

  await recordMonth('2027-01', { 'Total balance': '1100' });

  await openTab('Home');
  expect(screen.getByText('Your net worth is $1,100, down $800 since December.')).toBeVisible();
  await openGoalByName('Bike');
  expect(screen.getByText('You reached this goal in December.')).toBeVisible();
});

test('check 8: redeemed spending leaves adjusted saving at 0 and is listed in Redeemed goals', async () => {
  await renderApp({ ledger: createGoalLedger([], [1000_00, 1400_00, 1800_00, 2200_00]) });
  await addGoal('Laptop', '1000', '2026-10');

  await openGoalByName('Laptop');
  await pressButton('Mark redeemed');
  await pressButton('Save');
  await pressButton('Back');
  await recordMonth('2027-01', { 'Total balance': '1200' });

  await openTab('Home');
  await pressButton(/^Saving per month/);
  expect(
    screen.getByLabelText(/^January 2027: .*change minus 1,000 US dollars.*adjusted saving 0 US dollars/),
  ).toBeVisible();
  await pressButton('Back');
  await openTab('Goals');
  await pressButton('See all redeemed goals');
  expect(
    screen.getByRole('button', { name: 'Laptop, Spent in January 2027, 1,000 US dollars' }),
  ).toBeVisible();
});
