import { fireEvent, screen } from '@testing-library/react-native';

import * as amountFieldModule from '@/components/ui/AmountField';
import { createLedger } from '@/dev/ledgers/createLedger';
import { createRandomLedger } from '@/dev/ledgers/createRandomLedger';
import { createTestAdapters } from '@/test/support/createTestAdapters';
import { recordMonth, typeFields } from '@/test/support/entryActions';
import { REGIONS } from '@/test/support/regions';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { advanceTimers, getInput, pressButton, pressControl, typeText } from '@/test/support/userActions';

const ledger = createLedger({
  '2026-12': { checking: 2000_00, investment: 1000_00, credit_card: 300_00, debt: 500_00 },
});

const renderForm = (options = {}) => renderApp({ ledger, url: '/entry', ...options });
const readLatestEntry = (adapters) => readStoredState(adapters).ledger.entries.at(-1);
const getFocusedLabel = (adapters) => adapters.screenReader.focusElement.mock.lastCall[0].props['aria-label'];

test('shows a field for each of 40 accounts', async () => {
  await renderForm({
    ledger: createRandomLedger({ accountCount: 40, monthCount: 2, goalCount: 0 }, '2026-12', 1),
  });

  expect(screen.getAllByLabelText(/ balance$/)).toHaveLength(40);
});

describe('saving', () => {
  test('returns to Home with a toast', async () => {
    await renderApp({ ledger, url: '/history' });

    await recordMonth('2027-01', { 'Checking balance': '2100' });

    expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
    expect(screen.getByText('January saved')).toBeVisible();
  });

  test('replaces the entry of an existing month', async () => {
    const adapters = await renderApp({ ledger });

    await recordMonth('2026-12', { 'Debt balance': '450' });

    expect(readStoredState(adapters).ledger.entries).toMatchObject([
      { balances: { checking: { amount: 2000_00 }, debt: { amount: 450_00 } } },
    ]);
  });

  test('stores a pasted note on one line', async () => {
    const adapters = await renderApp({ ledger });

    await recordMonth('2026-12', { Note: ' Tax\nrefund ' });

    expect(readLatestEntry(adapters).note).toBe('Tax refund');
  });

  test.each([
    ['us', '$123,456.70'],
    ['german', '123.456,70 €'],
    ['swiss', 'CHF 123’456.70'],
    ['indian', '₹1,23,456.70'],
  ])('reads the %s format %s', async (regionName, text) => {
    const adapters = createTestAdapters();
    adapters.device.region = REGIONS[regionName];
    await renderApp({ ledger, adapters });

    await recordMonth('2027-01', { 'Checking balance': text });

    expect(readLatestEntry(adapters).balances).toEqual({ checking: { amount: 123_456_70, paidIn: null } });
  });
});

