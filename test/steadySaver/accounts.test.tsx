import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { recordMonth, typeFields } from '@/test/support/entryActions';
import { renderApp } from '@/test/support/renderApp';
import { expectEarlierMonthsUnchanged, expectSteadyRate } from '@/test/support/steadySaver';
import { pressButton, pressControl, typeText } from '@/test/support/userActions';

/** Checking grows by 300 a month to 50,900 in December; `otherBalances` stay constant. */
function createSteadyLedger(otherBalances = {}) {
  const months = ['2026-09', '2026-10', '2026-11', '2026-12'];
  return createLedger(
    Object.fromEntries(
      months.map((month, index) => [month, { checking: 50_000_00 + index * 300_00, ...otherBalances }]),
    ),
  );
}

async function addAccount(name, kindLabel, originLabel) {
  await pressButton('Add account');
  await typeText('Name', name);
  await pressControl('radio', kindLabel);
  await pressControl('radio', originLabel);
  await pressButton('Save account');
}

async function expectSteadyJanuary(adapters, initialLedger, netWorthText) {
  await expectSteadyRate(adapters);
  expect(screen.getByLabelText(new RegExp(`^Net worth, January: ${netWorthText} US dollars`))).toBeVisible();
  expectEarlierMonthsUnchanged(adapters, initialLedger, '2027-01');
}

test('adding an old pension keeps the rate', async () => {
  const ledger = createSteadyLedger();
  const adapters = await renderApp({ ledger, url: '/accounts' });

  await addAccount('Pension', 'Investment', /^I already had it/);
  await recordMonth('2027-01', { 'Checking balance': '51200', 'Pension balance': '20000' });

  await expectSteadyJanuary(adapters, ledger, '71,200');
});

test('opening an account by transfer keeps the rate', async () => {
  const ledger = createSteadyLedger();
  const adapters = await renderApp({ ledger, url: '/accounts' });

  await addAccount('Rainy day', 'Savings', /^It is new/);
  await recordMonth('2027-01', { 'Checking balance': '46200', 'Rainy day balance': '5000' });

  await expectSteadyJanuary(adapters, ledger, '51,200');
});

test('selling a house at a gain keeps the rate', async () => {
  const ledger = createSteadyLedger({ property: 300_000_00 });
  const adapters = await renderApp({ ledger, url: '/account/property' });

  await pressButton('Account options');
  await pressButton('Archive account');
  await pressButton('Record the sale');
  await typeFields({ 'Checking balance': '371200', 'Property withdrawn': '320000' });
  await pressButton(/^Save/);

  await expectSteadyJanuary(adapters, ledger, '371,200');
});

test('reopening an account keeps the rate', async () => {
  const ledger = createLedger(
    {
      '2026-09': { checking: 1000_00, savings: 2000_00 },
      '2026-10': { checking: 1300_00, savings: 2000_00 },
      '2026-11': { checking: 1600_00, savings: 2000_00 },
      '2026-12': { checking: 3900_00 },
    },
    { accounts: { savings: { archivedFromMonth: '2026-12' } } },
  );
  const adapters = await renderApp({ ledger, url: '/account/savings' });

  await pressButton('Reopen account');
  await recordMonth('2027-01', { 'Checking balance': '3700', 'Savings balance': '500' });

  await expectSteadyJanuary(adapters, ledger, '4,200');
});

test('buying a house with a mortgage keeps the rate', async () => {
  const ledger = createSteadyLedger();
  const adapters = await renderApp({ ledger, url: '/accounts' });

  await addAccount('House', 'Property', /^It is new/);
  await addAccount('Mortgage', 'Debt', /^It is new/);
  await recordMonth('2027-01', {
    'Checking balance': '11200',
    'House balance': '300000',
    'Mortgage balance': '260000',
  });

  await expectSteadyJanuary(adapters, ledger, '51,200');
});
