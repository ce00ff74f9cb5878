import fc from 'fast-check';

import { createGoal, createLedger } from '@/dev/ledgers/createLedger';
import { createRandomLedger } from '@/dev/ledgers/createRandomLedger';

import { calculateMonthStats } from './calculateMonthStats';
import { listHistoryYears } from './listHistoryYears';

function listItems(entryMonths, currentMonth, goals = []) {
  const ledger = createLedger(Object.fromEntries(entryMonths.map((month) => [month, { total: 100_00 }])));
  return listHistoryYears(calculateMonthStats(ledger), goals, currentMonth).flatMap((year) => year.items);
}

const listGaps = (entryMonths, currentMonth) =>
  listItems(entryMonths, currentMonth).filter((item) => item.type === 'gap');

test('lists each month of a gap of three months, newest first', () => {
  const gaps = listGaps(['2025-10', '2026-02'], '2026-02');

  expect(gaps.map((gap) => gap.month)).toEqual(['2026-01', '2025-12', '2025-11']);
});

test('collapses a gap of four months', () => {
  expect(listGaps(['2025-10', '2026-03'], '2026-03')).toEqual([
    { type: 'gap', month: '2026-02', monthCount: 4 },
  ]);
});

test('counts past months after the latest entry as gaps, but not the current month', () => {
  expect(listGaps(['2026-01'], '2026-03')).toEqual([{ type: 'gap', month: '2026-02', monthCount: 1 }]);
});

test('assigns a goal that was redeemed in a gap to the next entry', () => {
  const goal = createGoal('trip', { target: 100_00, startMonth: '2025-01', redeemedMonth: '2026-02' });

  const [march, , january] = listItems(['2026-01', '2026-03'], '2026-03', [goal]);

  expect([january.redeemedGoals, march.redeemedGoals]).toEqual([[], [goal]]);
});

test('the parts of each year sum to its difference in net worth, with any gaps', () => {
  const ledger = createRandomLedger({ accountCount: 6, monthCount: 48, goalCount: 0 }, '2026-12', 1);
  fc.assert(
    fc.property(fc.subarray(ledger.entries, { minLength: 2 }), (entries) => {
      const monthStats = calculateMonthStats({ ...ledger, entries });
      const getNetWorth = (month) => monthStats.findLast((stat) => stat.month <= month).netWorth;

      const summarizedYears = listHistoryYears(monthStats, [], '2027-01').filter(({ summary }) => summary);

      expect(summarizedYears).not.toHaveLength(0);
      for (const { year, summary } of summarizedYears) {
        const { saving, marketEffect, goalEffect, openingBalance, baseMonth } = summary;
        expect(saving + marketEffect + goalEffect + openingBalance).toBe(
          getNetWorth(`${year}-12`) - getNetWorth(baseMonth),
        );
      }
    }),
  );
});
