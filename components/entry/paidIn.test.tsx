import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { openEntry, recordMonth, typeFields } from '@/test/support/entryActions';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { getInput, pressButton, typeText } from '@/test/support/userActions';

const NEXT_FIELD_LABEL = 'Investment paid in, December 2026';
const DECEMBER_BALANCES = { checking: 500_00, investment: { amount: 1700_00, paidIn: 600_00 } };
const gapLedger = createLedger({
  '2026-09': { checking: 500_00, investment: 1000_00 },
  '2026-12': DECEMBER_BALANCES,
});

const readLatestBalance = (adapters) => readStoredState(adapters).ledger.entries.at(-1).balances.investment;

describe('filling a gap', () => {
  const octoberFields = { 'Investment balance': '1200', 'Investment paid in': '200' };

  test('shows the remainder of the next paidIn', async () => {
    await renderApp({ ledger: gapLedger, url: '/entry?month=2026-10' });

    await typeFields(octoberFields);

    expect(getInput(NEXT_FIELD_LABEL)).toHaveDisplayValue('400');
  });

  test('stores the figure that the user types for the next paidIn', async () => {
    const adapters = await renderApp({ ledger: gapLedger });

    await recordMonth('2026-10', { ...octoberFields, [NEXT_FIELD_LABEL]: '450' });

    expect(readLatestBalance(adapters).paidIn).toBe(450_00);
  });

  test('discards the correction when the balance is cleared again', async () => {
    const adapters = await renderApp({ ledger: gapLedger, url: '/entry?month=2026-10' });
    await typeFields({ 'Investment balance': '1200', [NEXT_FIELD_LABEL]: 'x' });

    await typeFields({ 'Investment balance': '', 'Checking balance': '500' });
    await pressButton('Save');

    expect(screen.getByText('October saved')).toBeVisible();
    expect(readLatestBalance(adapters).paidIn).toBe(600_00);
  });
});

test('names the period of paidIn after a gap', async () => {
  await renderApp({ ledger: gapLedger, url: '/entry?month=2026-12' });

  expect(screen.getByText('Paid in since September')).toBeVisible();
});

test('requires the next paidIn when a backfill lengthens its period', async () => {
  await renderApp({ ledger: createLedger({ '2026-12': DECEMBER_BALANCES }) });

  await recordMonth('2026-06', { 'Checking balance': '500', 'Investment balance': '900' });

  expect(screen.getByText('Enter what you paid in over this whole time, or 0.')).toBeVisible();
});

test('shows a notice if the next entry would carry a typed balance', async () => {
  await renderApp({
    ledger: createLedger({ '2026-12': { checking: 500_00 } }, { accounts: { investment: {} } }),
  });
  await openEntry('2026-11');

  await typeText('Investment balance', '900');

  expect(screen.getByText('Also counts in December, which has no balance for it')).toBeVisible();
});

describe('recording a sale', () => {
  const renderSale = (month, accountId = 'investment') =>
    renderApp({ ledger: gapLedger, url: `/entry?month=${month}&saleAccountId=${accountId}` });

  async function recordSale(month) {
    const adapters = await renderSale(month);
    await typeText('Investment withdrawn', '1800');
    await pressButton('Save');
    return adapters;
  }

  test('stores a balance of 0 with the proceeds as withdrawn', async () => {
    const adapters = await recordSale('2027-01');

    expect(readLatestBalance(adapters)).toEqual({ amount: 0, paidIn: -1800_00 });
  });

  test('keeps what was paid in earlier in the same month', async () => {
    const adapters = await recordSale('2026-12');

    expect(readLatestBalance(adapters)).toEqual({ amount: 0, paidIn: -1200_00 });
  });

  test('archives the account from the month after', async () => {
    const adapters = await recordSale('2027-01');

    expect(readStoredState(adapters).ledger.accounts[1].archivedFromMonth).toBe('2027-02');
  });

  test('requires the proceeds', async () => {
    await renderSale('2027-01');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter what you received for it, or 0.');
  });

  test('cannot precede the latest balance', async () => {
    await renderSale('2026-10');

    expect(screen.getByRole('button', { name: 'Month: December 2026' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('explains an unknown account id', async () => {
    await renderSale('2027-01', 'unknown');

    expect(screen.getByRole('heading', { name: 'This account is not here' })).toBeVisible();
  });
});

describe('a value that moves to or from 0', () => {
  async function typeValue(previousAmount, text) {
    await renderApp({ ledger: createLedger({ '2026-12': { investment: previousAmount } }), url: '/entry' });
    await typeText('Investment balance', text);
  }

  test.each([
    [900_00, '0', /^Did you sell it\?/],
    [0, '900', /^Did you put money in\?/],
  ])('shows a question after %i cents for the text "%s"', async (previousAmount, text, expectedQuestion) => {
    await typeValue(previousAmount, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedQuestion);
  });

  test('keeps the question if the proceeds are typed as paid in', async () => {
    await typeValue(900_00, '0');

    await typeText('Investment paid in', '950');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Did you sell it\?/);
  });

  test('removes the question once a withdrawal is typed', async () => {
    await typeValue(900_00, '0');

    await pressButton(/Switch to withdrawn$/);
    await typeText('Investment withdrawn', '950');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('can be saved without an answer', async () => {
    await typeValue(900_00, '0');

    await pressButton('Save');

    expect(screen.getByText('January saved')).toBeVisible();
  });
});

describe('editing the month of a sale', () => {
  const saleBalance = { amount: 0, paidIn: -1800_00 };
  const ledger = createLedger(
    {
      '2026-11': { checking: 500_00, investment: 1700_00 },
      '2026-12': { checking: 2300_00, investment: saleBalance },
    },
    { accounts: { investment: { archivedFromMonth: '2027-01' } } },
  );

  test.each([
    [{ 'Investment balance': '1700' }, /first reopen it in Accounts/],
    [{ 'Investment balance': '', 'Investment withdrawn': '' }, /first reopen it in Accounts/],
    [{ 'Investment withdrawn': '' }, /Enter what you received as withdrawn/],
  ])('refuses %j', async (fields, expectedMessage) => {
    const adapters = await renderApp({ ledger });

    await recordMonth('2026-12', fields);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
    expect(readLatestBalance(adapters)).toEqual(saleBalance);
  });

  test('stores corrected proceeds', async () => {
    const adapters = await renderApp({ ledger });

    await recordMonth('2026-12', { 'Investment withdrawn': '1850' });

    expect(readLatestBalance(adapters)).toEqual({ amount: 0, paidIn: -1850_00 });
  });
});
