import { createLedger } from '@/dev/ledgers/createLedger';
import { recordMonth } from '@/test/support/entryActions';
import { REACHED_GOAL } from '@/test/support/goalLedgers';
import { renderApp, restartApp } from '@/test/support/renderApp';
import { expectEarlierMonthsUnchanged, expectSteadyRate } from '@/test/support/steadySaver';
import { pressButton, pressControl } from '@/test/support/userActions';

const ledger = createLedger(
  {
    '2026-09': { checking: 1000_00, debt: 2000_00 },
    '2026-10': { checking: 1300_00, debt: 2000_00 },
    '2026-11': { checking: 1600_00, debt: 2000_00 },
    '2026-12': { checking: 1900_00, debt: 2000_00 },
  },
  { goals: [REACHED_GOAL] },
);

async function openRedemptionForm() {
  await pressButton(/^Bike/);
  await pressButton('Mark redeemed');
}

test('redeeming a goal keeps the rate', async () => {
  const adapters = await renderApp({ ledger });

  await openRedemptionForm();
  await pressButton('Save');
  await recordMonth('2027-01', { 'Checking balance': '1600' });

  await expectSteadyRate(adapters);
  expectEarlierMonthsUnchanged(adapters, ledger, '2027-01');
});

test('redeeming a goal after this month was recorded keeps the rate', async () => {
  const adapters = await renderApp({ ledger });
  await recordMonth('2027-01', { 'Checking balance': '2200' });

  await openRedemptionForm();
  await pressControl('radio', /^No, February/);
  await pressButton('Save');
  adapters.clock.now = new Date(2027, 1, 8, 10);
  await restartApp(adapters);
  await recordMonth('2027-02', { 'Checking balance': '1900' });

  await expectSteadyRate(adapters);
  expectEarlierMonthsUnchanged(adapters, ledger, '2027-01');
});

test('redeeming a goal into a tracked debt keeps the rate', async () => {
  const adapters = await renderApp({ ledger });

  await openRedemptionForm();
  await pressControl('radio', /^Into something tracked here/);
  await pressButton('Save');
  await recordMonth('2027-01', { 'Checking balance': '1600', 'Debt balance': '1400' });

  await expectSteadyRate(adapters);
  expectEarlierMonthsUnchanged(adapters, ledger, '2027-01');
});
