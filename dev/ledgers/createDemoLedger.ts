import { markReachedGoals } from '@/lib/domain/markReachedGoals';
import { addMonths } from '@/lib/domain/month';
import type { Ledger, Month, MonthEntry } from '@/lib/domain/schema';

import { createGoal, createLedger, type BalanceTable } from './createLedger';

/** Months before the current one, then checking, savings, investment, credit card and debt in whole units. */
const DEMO_ROWS = [
  [18, 1840, 4100, 9400, 420, 9800],
  [17, 1995, 4350, 9310, 365, 9660],
  [16, 1760, 4600, 9345, 410, 9520],
  [15, 1905, 4750, 9760, 388, 9380],
  [14, 1830, 4900, 9850, 520, 9240],
  [13, 1710, 5000, 9820, 640, 9100],
  [12, 1955, 6150, 10140, 455, 8960],
  [11, 2080, 6350, 10290, 372, 8820],
  [10, 1990, 6450, 10380, 430, 8680],
  [9, 2045, 6600, 10520, 465, 8540],
  [8, 1970, 6700, 10740, 498, 8400],
  [7, 2130, 6850, 11310, 402, 8260],
  [6, 2015, 7000, 11720, 438, 8120],
  [5, 1880, 6550, 12135, 447, 7980],
  [3, 2070, 6600, 12806, 491, 7700],
  [2, 2196, 6750, 13297, 515, 7560],
  [1, 2396, 6850, 13895, 382, 7420],
] as const;

const NOTES_BY_AGE: Record<number, string> = { 12: 'Moved the old savings over', 7: 'Tax refund' };
const OLD_SAVINGS_CLOSING_AGE = 12;

/** Creates an invented history that ends in the month before `currentMonth` and fills every screen. */
export function createDemoLedger(currentMonth: Month): Ledger {
  const getMonth = (age: number): Month => addMonths(currentMonth, -age);
  const table: BalanceTable = {};
  const entries: Record<Month, Partial<MonthEntry>> = {};
  let previousAge: number | null = null;

  for (const [age, checking, savings, investment, creditCard, debt] of DEMO_ROWS) {
    const paidIn = previousAge === null ? null : (previousAge - age) * 200_00;
    table[getMonth(age)] = {
      checking: checking * 100,
      savings: savings * 100,
      investment: { amount: investment * 100, paidIn },
      credit_card: creditCard * 100,
      debt: debt * 100,
      ...(age > OLD_SAVINGS_CLOSING_AGE && { old_savings: 1200_00 }),
    };
    entries[getMonth(age)] = { netIncome: 3400_00, note: NOTES_BY_AGE[age] ?? '' };
    previousAge = age;
  }

  return markReachedGoals(
    createLedger(table, {
      entries,
      accounts: {
        checking: { name: 'Everyday' },
        savings: { name: 'Rainy day' },
        investment: { name: 'Index fund' },
        debt: { name: 'Student loan' },
        old_savings: { kind: 'savings', archivedFromMonth: getMonth(OLD_SAVINGS_CLOSING_AGE) },
      },
      goals: [
        createGoal('emergency_fund', { target: 6000_00, startMonth: getMonth(6) }),
        createGoal('japan_trip', { target: 3500_00, startMonth: getMonth(2) }),
        createGoal('new_bike', { target: 900_00, startMonth: getMonth(12) }),
        createGoal('laptop', {
          target: 1200_00,
          startMonth: getMonth(9),
          state: 'redeemed',
          reachedMonth: getMonth(7),
          redeemedAmount: 1200_00,
          redeemedMonth: getMonth(5),
        }),
      ],
    }),
  );
}
