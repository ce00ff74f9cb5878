import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { recordMonth } from '@/test/support/entryActions';
import { renderApp, restartApp } from '@/test/support/renderApp';

test('check 4: a market effect shows in Investments and is excluded from adjusted saving', async () => {
  const adapters = await renderApp({ ledger: createLedger({ '2026-12': { investment: 1000_00 } }) });

  await recordMonth('2027-01', { 'Investment balance': '1250', 'Investment paid in': '200' });

  await restartApp(adapters, '/investments');
  expect(screen.getByLabelText('Price effect: plus 50 US dollars')).toBeVisible();
  await restartApp(adapters, '/rate');
  expect(screen.getByLabelText(/^January 2027.*adjusted saving plus 200 US dollars/)).toBeVisible();
});
