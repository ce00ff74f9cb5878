import fc from 'fast-check';

import { createGoal, createLedger } from '@/dev/ledgers/createLedger';

import { hasMarketValue, toSignedAmount } from './account';
import { calculateMonthStats } from './calculateMonthStats';
import { addMonths } from './month';

const KINDS = ['checking', 'savings', 'investment', 'property', 'credit_card', 'debt'] as const;
const amountArbitrary = fc.integer({ min: 10_000_00, max: 900_000_00 });
const monthArbitrary = fc.integer({ min: 0, max: 36 }).map((offset) => addMonths('2024-01', offset));

/** Generates a ledger with gaps and a redeemed goal. Only `requiredKinds` have a balance in every entry. */
function createLedgerArbitrary(requiredKinds) {
  const balanceArbitraries = KINDS.map((kind) => [
    kind,
    fc.record({
      amount: amountArbitrary,
      paidIn: hasMarketValue(kind) ? fc.option(amountArbitrary) : fc.constant(null),
    }),
  ]);
  const balancesArbitrary = fc.record(Object.fromEntries(balanceArbitraries), {
    requiredKeys: requiredKinds,
  });
  return fc
    .tuple(fc.dictionary(monthArbitrary, balancesArbitrary, { minKeys: 2 }), amountArbitrary, monthArbitrary)
    .map(([table, redeemedAmount, redeemedMonth]) => {
      const goal = createGoal('car', {
        target: 1,
        startMonth: '2024-01',
        state: 'redeemed',
        redeemedAmount,
        redeemedMonth,
      });
      return createLedger(table, { goals: [goal] });
    });
}

/** Adds `amount` of net worth to one account from `firstIndex` on, as one side of a transfer. */
function moveAmount(ledger, kind, firstIndex, amount) {
  const balances = ledger.entries.slice(firstIndex).map((entry) => entry.balances[kind]);
  for (const balance of balances) balance.amount += toSignedAmount(kind, amount);
  if (hasMarketValue(kind)) balances[0].paidIn = (balances[0].paidIn ?? 0) + amount;
}

function getAdjustedSavings(ledger) {
  return calculateMonthStats(ledger).map((stat) => stat.adjustedSaving);
}

test('change equals the sum of its parts', () => {
  fc.assert(
    fc.property(createLedgerArbitrary(['checking']), (ledger) => {
      for (const stat of calculateMonthStats(ledger).slice(1)) {
        expect(stat.adjustedSaving + stat.marketEffect + stat.openingBalance - stat.redeemedSpend).toBe(
          stat.change,
        );
      }
    }),
  );
});

test('a transfer between tracked accounts never changes saving', () => {
  const transferArbitrary = fc.record({
    source: fc.constantFrom(...KINDS),
    destination: fc.constantFrom(...KINDS),
    amount: fc.integer({ min: 1, max: 10_000_00 }),
    entrySeed: fc.nat(),
  });
  fc.assert(
    fc.property(createLedgerArbitrary(KINDS), transferArbitrary, (ledger, transfer) => {
      const expectedSavings = getAdjustedSavings(ledger);
      const entryIndex = transfer.entrySeed % ledger.entries.length;

      moveAmount(ledger, transfer.source, entryIndex, -transfer.amount);
      moveAmount(ledger, transfer.destination, entryIndex, transfer.amount);

      expect(getAdjustedSavings(ledger)).toEqual(expectedSavings);
    }),
  );
});

test('divides saving across a gap by its months for the share of income', () => {
  const ledger = createLedger(
    { '2026-01': { total: 1000_00 }, '2026-04': { total: 1900_00 } },
    { entries: { '2026-04': { netIncome: 3000_00 } } },
  );

  expect(calculateMonthStats(ledger)[1].savedPctOfIncome).toBe(10);
});

test('counts the paid-in part of a preexisting first balance as saving', () => {
  const ledger = createLedger({
    '2026-01': { checking: 1000_00 },
    '2026-02': { checking: 1100_00, investment: { amount: 5000_00, paidIn: 200_00 } },
  });

  expect(calculateMonthStats(ledger)[1]).toMatchObject({ openingBalance: 4800_00, adjustedSaving: 300_00 });
});

test('lists an investment whose paid-in amount is empty', () => {
  const ledger = createLedger({ '2026-01': { investment: 1000_00 }, '2026-02': { investment: 1100_00 } });

  expect(calculateMonthStats(ledger).map((stat) => stat.emptyPaidInAccountIds)).toEqual([[], ['investment']]);
});
