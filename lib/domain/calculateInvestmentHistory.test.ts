import { sum } from 'd3-array';
import fc from 'fast-check';

import { createLedger } from '@/dev/ledgers/createLedger';
import { createLedgerArbitrary } from '@/test/support/createLedgerArbitrary';

import { calculateInvestmentHistory } from './calculateInvestmentHistory';
import { calculateMonthStats } from './calculateMonthStats';

const ledgerArbitrary = createLedgerArbitrary(['investment', 'property']);

const getLatestStat = ({ accounts, entries }) =>
  calculateInvestmentHistory(accounts.slice(0, 1), entries).at(-1);

test('start, paid in and market effect add up to the value, also with archived accounts', () => {
  fc.assert(
    fc.property(ledgerArbitrary, ({ accounts, entries }) => {
      for (const { value, startValue, paidIn, marketEffect } of calculateInvestmentHistory(
        accounts,
        entries,
      )) {
        expect(startValue + paidIn + marketEffect).toBe(value);
      }
    }),
  );
});

test('value and market effect agree with the month statistics', () => {
  fc.assert(
    fc.property(ledgerArbitrary, (ledger) => {
      const expected = calculateMonthStats(ledger).map(({ month, netWorth }, index, monthStats) => ({
        month,
        value: netWorth,
        marketEffect: sum(monthStats.slice(0, index + 1), (stat) => stat.marketEffect),
      }));

      expect(calculateInvestmentHistory(ledger.accounts, ledger.entries)).toMatchObject(expected);
    }),
  );
});

test('excludes the paid-in part of a first balance from the start value', () => {
  const ledger = createLedger({ '2026-01': { investment: { amount: 1000_00, paidIn: 200_00 } } });

  expect(getLatestStat(ledger)).toMatchObject({ startValue: 800_00, paidIn: 200_00 });
});

test('never starts below zero', () => {
  const ledger = createLedger({ '2026-01': { investment: { amount: 990_00, paidIn: 1000_00 } } });

  expect(getLatestStat(ledger)).toMatchObject({ startValue: 0, paidIn: 990_00 });
});

test('counts the remaining value of an archived account as withdrawn', () => {
  const ledger = createLedger(
    { '2026-01': { investment: 1000_00 }, '2026-02': { checking: 1000_00 } },
    { accounts: { investment: { archivedFromMonth: '2026-02' } } },
  );

  expect(getLatestStat(ledger)).toMatchObject({ value: 0, paidIn: -1000_00, marketEffect: 0 });
});
