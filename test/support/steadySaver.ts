import { screen } from '@testing-library/react-native';

import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import type { Ledger, Month } from '@/lib/domain/schema';

import type { TestAdapters } from './createTestAdapters';
import { readStoredState, restartApp } from './renderApp';

/** Restarts the app and expects Home to show a rate of exactly 300 a month. */
export async function expectSteadyRate(adapters: TestAdapters) {
  await restartApp(adapters);
  const name = 'Saving per month: 300 US dollars, likely between 300 US dollars and 300 US dollars per month';
  expect(screen.getByRole('button', { name })).toBeVisible();
}

/** Expects the stored months before `changedMonth` to have the figures that they have in `initialLedger`. */
export function expectEarlierMonthsUnchanged(
  adapters: TestAdapters,
  initialLedger: Ledger,
  changedMonth: Month,
) {
  const getEarlierStats = (ledger: Ledger) =>
    calculateMonthStats(ledger).filter(({ month }) => month < changedMonth);
  expect(getEarlierStats(readStoredState(adapters).ledger)).toEqual(getEarlierStats(initialLedger));
}
