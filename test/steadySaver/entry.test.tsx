import { createLedger } from '@/dev/ledgers/createLedger';
import { recordMonth, typeFields } from '@/test/support/entryActions';
import { readStoredState, renderApp } from '@/test/support/renderApp';
import { expectEarlierMonthsUnchanged, expectSteadyRate } from '@/test/support/steadySaver';
import { pressButton, pressControl } from '@/test/support/userActions';

/** Each month 100 stays in checking and 200 goes into an investment whose price moves. */
const INVESTOR_TABLE = {
  '2026-06': { checking: 1000_00, investment: 5000_00 },
  '2026-07': { checking: 1100_00, investment: { amount: 5350_00, paidIn: 200_00 } },
  '2026-08': { checking: 1200_00, investment: { amount: 5410_00, paidIn: 200_00 } },
  '2026-09': { checking: 1300_00, investment: { amount: 5700_00, paidIn: 200_00 } },
};

test('converting the total', async () => {
  const ledger = createLedger({
    '2026-09': { total: 5000_00 },
    '2026-10': { total: 5300_00 },
    '2026-11': { total: 5600_00 },
    '2026-12': { total: 5900_00 },
  });
  const adapters = await renderApp({ ledger, url: '/convert' });

  for (const name of ['Checking', 'Investments', 'Pension', 'Loan']) await pressControl('checkbox', name);
  await pressButton('Continue');
  await typeFields({
    'Checking balance': '2700',
    'Investments balance': '4000',
    'Pension balance': '25000',
    'Loan balance': '500',
  });
  await pressControl('checkbox', 'Pension was in my total');
  await pressButton('Save');

  expect(readStoredState(adapters).ledger.entries).toHaveLength(5);
  await expectSteadyRate(adapters);
  expectEarlierMonthsUnchanged(adapters, ledger, '2027-01');
});

test("backfilling past an account's opening", async () => {
  const ledger = createLedger({
    '2026-11': { checking: 1300_00, savings: 1000_00 },
    '2026-12': { checking: 1600_00, savings: 1000_00 },
  });
  const adapters = await renderApp({ ledger });

  await recordMonth('2026-10', { 'Checking balance': '2000' });
  await pressButton('No, it came later');
  await recordMonth('2026-09', { 'Checking balance': '1700' });

  await expectSteadyRate(adapters);
  expect(readStoredState(adapters).ledger.entries.slice(2)).toEqual(ledger.entries);
});

test('backfilling without the statement of an older account', async () => {
  const ledger = createLedger({
    '2026-10': { checking: 1300_00, savings: 9000_00 },
    '2026-11': { checking: 1600_00, savings: 9000_00 },
    '2026-12': { checking: 1900_00, savings: 9000_00 },
  });
  const adapters = await renderApp({ ledger });

  await recordMonth('2026-09', { 'Checking balance': '1000' });
  await pressButton('Yes, I already had it');

  await expectSteadyRate(adapters);
});

test("backfilling oldest first across an account's opening", async () => {
  const adapters = await renderApp({ ledger: createLedger({}, { accounts: { checking: {}, savings: {} } }) });

  await recordMonth('2026-09', { 'Checking balance': '1700' });
  await recordMonth('2026-10', { 'Checking balance': '2000' });
  await recordMonth('2026-11', { 'Checking balance': '1300', 'Savings balance': '1000' });
  await pressButton('No, it came later');
  await recordMonth('2026-12', { 'Checking balance': '1600', 'Savings balance': '1000' });

  await expectSteadyRate(adapters);
});

test('skipping three months while paying in', async () => {
  const ledger = createLedger(INVESTOR_TABLE);
  const adapters = await renderApp({ ledger });

  await recordMonth('2027-01', {
    'Checking balance': '1700',
    'Investment balance': '6950',
    'Investment paid in': '800',
  });

  expect(readStoredState(adapters).ledger.entries).toHaveLength(5);
  await expectSteadyRate(adapters);
  expectEarlierMonthsUnchanged(adapters, ledger, '2027-01');
});

test('filling a gap in which money was paid in', async () => {
  const ledger = createLedger({
    ...INVESTOR_TABLE,
    '2027-01': { checking: 1700_00, investment: { amount: 6950_00, paidIn: 800_00 } },
  });
  const adapters = await renderApp({ ledger });

  await recordMonth('2026-10', {
    'Checking balance': '1400',
    'Investment balance': '5820',
    'Investment paid in': '200',
  });

  expect(readStoredState(adapters).ledger.entries).toHaveLength(6);
  await expectSteadyRate(adapters);
  expectEarlierMonthsUnchanged(adapters, ledger, '2026-10');
});
