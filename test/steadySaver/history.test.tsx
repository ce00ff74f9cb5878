import { createLedger } from '@/dev/ledgers/createLedger';
import { recordMonth } from '@/test/support/entryActions';
import { removeMonth } from '@/test/support/historyActions';
import { renderApp, restartApp } from '@/test/support/renderApp';
import { expectEarlierMonthsUnchanged, expectSteadyRate } from '@/test/support/steadySaver';
import { pressButton } from '@/test/support/userActions';

test('removing a month and keeping its paid-in amount leaves the rate at 300', async () => {
  const ledger = createLedger({
    '2026-08': { checking: 1000_00, investment: 5000_00 },
    '2026-09': { checking: 1100_00, investment: { amount: 5320_00, paidIn: 200_00 } },
    '2026-10': { checking: 1200_00, investment: { amount: 5410_00, paidIn: 200_00 } },
    '2026-11': { checking: 1300_00, investment: { amount: 5900_00, paidIn: 200_00 } },
    '2026-12': { checking: 1400_00, investment: { amount: 6050_00, paidIn: 200_00 } },
  });
  const adapters = await renderApp({ ledger, url: '/history' });

  await removeMonth('October 2026');
  await pressButton('Keep it');

  await expectSteadyRate(adapters);
  expectEarlierMonthsUnchanged(adapters, ledger, '2026-10');
});

test('removing the month of a house sale leaves the rate at 300', async () => {
  const ledger = createLedger(
    {
      '2026-08': { checking: 1000_00, property: 200_000_00 },
      '2026-09': { checking: 1300_00, property: 200_000_00 },
      '2026-10': { checking: 251_600_00, property: { amount: 0, paidIn: -250_000_00 } },
      '2026-11': { checking: 251_900_00 },
      '2026-12': { checking: 252_200_00 },
    },
    { accounts: { property: { archivedFromMonth: '2026-11' } } },
  );
  const adapters = await renderApp({ ledger, url: '/history' });

  await removeMonth('October 2026');

  await expectSteadyRate(adapters);
  expectEarlierMonthsUnchanged(adapters, ledger, '2026-10');
});

test('removing a sale in the latest month and recording that month again leaves the rate at 300', async () => {
  const ledger = createLedger(
    {
      '2026-09': { checking: 1000_00, property: 300_000_00 },
      '2026-10': { checking: 1300_00, property: 300_000_00 },
      '2026-11': { checking: 321_600_00, property: { amount: 0, paidIn: -320_000_00 } },
    },
    { accounts: { property: { archivedFromMonth: '2026-12' } } },
  );
  const adapters = await renderApp({ ledger, url: '/history' });

  await removeMonth('November 2026');
  await recordMonth('2026-11', { 'Checking balance': '1600', 'Property balance': '300000' });
  await recordMonth('2026-12', { 'Checking balance': '1900' });

  await expectSteadyRate(adapters);
});

test('removing the month with the 0 balance of a reopened account leaves the rate at 300', async () => {
  const ledger = createLedger(
    {
      '2026-08': { checking: 1000_00, savings: 5000_00 },
      '2026-09': { checking: 1300_00, savings: 5000_00 },
      '2026-10': { checking: 6600_00 },
      '2026-11': { checking: 6900_00 },
      '2026-12': { checking: 7200_00 },
    },
    { accounts: { savings: { archivedFromMonth: '2026-10' } } },
  );
  const adapters = await renderApp({ ledger, url: '/account/savings' });
  await pressButton('Reopen account');
  await restartApp(adapters, '/history');

  await removeMonth('October 2026');

  await expectSteadyRate(adapters);
});
