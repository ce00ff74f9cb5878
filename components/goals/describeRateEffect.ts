import { calculateMonthStats } from '@/lib/domain/calculateMonthStats';
import { roundToWholeUnits } from '@/lib/domain/cents';
import { fitSavingsRate } from '@/lib/domain/fitSavingsRate';
import { undoRedemption } from '@/lib/domain/goalChanges';
import type { Cents, Goal, Ledger } from '@/lib/domain/schema';
import type { Phrase } from '@/lib/format/phrase';

/** Returns a sentence on how the savings rate changes if `goal` is deleted or its redemption is undone. */
export function describeRateEffect(goal: Goal, ledger: Ledger): Phrase {
  if (goal.redeemedAmount === null || goal.isRedeemedAsTransfer) {
    return 'Your balances and your savings rate stay the same.';
  }

  const opening = ['The ', { amount: goal.redeemedAmount }, ' spent on it will count as ordinary spending'];
  const currentRate = calculateRoundedRate(ledger);
  const nextRate = calculateRoundedRate(undoRedemption(ledger, goal.id));
  if (currentRate === null || nextRate === null || currentRate === nextRate) {
    return [opening, ', which can lower your savings rate later.'];
  }
  return [
    opening,
    [', so your savings rate changes from ', { amount: currentRate }, ' to ', { amount: nextRate }],
    ' a month.',
  ];
}

function calculateRoundedRate(ledger: Ledger): Cents | null {
  const savingsRate = fitSavingsRate(calculateMonthStats(ledger));
  return savingsRate && roundToWholeUnits(savingsRate.rate);
}
