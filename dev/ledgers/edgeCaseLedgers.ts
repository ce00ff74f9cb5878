import { range } from 'd3-array';

import { MAX_AMOUNT_CENTS, MAX_NOTE_LENGTH } from '@/constants/limits';
import { addMonths } from '@/lib/domain/month';
import type { Ledger, Month } from '@/lib/domain/schema';

import { createGoal, createLedger, type BalanceTable } from './createLedger';

/** Creates the balances of the six months before `currentMonth`; `age` is 1 for the latest of them. */
function createRecentTable(
  currentMonth: Month,
  getBalances: (age: number) => BalanceTable[Month],
): BalanceTable {
  return Object.fromEntries(range(1, 7).map((age) => [addMonths(currentMonth, -age), getBalances(age)]));
}

/** A single total that grows by 300 a month. */
export function createTotalLedger(currentMonth: Month): Ledger {
  return createLedger(createRecentTable(currentMonth, (age) => ({ total: 7100_00 - age * 300_00 })));
}

/** Net worth and the savings rate are both below zero. */
export function createNegativeLedger(currentMonth: Month): Ledger {
  const table = createRecentTable(currentMonth, (age) => ({
    checking: age * 310_00 - 550_40 + (age % 2) * 90_00,
    savings: 2400_00,
    credit_card: 1480_00 - age * 120_00,
    debt: 2000_00 + age * 60_00,
  }));
  return createLedger(table, {
    accounts: { debt: { name: 'Car loan' } },
    goals: [createGoal('buffer', { target: 1000_00, startMonth: addMonths(currentMonth, -4) })],
  });
}

/** The longest names, note and amounts that the app accepts. */
export function createExtremeLedger(currentMonth: Month): Ledger {
  const startMonth = addMonths(currentMonth, -5);
  const lastMonth = addMonths(currentMonth, -1);
  const table = createRecentTable(currentMonth, (age) => ({
    checking: MAX_AMOUNT_CENTS - (age - 1) ** 2 * 31_234_567_890_12,
    investment: { amount: MAX_AMOUNT_CENTS - age * 123_456_789_012_34, paidIn: 11_111_111_111_11 },
    debt: MAX_AMOUNT_CENTS,
    ...(age > 1 && { property: 350_000_00 }),
  }));
  return createLedger(table, {
    accounts: {
      checking: { name: 'Joint household account for bills & rent' },
      investment: { name: 'Weltaktienindexfondssparplanvermögen2040' },
      debt: { name: 'Mortgage on the house by the lake (2031)' },
    },
    entries: {
      [lastMonth]: { note: 'Sold the car and paid for the roof. '.repeat(6).slice(0, MAX_NOTE_LENGTH) },
    },
    goals: [
      createGoal('sabbatical', {
        name: 'A year off to sail around all of Iceland',
        target: MAX_AMOUNT_CENTS,
        startMonth,
      }),
      createGoal('renovation', {
        name: 'Renovating the kitchen and the bathrooms',
        target: 123_456_789_012_34,
        startMonth,
        state: 'redeemed',
        reachedMonth: startMonth,
        redeemedAmount: 123_456_789_012_34,
        redeemedMonth: lastMonth,
      }),
    ],
  });
}
