import { screen } from '@testing-library/react-native';

import { createLedger } from '@/dev/ledgers/createLedger';
import { removeMonth } from '@/test/support/historyActions';
import { renderApp } from '@/test/support/renderApp';
import { openTab } from '@/test/support/userActions';

test('check 9: removing the middle of five months leaves a gap and recomputes the statistics', async () => {
  const ledger = createLedger({
    '2026-08': { total: 1000_00 },
    '2026-09': { total: 1300_00 },
    '2026-10': { total: 5000_00 },
    '2026-11': { total: 1900_00 },
    '2026-12': { total: 2200_00 },
  });
  await renderApp({ ledger });
  await openTab('History');

  await removeMonth('October 2026');

  expect(screen.getByText('You have recorded 4 months since August 2026.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'October 2026, No entry' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^November 2026, .* a change of plus 600 US/ })).toBeVisible();
  await openTab('Home');
  expect(screen.getByText('likely $300 to $300')).toBeVisible();
});
