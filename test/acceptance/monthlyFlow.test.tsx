import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { completeOnboarding } from '@/test/support/completeOnboarding';
import { recordMonth, typeFields } from '@/test/support/entryActions';
import { renderApp } from '@/test/support/renderApp';
import { expectSteadyRate } from '@/test/support/steadySaver';
import { pressButton, typeText } from '@/test/support/userActions';

test('check 1: the first entry shows net worth and one of four months collected', async () => {
  await renderApp();
  await completeOnboarding();

  await pressButton('Record your first month');
  await typeText('Total balance', '5,000');
  await pressButton('Save');

  expect(screen.getByText('Your net worth is $5,000.')).toBeVisible();
  expect(screen.getByText('Collecting: 1 of 4 months')).toBeVisible();
});

test('check 2: a debt is subtracted from net worth', async () => {
  await renderApp();
  await completeOnboarding(['Checking', 'Loan']);

  await pressButton('Record your first month');
  await typeFields({ 'Checking balance': '2000', 'Loan balance': '500' });
  await pressButton('Save');

  expect(screen.getByText('Your net worth is $1,500.')).toBeVisible();
});

test('check 3: four backfilled months give a rate of 300 with a range of 300 to 300', async () => {
  const adapters = await renderApp();
  await completeOnboarding();

  await pressButton('Record your first month');
  for (const total of ['1900', '1600', '1300']) {
    await typeText('Total balance', total);
    await pressButton('Save and add the month before');
  }
  await typeText('Total balance', '1000');
  await pressButton('Save');

  await expectSteadyRate(adapters);
});

test('check 5: three months of income give the saved percentage with a range', async () => {
  const ledger = createLedger({
    '2026-10': { total: 1000_00 },
    '2026-11': { total: 1300_00 },
    '2026-12': { total: 1600_00 },
    '2027-01': { total: 1900_00 },
  });
  await renderApp({ ledger });

  for (const month of ['2026-11', '2026-12', '2027-01'])
    await recordMonth(month, { 'Take-home pay': '3000' });

  expect(
    screen.getByLabelText('Of take-home pay: 10 percent, likely between 10 percent and 10 percent'),
  ).toBeVisible();
});
