import { range } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';

import { ACCOUNT_KINDS, SELECTABLE_ACCOUNT_KINDS } from '@/constants/accountKinds';
import { hasMarketValue, toSignedAmount } from '@/lib/domain/account';
import { markReachedGoals } from '@/lib/domain/markReachedGoals';
import { addMonths } from '@/lib/domain/month';
import type { Balance, Ledger, Month } from '@/lib/domain/schema';

import { createAccount, createEntry, createGoal } from './createLedger';

export type LedgerSize = { accountCount: number; monthCount: number; goalCount: number };

export const LEDGER_SIZES = {
  typical: { accountCount: 10, monthCount: 120, goalCount: 3 },
  large: { accountCount: 40, monthCount: 300, goalCount: 30 },
} satisfies Record<string, LedgerSize>;

/** Creates a ledger of random walks that ends in `lastMonth`. Its ids have the length of real ones. */
export function createRandomLedger(
  { accountCount, monthCount, goalCount }: LedgerSize,
  lastMonth: Month,
  seed: number,
): Ledger {
  const createGenerator = randomInt.source(randomLcg(seed));
  const drawInteger = (min: number, max: number): number => createGenerator(min, max)();
  const createId = (): string =>
    range(36)
      .map(() => drawInteger(0, 16).toString(16))
      .join('');

  const walks = range(accountCount).map((sortOrder) => {
    const kind = SELECTABLE_ACCOUNT_KINDS[sortOrder % SELECTABLE_ACCOUNT_KINDS.length] ?? 'checking';
    const name = `${ACCOUNT_KINDS[kind].label} ${Math.floor(sortOrder / SELECTABLE_ACCOUNT_KINDS.length) + 1}`;
    return {
      account: createAccount(createId(), { name, kind, sortOrder }),
      amount: drawInteger(2000_00, 30000_00),
    };
  });

  const entries = range(1 - monthCount, 1).map((monthOffset) => {
    const balances: Record<string, Balance> = {};
    for (const walk of walks) {
      const { id, kind } = walk.account;
      walk.amount = Math.abs(walk.amount + toSignedAmount(kind, drawInteger(-250_00, 350_00)));
      balances[id] = { amount: walk.amount, paidIn: hasMarketValue(kind) ? drawInteger(0, 60_00) : null };
    }
    return createEntry(addMonths(lastMonth, monthOffset), balances, {
      id: createId(),
      netIncome: drawInteger(7000_00, 9000_00),
    });
  });

  const goals = range(goalCount).map((index) =>
    createGoal(createId(), {
      name: `Goal ${index + 1}`,
      target: drawInteger(5, 120) * 1000_00,
      startMonth: addMonths(lastMonth, -drawInteger(0, 24)),
    }),
  );
  return markReachedGoals({ accounts: walks.map((walk) => walk.account), entries, goals });
}
