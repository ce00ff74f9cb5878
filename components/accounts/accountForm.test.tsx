import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { pickMonth, pressButton, pressControl, typeText } from '@/test/support/userActions';

const ledger = createLedger({
  '2026-11': { checking: -50_00, savings: 900_00, investment: 1000_00 },
  '2026-12': { checking: 100_00, savings: 950_00, investment: { amount: 1250_00, paidIn: 200_00 } },
});

const readLastAccount = (adapters) => readStoredState(adapters).ledger.accounts.at(-1);
const getFocusedText = ({ screenReader }) => screenReader.focusElement.mock.lastCall[0].props.children;

async function saveKind(accountId, kindLabel) {
  const adapters = await renderApp({ ledger, url: `/account-form?id=${accountId}` });
  await pressControl('radio', kindLabel);
  await pressButton('Save account');
  return adapters;
}

describe('adding', () => {
  test('stores the entered fields', async () => {
    const adapters = await renderApp({ ledger, url: '/account-form' });

    await typeText('Name', ' Car loan ');
    await pressControl('radio', 'Debt');
    await pressControl('radio', /^It is new/);
    await pickMonth('Include from', '2026-12');
    await pressButton('Save account');

    expect(readLastAccount(adapters)).toMatchObject({
      name: 'Car loan',
      kind: 'debt',
      includeFromMonth: '2026-12',
      isPreexisting: false,
      sortOrder: 3,
    });
  });

  test('requires an answer to whether the account is preexisting', async () => {
    await renderApp({ ledger, url: '/account-form' });

    await typeText('Name', 'Pension');
    await pressButton('Save account');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose whether you had it or it is new.');
  });

  test('moves the screen reader to the unanswered question', async () => {
    const adapters = await renderApp({ ledger, url: '/account-form' });

    await typeText('Name', 'Pension');
    await pressButton('Save account');

    expect(getFocusedText(adapters)).toBe('Did you already have it?');
  });

  test('stores an onboarding account before the first entry', async () => {
    const adapters = await renderApp({ ledger: createLedger({}), url: '/account-form' });

    await typeText('Name', 'Cash');
    await pressButton('Save account');

    expect(readLastAccount(adapters)).toMatchObject({ includeFromMonth: null, isPreexisting: true });
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
    ['SAVINGS ', 'You already have an account with this name.'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    await renderApp({ ledger, url: '/account-form' });

    await typeText('Name', name);
    await pressControl('radio', /^It is new/);
    await pressButton('Save account');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('cannot start before a converted total ends', async () => {
    const convertedLedger = createLedger(
      { '2026-12': { total: 100_00 }, '2027-01': { checking: 200_00 } },
      { accounts: { total: { archivedFromMonth: '2027-01' }, checking: { includeFromMonth: '2027-01' } } },
    );

    await renderApp({ ledger: convertedLedger, url: '/account-form' });

    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('asks before discarding changes', async () => {
    await renderApp({ ledger, url: '/account-form' });

    await typeText('Name', 'Pension');
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeVisible();
  });
});

describe('editing', () => {
  test('renames an account', async () => {
    await renderApp({ ledger, url: '/account/savings' });

    await pressButton('Account options');
    await pressButton('Edit account');
    await typeText('Name', 'Rainy day');
    await pressButton('Save account');

    expect(screen.getByRole('heading', { name: 'Rainy day' })).toBeVisible();
  });

  test('cannot start after the first stored balance', async () => {
    await renderApp({ ledger, url: '/account-form?id=savings' });

    await pressControl('checkbox', /^Every month/);
    await pickMonth('Include from', '2026-12');

    expect(screen.getByRole('button', { name: 'Include from: November 2026' })).toBeVisible();
  });

  test('turns an asset into a liability after confirmation', async () => {
    await saveKind('savings', 'Debt');

    await pressButton('Change kind');

    expect(screen.getByText(/^Your net worth is \$400,/)).toBeVisible();
  });

  test('keeps the ledger when a change of kind is cancelled', async () => {
    const adapters = await saveKind('savings', 'Debt');

    await pressButton('Cancel');

    expect(readStoredState(adapters).ledger).toEqual(ledger);
  });

  test('refuses a kind that cannot hold a stored negative balance', async () => {
    await saveKind('checking', 'Savings');

    expect(screen.getByRole('alert')).toHaveTextContent(/overdrawn in November 2026/);
  });

  test('moves the screen reader to a refused kind', async () => {
    const adapters = await saveKind('checking', 'Savings');

    expect(getFocusedText(adapters)).toBe('Kind');
  });

  test('names the paid-in amounts that a change of kind removes', async () => {
    await saveKind('investment', 'Savings');

    expect(screen.getByText(/This removes 1 paid-in amount for good/)).toBeVisible();
  });

  test('records past changes as paid in on request', async () => {
    const adapters = await saveKind('savings', 'Investment');

    await pressButton('Money in and out');

    expect(readStoredState(adapters).ledger.entries[1].balances.savings.paidIn).toBe(50_00);
  });
});
