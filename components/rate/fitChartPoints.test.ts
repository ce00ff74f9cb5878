import { createLedger } from '@/dev/ledgers/createLedger';
import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { fitSavingsRate } from '@/lib/domain/fitSavingsRate';

import { listFitPoints } from './fitChartPoints';

test('returns the least-squares values at the first and last entry', () => {
  const monthStats = calculateMonthStats(
    createLedger({
      '2026-01': { total: 1000_00 },
      '2026-02': { total: 1200_00 },
      '2026-03': { total: 1500_00 },
      '2026-04': { total: 1900_00 },
    }),
  );

  expect(listFitPoints(monthStats, fitSavingsRate(monthStats).rate)).toEqual([
    { month: '2026-01', value: -50_00 },
    { month: '2026-04', value: 850_00 },
  ]);
});
