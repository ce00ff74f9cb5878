import { screen } from '@testing-library/react-native';

import { completeOnboarding } from '@/test/support/completeOnboarding';
import { createTestAdapters } from '@/test/support/createTestAdapters';
import { REGIONS } from '@/test/support/regions';
import { readStoredState, renderApp, restartApp } from '@/test/support/renderApp';
import { pressButton, pressControl, typeText } from '@/test/support/userActions';

async function openAccountList() {
  await pressButton('Get started');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressControl('radio', /^A list of accounts/);
}

test('leads to the empty Home screen', async () => {
  await renderApp();

  await completeOnboarding();

  expect(screen.getByRole('button', { name: 'Record your first month' })).toBeVisible();
});

test('is not shown again after a restart', async () => {
  const adapters = await renderApp();
  await completeOnboarding();

  await restartApp(adapters);

  expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('preselects the currency of the region', async () => {
  const adapters = createTestAdapters();
  adapters.device.region = REGIONS.swiss;
  await renderApp({ adapters });

  await pressButton('Get started');

  expect(screen.getByRole('radio', { name: 'Swiss Franc, CHF' })).toBeChecked();
});

test('stores the chosen currency and reference day', async () => {
  const adapters = await renderApp();

  await pressButton('Get started');
  await typeText('Search currencies', 'poland');
  await pressControl('radio', 'Zloty, PLN');
  await pressButton('Continue');
  await pressControl('radio', 'Last day of the month');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('I understand');

  expect(readStoredState(adapters).settings).toMatchObject({ currency: 'PLN', referenceDay: 0 });
});

test('keeps an answer after going back and forward', async () => {
  await renderApp();
  await pressButton('Get started');
  await pressButton('Continue');
  await pressControl('radio', '22nd of the month');

  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Get started');
  await pressButton('Continue');

  expect(screen.getByRole('radio', { name: '22nd of the month' })).toBeChecked();
});

test('stores suggested accounts as preexisting in every month', async () => {
  const adapters = await renderApp();

  await completeOnboarding(['Checking', 'Mortgage']);

  expect(readStoredState(adapters).ledger.accounts).toMatchObject([
    { name: 'Checking', kind: 'checking', includeFromMonth: null, isPreexisting: true },
    { name: 'Mortgage', kind: 'debt', includeFromMonth: null, isPreexisting: true },
  ]);
});

test('refuses an empty account list', async () => {
  await renderApp();
  await openAccountList();

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/Add at least one account/);
});

test('adds an account with a custom name and kind', async () => {
  await renderApp();
  await openAccountList();

  await pressButton('Another account');
  await typeText('Name', ' Family loan ');
  await pressControl('radio', 'Debt');
  await pressButton('Add account');

  expect(screen.getByLabelText('Family loan, A loan or a mortgage')).toBeVisible();
});

test('refuses a duplicate account name in another letter case', async () => {
  await renderApp();
  await openAccountList();
  await pressControl('checkbox', 'Savings');

  await pressButton('Another account');
  await typeText('Name', 'SAVINGS');
  await pressButton('Add account');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have an account with this name.');
});

test('precedes a deep link on a fresh install', async () => {
  await renderApp({ url: '/history' });

  expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
});
