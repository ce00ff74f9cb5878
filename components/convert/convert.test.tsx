import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { recordMonth, typeFields } from '@/test/support/entryActions';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { getInput, pressButton, pressControl, typeText } from '@/test/support/userActions';

const ledger = createLedger({ '2026-11': { total: 4700_00 }, '2026-12': { total: 5000_00 } });

async function renderBalancesStep() {
  const adapters = await renderApp({ ledger });
  await pressButton(/^Split your total/);
  await pressControl('checkbox', 'Checking');
  await pressControl('checkbox', 'Loan');
  await pressButton('Continue');
  await typeFields({ 'Checking balance': '5800', 'Loan balance': '500' });
  return adapters;
}

test('shows the new sum beside the old total', async () => {
  await renderBalancesStep();

  expect(screen.getByLabelText(/^Old total: 5,000 US dollars/)).toBeVisible();
  expect(screen.getByLabelText(/^New sum: 5,300 US dollars/)).toBeVisible();
});

test('excludes an account outside the total from the difference', async () => {
  await renderBalancesStep();

  await pressControl('checkbox', 'Loan was in my total');

  expect(screen.getByLabelText('Difference: plus 800 US dollars')).toBeVisible();
});

test('offers no month before the latest entry', async () => {
  await renderBalancesStep();

  await pressButton('Previous month');

  expect(screen.getByText('They replace your total for December.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('keeps a total-only month editable', async () => {
  const adapters = await renderBalancesStep();
  await pressButton('Save');

  await recordMonth('2026-11', { 'Total balance': '4750' });

  expect(readStoredState(adapters).ledger.entries[0].balances.total.amount).toBe(4750_00);
});

test.each([
  ['', 'Enter its balance, or 0.'],
  ['-500', 'Enter what you owe, without a minus.'],
])('refuses the loan balance "%s"', async (text, expectedMessage) => {
  const adapters = await renderBalancesStep();

  await typeText('Loan balance', text);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(readStoredState(adapters).ledger).toEqual(ledger);
});

test('keeps a typed balance when the list of accounts changes', async () => {
  await renderBalancesStep();

  await pressButton('Back');
  await pressButton('Remove Checking');
  await pressControl('checkbox', 'Savings');
  await pressButton('Continue');

  expect(getInput('Loan balance')).toHaveDisplayValue('500');
  expect(getInput('Savings balance')).toHaveDisplayValue('');
});

test('asks before discarding the chosen accounts', async () => {
  await renderApp({ ledger });
  await pressButton(/^Split your total/);
  await pressControl('checkbox', 'Checking');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
});

test('requires at least one account', async () => {
  await renderApp({ ledger, url: '/convert' });

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Add at least one account.');
});

test('explains that a ledger of accounts has no total', async () => {
  await renderApp({ ledger: createLedger({ '2026-12': { checking: 100_00 } }), url: '/convert' });

  expect(screen.getByRole('heading', { name: 'There is no total to split' })).toBeVisible();
});