describe('validation', () => {
  test.each([
    [{ 'Take-home pay': '3000' }, /^Enter at least one balance/],
    [{ 'Checking balance': '2.480' }, /^Use at most two decimal places/],
    [{ 'Debt balance': '-500' }, /^Enter what you owe/],
    [{ 'Credit card balance': '-300' }, /^Enter what you owe.*In credit/],
    [{ 'Investment paid in': '200' }, /^Enter the balance too/],
    [{ 'Take-home pay': '-1' }, /^Enter your pay without a minus/],
    [{ Note: 'a'.repeat(201) }, /^Use at most 200 characters/],
  ])('refuses case %# with its cause', async (fields, expectedMessage) => {
    const adapters = await renderApp({ ledger });

    await recordMonth('2027-01', fields);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(readStoredState(adapters).ledger).toEqual(ledger);
  });

  test('keeps the other fields while an invalid one is corrected', async () => {
    const adapters = await renderApp({ ledger });
    await recordMonth('2027-01', { 'Checking balance': '2100', 'Debt balance': '12k' });

    await typeText('Debt balance', '450');
    await pressButton('Save');

    expect(readLatestEntry(adapters).balances.checking.amount).toBe(2100_00);
  });

  test('clears the missing-balance error when paidIn is cleared', async () => {
    await renderApp({ ledger });
    await recordMonth('2027-01', { 'Investment paid in': '200' });

    await typeText('Investment paid in', '');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('moves the focus to the first error', async () => {
    const adapters = await renderApp({ ledger });

    await recordMonth('2027-01', { 'Debt balance': 'x', 'Credit card balance': 'x' });

    expect(getFocusedLabel(adapters)).toBe('Credit card balance');
  });
});

describe('sign controls', () => {
  test.each([
    ['checking', 'Checking', 'overdrawn', '250'],
    ['total', 'Total', 'below zero', '250'],
    ['credit_card', 'Credit card', 'in credit', '250'],
    ['credit_card', 'Credit card', 'in credit', '-250'],
  ])('store a negative %s amount for "%s %s" and the text %s', async (id, name, signLabel, text) => {
    const adapters = await renderForm({ ledger: createLedger({}, { accounts: { [id]: {} } }) });

    await typeText(`${name} balance`, text);
    await pressControl('checkbox', `${name} ${signLabel}`);
    await pressButton('Save');

    expect(readLatestEntry(adapters).balances[id].amount).toBe(-250_00);
  });

  test('are set by a minus typed into a checking field', async () => {
    await renderForm();

    await typeText('Checking balance', '-250');

    expect(screen.getByRole('checkbox', { name: 'Checking overdrawn' })).toBeChecked();
  });

  test('store a withdrawal as negative paidIn', async () => {
    const adapters = await renderForm();

    await pressButton(/Switch to withdrawn$/);
    await typeFields({ 'Investment balance': '800', 'Investment withdrawn': '200' });
    await pressButton('Save');

    expect(readLatestEntry(adapters).balances.investment.paidIn).toBe(-200_00);
  });
});

describe('typing', () => {
  test('updates net worth, which includes carried balances', async () => {
    await renderForm();

    await typeText('Debt balance', '400');

    expect(screen.getByLabelText('Net worth, 3 carried over: 2,300 US dollars')).toBeVisible();
  });

  test('flags a field that is left blank as carried', async () => {
    await renderForm();

    await typeText('Checking balance', '');

    expect(screen.getByText('Carried over from December')).toBeVisible();
  });

  test('is replaced by one tap for an unchanged balance', async () => {
    await renderForm();

    await pressButton('Debt: same as December');

    expect(getInput('Debt balance')).toHaveDisplayValue('500');
  });

  test.each([
    ['20000', /ten times December/],
    ['200', /a tenth of December/],
  ])('shows a typo warning for %s after 2000', async (text, expectedQuestion) => {
    await renderForm();

    await typeText('Checking balance', text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedQuestion);
  });

  test('shows a sign warning for a positive total after a negative one', async () => {
    await renderForm({ ledger: createLedger({ '2026-12': { total: -5000_00 } }) });

    await typeText('Total balance', '4700');

    expect(screen.getByRole('alert')).toHaveTextContent(/^December was below zero/);
  });

  test('debounces the typo warning of the focused field', async () => {
    await renderForm();

    fireEvent.changeText(getInput('Checking balance'), '2');
    await advanceTimers(500);
    expect(screen.queryByRole('alert')).toBeNull();

    await advanceTimers(1000);
    expect(screen.getByRole('alert')).toBeVisible();
  });

  test('moves to the next field on the return key', async () => {
    const adapters = await renderForm();

    fireEvent(getInput('Investment paid in'), 'submitEditing');
    await advanceTimers();

    expect(getFocusedLabel(adapters)).toBe('Credit card balance');
  });

  test.each(['Checking balance', 'Investment balance', 'Investment paid in'])(
    'into %s renders no other field',
    async (label) => {
      const fieldSpy = jest.spyOn(amountFieldModule, 'AmountField');
      await renderForm();
      fieldSpy.mockClear();

      for (const text of ['2', '21']) {
        fireEvent.changeText(getInput(label), text);
        await advanceTimers();
      }

      expect(new Set(fieldSpy.mock.calls.map(([props]) => props.label))).toEqual(new Set([label]));
    },
  );
});
