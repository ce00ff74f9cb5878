import fc from 'fast-check';

import { createLedger } from '@/dev/ledgers/createLedger';
import { allowsNegativeAmount, hasMarketValue } from '@/lib/domain/account';
import { addMonths } from '@/lib/domain/month';
import type { AccountKind } from '@/lib/domain/schema';

const getMonth = (index: number) => addMonths('2026-01', index);

function createAccountArbitrary(kind: AccountKind) {
  const balance = fc.record({
    amount: fc.integer({ min: allowsNegativeAmount(kind) ? -5000_00 : 0, max: 5000_00 }),
    paidIn: hasMarketValue(kind) ? fc.option(fc.integer({ min: -900_00, max: 900_00 })) : fc.constant(null),
  });
  return fc.record({
    kind: fc.constant(kind),
    isPreexisting: fc.boolean(),
    balances: fc.array(fc.option(balance), { maxLength: 8 }),
    monthsUntilArchived: fc.option(fc.nat(2), { freq: 2 }),
  });
}

/** Generates valid ledgers of `kinds` with gaps, carried balances and archived accounts. */
export function createLedgerArbitrary(kinds: readonly AccountKind[]) {
  const accountArbitrary = fc.constantFrom(...kinds).chain(createAccountArbitrary);
  return fc.array(accountArbitrary, { minLength: 1, maxLength: 4 }).map((samples) => {
    const table = {};
    const accounts = {};
    samples.forEach(({ balances, monthsUntilArchived, ...fields }, accountIndex) => {
      const id = `account_${accountIndex}`;
      const archivedFromMonth =
        monthsUntilArchived === null ? null : getMonth(balances.length + monthsUntilArchived);
      accounts[id] = { ...fields, archivedFromMonth };
      balances.forEach((balance, monthIndex) => {
        const month = getMonth(monthIndex);
        if (balance) table[month] = { ...table[month], [id]: balance };
      });
    });
    return createLedger(table, { accounts });
  });
}
